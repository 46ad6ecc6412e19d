import type { Suggestion } from '../../domain/actions';
import { SECOND_MS } from '../../domain/durations';
import type { Language } from '../../domain/language';
import { callServer, type Backend } from './backend';

const SUGGEST_TIMEOUT_MS = 10 * SECOND_MS;

/** It keeps its own time, as Firebase's timeout leaves out the wait for a fresh sign-in token. */
export function suggestReply(
  backend: Backend,
  request: { conversationId: string; language: Language },
): Promise<Suggestion> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No draft came in time.')), SUGGEST_TIMEOUT_MS);
    callServer<typeof request, Suggestion>(backend, 'suggestReply', request)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
