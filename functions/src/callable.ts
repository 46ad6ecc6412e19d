// Firebase decodes a call's input before our code sees it, and answers 500 when that fails. This
// refuses such input first, and says why.
import type { Response } from 'express';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type Request,
} from 'firebase-functions/https';

export const MAX_NESTING = 20;

export function callable(
  handle: (request: CallableRequest<unknown>) => unknown,
  options: CallableOptions = {},
): unknown {
  const answer = onCall(options, handle);

  async function answerIfDecodable(request: Request, response: Response): Promise<void> {
    const problem = problemIn((request.body as { data?: unknown } | undefined)?.data, 1);
    if (problem) response.status(400).json({ error: new HttpsError('invalid-argument', problem) });
    else await answer(request, response);
  }
  // The Firebase CLI knows a callable by its properties.
  return Object.assign(answerIfDecodable, answer);
}

function problemIn(value: unknown, depth: number): string | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > MAX_NESTING) return `The input is nested more than ${MAX_NESTING} deep.`;
  if ('@type' in value) return 'The input may hold no field named "@type".';
  return Object.values(value)
    .map((inner) => problemIn(inner, depth + 1))
    .find(Boolean);
}
