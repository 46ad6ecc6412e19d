// A local server that speaks the chat completions protocol, with answers that a test scripts.
import express from 'express';

import { serve } from '../../../dev/serve';
import { createLanguageModel } from '../../../functions/src/agent/model/client';

const servers = [];
afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

const NOTHING_READ = {
  intents: [],
  name: null,
  ownCar: null,
  wantedCar: null,
  year: null,
  mileage: null,
  budget: null,
  serviceType: null,
  date: null,
  time: null,
  dayPart: null,
  answerIndex: null,
};

export const aReadingAsJson = (fields) => JSON.stringify({ ...NOTHING_READ, ...fields });

export const aCompletion = (content, finishReason = 'stop') => ({
  choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
});

export async function aModelServedBy(handler: express.RequestHandler, settings = {}) {
  const server = await serve(express().post('/v1/chat/completions', express.json(), handler), 0);
  servers.push(server);
  return createLanguageModel({
    url: `${server.url}/v1`,
    name: 'local',
    apiKey: null,
    extraBody: {},
    ...settings,
  });
}

/** `reads` is what it makes of any message, and `words` how it rewords any reply. */
export function aModelThat({ reads = {}, words = '' }) {
  return aModelServedBy((request, response) => {
    const isWording = 'text' in request.body.response_format.json_schema.schema.properties;
    response.json(aCompletion(isWording ? JSON.stringify({ text: words }) : aReadingAsJson(reads)));
  });
}
