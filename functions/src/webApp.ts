// The one HTTP function behind media, web chat and the console.
import compression from 'compression';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { HttpsError } from 'firebase-functions/https';
import * as log from 'firebase-functions/logger';

import { consoleRoutes } from './admin/consoleRoutes';
import { mediaRoutes } from './media/routes';
import type { Server } from './server';
import { webChatRoutes } from './webchat/routes';

function asRefusal(error: unknown): HttpsError {
  if (error instanceof HttpsError) return error;
  if (error instanceof URIError) return new HttpsError('invalid-argument', 'Malformed address.');
  log.error(error);
  return new HttpsError('internal', 'Something went wrong on our side.');
}

/** Routes refuse a request as callables do, by throwing an HttpsError. */
const answerError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { code, message, httpErrorCode } = asRefusal(error);
  response.status(httpErrorCode.status).json({ error: { code, message } });
};

export function createWebApp(server: Server): Express {
  return (
    express()
      .disable('x-powered-by')
      .use('/media', mediaRoutes(server))
      // Photos and voice notes are compressed already. Scripts and pages of messages are not.
      .use(compression())
      .use('/chat', webChatRoutes(server))
      .use('/console', consoleRoutes(server))
      .use(() => {
        throw new HttpsError('not-found', 'There is nothing at this address.');
      })
      .use(answerError)
  );
}
