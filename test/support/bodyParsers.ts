import express from 'express';

const options = {
  limit: '32mb',
  verify: (request: object, _response: object, rawBody: Buffer) =>
    Object.assign(request, { rawBody }),
};

/** Parse a body as Cloud Functions does before a handler sees the request. */
export const bodyParsers = [
  express.json(options),
  express.text(options),
  express.raw({ ...options, type: '*/*' }),
];
