// The server's handlers in the test's own process: a database of its own on the emulator, a clock
// that the test moves, and the real WhatsApp adapter talking to a stand-in. No trigger fires by
// itself; `settle` runs them.
import express from 'express';
import { deleteApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';

import { connectAdmin } from '../../dev/backend/environment';
import { serve } from '../../dev/serve';
import { DEV_SECRETS, DEV_SETTINGS } from '../../dev/settings';
import { startWhatsAppStandIn } from '../../dev/standIns/whatsapp';
import { parseDocument } from '../../domain/fields';
import { messageSchema } from '../../domain/message';
import { outcomeSchema } from '../../domain/outcome';
import type { Device } from '../../domain/user';
import { followMessage, routeMessage } from '../../functions/src/messageTriggers';
import type { Push } from '../../functions/src/push/sender';
import type { Server } from '../../functions/src/server';
import type { Mail } from '../../functions/src/signIn/mailer';
import { countOutcome } from '../../functions/src/stats/dailyStats';
import { createWebApp } from '../../functions/src/webApp';
import { answerWebhook } from '../../functions/src/webhook/webhook';
import { createWhatsAppApi } from '../../functions/src/whatsapp/api';
import { bodyParsers } from './bodyParsers';
import { NOW } from './builders';
import { seedCompany, type CompanyFacts } from './company';
import { noteProject } from './indexes';

const toClose: (() => Promise<unknown>)[] = [];
afterEach(() => Promise.all(toClose.splice(0).map((close) => close())));

/** Starts at NOW and gains 2 ms a reading, so that what happens in order is stored in order. */
function aClock() {
  let ms = NOW.getTime();
  return {
    now: () => new Date((ms += 2)),
    advance: (byMs: number) => (ms += byMs),
    set: (time: Date) => (ms = time.getTime()),
  };
}

function httpFunctions(server: () => Server) {
  let webApp;
  return express()
    .set('env', 'test')
    .use(bodyParsers)
    .use('/whatsappWebhook', (request, response) => answerWebhook(server(), request, response))
    .use('/web', (request, response) => (webApp ??= createWebApp(server()))(request, response));
}

/** Runs the triggers of each new message and outcome, until they create no more. */
function triggersOf(server: Server) {
  const fired = new Set<string>();
  const unfired = async (collection: string) => {
    const { docs } = await server.db.collectionGroup(collection).get();
    return docs.filter((doc) => !fired.has(doc.ref.path));
  };

  return async function settle() {
    const created = [...(await unfired('messages')), ...(await unfired('outcomes'))];
    created.sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis());
    for (const doc of created) {
      fired.add(doc.ref.path);
      const [, tenantId, collection, conversationId] = doc.ref.path.split('/');
      if (collection === 'outcomes') {
        await countOutcome(server, tenantId, parseDocument(outcomeSchema, doc));
      } else {
        const message = parseDocument(messageSchema, doc);
        await followMessage(server, { tenantId, conversationId }, message);
        await routeMessage(server, { tenantId, conversationId }, message);
      }
    }
    if (created.length > 0) await settle();
  };
}

export async function aTestServer(facts?: CompanyFacts) {
  const projectId = `demo-${randomUUID()}`;
  noteProject(projectId);
  const { app, db, auth } = connectAdmin(projectId);
  const clock = aClock();
  const mailbox: Mail[] = [];
  const pushes: (Push & { device: Device })[] = [];

  const http = await serve(
    httpFunctions(() => server),
    0,
  );
  const webhookUrl = `${http.url}/whatsappWebhook`;
  const whatsapp = await startWhatsAppStandIn({ port: 0, webhookUrl, now: clock.now });
  // No receipt comes until the test releases it.
  whatsapp.receipts.setMode('hold');
  toClose.push(async () => {
    await whatsapp.close();
    await http.close();
    await deleteApp(app);
  });

  const server: Server = {
    db,
    auth,
    now: clock.now,
    mailer: { send: async (mail) => void mailbox.push(mail) },
    whatsapp: createWhatsAppApi({ ...DEV_SETTINGS.whatsapp, baseUrl: whatsapp.url }),
    push: {
      async send(device, push) {
        pushes.push({ ...push, device });
        return 'sent';
      },
    },
    model: null,
    secrets: DEV_SECRETS,
    projectId,
    region: DEV_SETTINGS.region,
    authOrigins: DEV_SETTINGS.authOrigins,
    webApiKey: DEV_SETTINGS.webApiKey,
    webFolder: resolve('dev/functions/lib/web'),
  };

  return {
    server,
    company: await seedCompany(server, facts),
    clock,
    settle: triggersOf(server),
    mailbox,
    pushes,
    whatsapp,
    webhookUrl,
    webUrl: `${http.url}/web`,
  };
}
