// The address that Meta calls. It stores what came and answers; triggers do all the rest.
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import * as log from 'firebase-functions/logger';
import { createHmac } from 'node:crypto';

import { secretsMatch } from '../hashing';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { readNumber, type WhatsAppNumber } from '../whatsapp/numbers';
import { receiveDeletion, receiveReaction } from './amend';
import { receiveNumberChange } from './numberChange';
import { receivePreference } from './preferences';
import { receiveMessage } from './receive';
import { receiveStatus } from './statuses';
import { readUpdates, type Update } from './updates';

/** The most that Meta puts in one call. */
export const MAX_WEBHOOK_BYTES = 3 * 1024 * 1024;

type Answer = [status: number, text: string];

export async function answerWebhook(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  const [status, text] = await answerTo(server, request);
  response.status(status).type('text/plain').send(text);
}

async function answerTo(server: Server, request: Request): Promise<Answer> {
  if (request.method === 'GET') return shakeHands(server, request.query);
  if (request.method !== 'POST') return [405, 'Use GET or POST.'];

  const { rawBody = Buffer.alloc(0) } = request;
  if (rawBody.length > MAX_WEBHOOK_BYTES) return [413, 'The body is over 3 MB.'];
  const hmac = createHmac('sha256', server.secrets.whatsappAppSecret).update(rawBody);
  const isSigned = secretsMatch(
    request.header('x-hub-signature-256') ?? '',
    `sha256=${hmac.digest('hex')}`,
  );
  if (!isSigned) return [401, 'The signature does not match the body.'];

  const updates = readUpdates(request.body, server.now());
  if (!updates) return [400, 'This is not a WhatsApp webhook.'];
  try {
    await runAll(byCustomer(updates).map((ofOneCustomer) => applyInOrder(server, ofOneCustomer)));
    return [200, 'Stored.'];
  } catch (error) {
    // Meta sends the whole body again, and what was stored is then recognised.
    log.error(error);
    return [500, 'Not all of it could be stored.'];
  }
}

function shakeHands(server: Server, query: Request['query']): Answer {
  const { 'hub.mode': mode, 'hub.verify_token': token, 'hub.challenge': challenge } = query;
  const isOurs =
    typeof token === 'string' && secretsMatch(token, server.secrets.whatsappVerifyToken);
  if (mode === 'subscribe' && isOurs && typeof challenge === 'string') return [200, challenge];
  return [403, 'The verify token does not match.'];
}

type OfOneCustomer = [Update, ...Update[]];

function byCustomer(updates: Update[]): OfOneCustomer[] {
  const groups = new Map<string, OfOneCustomer>();
  for (const update of updates) {
    const { phoneNumberId, address } = update;
    const customer = `${phoneNumberId}/${address.phone ?? address.whatsappUserId}`;
    const group = groups.get(customer);
    if (group) group.push(update);
    else groups.set(customer, [update]);
  }
  return [...groups.values()];
}

async function applyInOrder(server: Server, updates: OfOneCustomer): Promise<void> {
  const [{ phoneNumberId }] = updates;
  const number = await readNumber(server, phoneNumberId);
  if (!number) return log.warn('No company has connected this number.', { phoneNumberId });
  for (const update of updates) await apply(server, number, update);
}

function apply(server: Server, number: WhatsAppNumber, update: Update): Promise<void> {
  switch (update.kind) {
    case 'message':
    case 'edit':
      return receiveMessage(server, number, update);
    case 'reaction':
      return receiveReaction(server, number.tenantId, update);
    case 'deletion':
      return receiveDeletion(server, number.tenantId, update);
    case 'number_change':
      return receiveNumberChange(server, number, update);
    case 'marketing':
      return receivePreference(server, number, update);
    case 'status':
      return receiveStatus(server, number, update);
  }
}
