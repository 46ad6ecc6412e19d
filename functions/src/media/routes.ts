// Where staff fetch and upload a chat's files.
import { Router, type Request } from 'express';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { idSchema } from '../../../domain/fields';
import { mediaPath } from '../../../domain/media';
import type { MessageKey } from '../../../domain/paths';
import type { User } from '../../../domain/user';
import { parseInput, requireCaller } from '../access';
import type { Server } from '../server';
import { checkPhoto, savePhoto } from './photos';
import { serveFile } from './serve';

const FILE = '/:tenantId/:conversationId/:messageId';

const keySchema = z.object({ tenantId: idSchema, conversationId: idSchema, messageId: idSchema });

export function mediaRoutes(server: Server): Router {
  return Router()
    .get(FILE, async (request, response) => {
      const { key } = await admit(server, request);
      await serveFile(server, key, response);
    })
    .put(FILE, async (request, response) => {
      const { key, caller } = await admit(server, request);
      await savePhoto(server, key, checkPhoto(request.body), caller.id);
      response.json({ imageUrl: mediaPath(key, key.messageId) });
    });
}

async function admit(server: Server, request: Request): Promise<{ key: MessageKey; caller: User }> {
  const idToken = request.header('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
  const token = await server.auth.verifyIdToken(idToken).catch(() => undefined);
  const caller = await requireCaller(server, token);
  const key = parseInput(keySchema, request.params);
  if (key.tenantId !== caller.tenantId) {
    throw new HttpsError('permission-denied', 'This chat belongs to another company.');
  }
  return { key, caller };
}
