// The WhatsApp stand-in's customer side, for the desk's page. The query says who the customer is.
import express, { type Router } from 'express';

import type { WhatsAppStandIn } from '../standIns/whatsapp';
import { customerActSchema } from '../standIns/whatsapp/customerActs';
import { customerSchema } from '../standIns/whatsapp/webhooks';

/** WhatsApp's own limit, well over ours, so that the note about a large file can be tried. */
const LARGEST_FILE = '100mb';

const PLAYABLE_KINDS = ['image', 'audio', 'video'] as const;

export function customerRoutes(whatsapp: WhatsAppStandIn): Router {
  return express
    .Router()
    .get('/chat', ({ query }, response) => {
      response.json(whatsapp.chatOf(customerSchema.parse(query)));
    })
    .post('/read', async ({ query }, response) => {
      await whatsapp.customerReads(customerSchema.parse(query));
      response.status(204).end();
    })
    .post('/acts', express.json(), async ({ query, body }, response) => {
      await whatsapp.customerSends(customerSchema.parse(query), customerActSchema.parse(body));
      response.status(204).end();
    })
    .post(
      '/files',
      express.raw({ type: () => true, limit: LARGEST_FILE }),
      async (request, response) => {
        const mimeType = request.header('content-type') ?? 'application/octet-stream';
        await whatsapp.customerSends(customerSchema.parse(request.query), {
          kind: PLAYABLE_KINDS.find((kind) => mimeType.startsWith(kind)) ?? 'document',
          file: { bytes: request.body as Buffer, mimeType },
        });
        response.status(204).end();
      },
    )
    .get('/files/:mediaId', ({ params }, response) => {
      const file = whatsapp.files.get(params.mediaId);
      if (file) response.attachment().type(file.mimeType).send(file.bytes);
      else response.sendStatus(404);
    });
}
