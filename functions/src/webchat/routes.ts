// Web chat's addresses: the widget's own files, and the calls that it makes.
import cors from 'cors';
import express, { type Router } from 'express';
import { z } from 'zod';

import { agentNameIn } from '../../../domain/company';
import { HOUR_MS, SECOND_MS } from '../../../domain/durations';
import { idSchema, orNull } from '../../../domain/fields';
import { languageSchema } from '../../../domain/language';
import { bodySchema } from '../../../domain/message';
import { MESSAGES_A_PAGE, type ChatProfile } from '../../../domain/webChat';
import { parseInput } from '../access';
import { builtFiles } from '../builtFiles';
import { checkPhoto } from '../media/photos';
import type { Server } from '../server';
import { storePhoto, storeText } from './incoming';
import { markRead, readPage, servePhoto } from './thread';
import { createGate } from './visitors';

const SHOWROOM = '/:tenantId/:locationId';

/** Firestore refuses text that holds half an emoji. The trip through UTF-8 mends it. */
const wellFormed = (text: string): string => Buffer.from(text).toString();

/** The prefix keeps a visitor from taking an id that the agent or the server will need. */
const ownIdSchema = z.string().regex(/^web_[0-9a-f]{32}$/);
const photoSchema = z.object({ id: ownIdSchema, language: languageSchema });
const textSchema = photoSchema.extend({
  body: bodySchema.overwrite(wellFormed),
  choiceId: orNull(z.string().max(256).overwrite(wellFormed)),
});
const sequenceSchema = z.coerce.number().int().min(0).optional();
const rangeSchema = z.object({ after: sequenceSchema, before: sequenceSchema });
const readSchema = z.object({ messageIds: z.array(idSchema).min(1).max(MESSAGES_A_PAGE) });

export function webChatRoutes(server: Server): Router {
  const { admitSite, admitVisitor } = createGate(server);
  return (
    express
      .Router()
      // Any site may read an answer, a refusal's reason included. The gate decides who gets one.
      .use(cors({ maxAge: (2 * HOUR_MS) / SECOND_MS }))
      .use(builtFiles(server, 'widget', '1h'))
      .use((_request, response, next) => {
        response.set('Cache-Control', 'no-store');
        next();
      })
      .get(SHOWROOM, async (request, response) => {
        const tenant = await admitSite(request);
        const agentName = { en: agentNameIn(tenant, 'en'), ar: agentNameIn(tenant, 'ar') };
        response.json({ companyName: tenant.name, agentName } satisfies ChatProfile);
      })
      .get(`${SHOWROOM}/messages`, async (request, response) => {
        const visitor = await admitVisitor(request);
        response.json(await readPage(server, visitor.chat, parseInput(rangeSchema, request.query)));
      })
      .post(`${SHOWROOM}/messages`, async (request, response) => {
        await storeText(server, await admitVisitor(request), parseInput(textSchema, request.body));
        response.status(204).end();
      })
      .post(`${SHOWROOM}/read`, async (request, response) => {
        const visitor = await admitVisitor(request);
        await markRead(server, visitor.chat, parseInput(readSchema, request.body).messageIds);
        response.status(204).end();
      })
      .get(`${SHOWROOM}/photos/:id`, async (request, response) => {
        const visitor = await admitVisitor(request);
        const messageId = parseInput(idSchema, request.params.id);
        await servePhoto(server, { ...visitor.chat, messageId }, response);
      })
      .put(`${SHOWROOM}/photos/:id`, async (request, response) => {
        const visitor = await admitVisitor(request);
        const message = parseInput(photoSchema, { ...request.query, id: request.params.id });
        await storePhoto(server, visitor, message, checkPhoto(request.body));
        response.status(204).end();
      })
  );
}
