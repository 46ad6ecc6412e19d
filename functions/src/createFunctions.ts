// Every Cloud Function, each a thin shell over a named handler.
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import type { z } from 'zod';

import { actionSchema, suggestReplySchema } from '../../domain/actions';
import { parseDocument } from '../../domain/fields';
import { messageSchema, type Message } from '../../domain/message';
import { outcomeSchema } from '../../domain/outcome';
import type { ChatKey } from '../../domain/paths';
import { searchSchema } from '../../domain/search';
import { requestCodeSchema, verifyCodeSchema } from '../../domain/signIn';
import type { User } from '../../domain/user';
import { parseInput, requireCaller } from './access';
import { actOnConversation } from './actions/act';
import { administer } from './admin/administer';
import { suggestReply } from './agent/suggest';
import { callable } from './callable';
import { searchConversations } from './conversations/search';
import { followMessage, routeMessage } from './messageTriggers';
import type { Server } from './server';
import { requestCode, verifyCode } from './signIn/codes';
import { countOutcome } from './stats/dailyStats';
import { sweep } from './sweep/sweep';
import { callerAddress } from './throttle';
import { answerWebhook } from './webhook/webhook';

const MESSAGE = 'tenants/{tenantId}/conversations/{conversationId}/messages/{messageId}';
const OUTCOME = 'tenants/{tenantId}/outcomes/{outcomeId}';

/** A file of 16 MB takes about 50 MB while it is copied or served. */
const CARRIES_FILES = { memory: '1GiB', concurrency: 20 } as const;
const WORKS_IN_BULK = { timeoutSeconds: 300 };

function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** `makeServer` runs at the first request, because secrets cannot be read before one. */
export function createFunctions(makeServer: () => Server): Record<string, unknown> {
  const server = lazy(makeServer);
  // Every function loads this file, and only `web` needs Express and the routes.
  const webApp = lazy(async () => (await import('./webApp')).createWebApp(server()));

  function staffCall<Schema extends z.ZodType>(
    schema: Schema,
    handle: (server: Server, caller: User, input: z.output<Schema>) => Promise<unknown>,
  ): unknown {
    return callable(async ({ auth, data }) =>
      handle(server(), await requireCaller(server(), auth?.token), parseInput(schema, data)),
    );
  }

  function onNewMessage(
    handle: (server: Server, chat: ChatKey, message: Message) => Promise<void>,
    options: GlobalOptions = {},
  ): unknown {
    return onDocumentCreated({ ...options, document: MESSAGE, retry: true }, ({ params, data }) => {
      const chat = { tenantId: params.tenantId, conversationId: params.conversationId };
      return data && handle(server(), chat, parseDocument(messageSchema, data));
    });
  }

  return {
    requestCode: callable(({ data, rawRequest }) =>
      requestCode(server(), parseInput(requestCodeSchema, data), callerAddress(rawRequest)),
    ),
    verifyCode: callable(({ data }) => verifyCode(server(), parseInput(verifyCodeSchema, data))),
    actOnConversation: staffCall(actionSchema, actOnConversation),
    suggestReply: staffCall(suggestReplySchema, suggestReply),
    searchConversations: staffCall(searchSchema, searchConversations),
    administer: callable(
      async ({ auth, data }) =>
        administer(server(), await requireCaller(server(), auth?.token), data),
      WORKS_IN_BULK,
    ),

    whatsappWebhook: onRequest((request, response) => answerWebhook(server(), request, response)),
    web: onRequest(CARRIES_FILES, async (request, response) => {
      const app = await webApp();
      app(request, response);
    }),

    routeMessage: onNewMessage(routeMessage),
    followMessage: onNewMessage(followMessage, CARRIES_FILES),
    countOutcome: onDocumentCreated(
      { document: OUTCOME, retry: true },
      ({ params, data }) =>
        data && countOutcome(server(), params.tenantId, parseDocument(outcomeSchema, data)),
    ),
    sweep: onSchedule({ ...WORKS_IN_BULK, schedule: 'every 1 minutes' }, () => sweep(server())),
  };
}
