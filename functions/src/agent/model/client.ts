// One structured call to a server that speaks the OpenAI chat completions protocol.
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { SECOND_MS } from '../../../../domain/durations';

/** Suggest makes two calls, and the app gives up on it after ten seconds. */
const DEFAULT_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_TOKENS = 600;

interface ModelRequest<Schema> {
  instructions: string;
  /** Sent as JSON, so that a customer's text stays a quoted value. */
  input: object;
  schema: Schema;
}

export interface LanguageModel {
  /** Null when the model is slow, down or off schema. The caller then does without it. */
  ask<Schema extends z.ZodType>(request: ModelRequest<Schema>): Promise<z.output<Schema> | null>;
}

interface ModelSettings {
  /** The API's base, such as `http://10.0.0.5:8000/v1`. */
  url: string;
  name: string;
  apiKey: string | null;
  /** Fields that one kind of server needs, such as those that turn thinking off. */
  extraBody: Record<string, unknown>;
  timeoutMs?: number;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z
    .string()
    .nullish()
    .refine((reason) => reason !== 'length', 'The answer was cut off.'),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

const THINKING_AND_FENCES = /^[\s\S]*<\/think>|```(?:json)?/g;

export function createLanguageModel(settings: ModelSettings): LanguageModel {
  return {
    async ask(request) {
      try {
        const content = await complete(settings, request);
        return request.schema.parse(JSON.parse(content.replace(THINKING_AND_FENCES, '')));
      } catch (error) {
        warn('The language model gave no usable answer.', { problem: String(error) });
        return null;
      }
    },
  };
}

async function complete(
  settings: ModelSettings,
  request: ModelRequest<z.ZodType>,
): Promise<string> {
  const schema = z.toJSONSchema(request.schema);
  // Some servers enforce the schema without showing it to the model.
  const instructions = `${request.instructions}\n\nAnswer with JSON of this schema:\n${JSON.stringify(schema)}`;
  const response = await fetch(`${settings.url.replace(/\/$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(settings.apiKey ? { Authorization: `Bearer ${settings.apiKey}` } : {}),
    },
    body: JSON.stringify({
      model: settings.name,
      temperature: 0,
      max_tokens: MAX_TOKENS,
      ...settings.extraBody,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: JSON.stringify(request.input) },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', schema, strict: true },
      },
    }),
    signal: AbortSignal.timeout(settings.timeoutMs ?? DEFAULT_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return completionSchema.parse(await response.json()).choices[0].message.content;
}
