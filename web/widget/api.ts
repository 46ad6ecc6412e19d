// The widget's calls to functions/src/webchat/routes.ts.
import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import type { ChatProfile, MessagePage } from '../../domain/webChat';
import type { Unsent } from './storage';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;
const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

/** The server said no. After any other failure, the same call may yet succeed. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    reason: string,
  ) {
    super(`Miftah web chat: ${reason}`);
  }
}

export interface Api {
  readProfile(): Promise<ChatProfile>;
  /** With no bound, the latest page. */
  readMessages(secret: string, bound?: ['after' | 'before', number]): Promise<MessagePage>;
  readPhoto(secret: string, messageId: string): Promise<Blob>;
  send(secret: string, message: Unsent): Promise<unknown>;
  markRead(secret: string, messageIds: string[]): Promise<unknown>;
}

async function request(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, { signal: AbortSignal.timeout(CALL_TIMEOUT_MS), ...init });
  if (response.ok) return response;
  const reason = await response.text();
  throw response.status < 500 ? new Refused(response.status, reason) : new Error(reason);
}

export function createApi(showroomUrl: string): Api {
  const call = (secret: string, path: string, init?: RequestInit): Promise<Response> =>
    request(`${showroomUrl}/${path}`, { ...init, headers: { Authorization: `Bearer ${secret}` } });

  const post = (secret: string, path: string, json: object): Promise<Response> =>
    call(secret, path, {
      method: 'POST',
      body: new Blob([JSON.stringify(json)], { type: 'application/json' }),
    });

  return {
    async readProfile() {
      return (await (await request(showroomUrl)).json()) as ChatProfile;
    },
    async readMessages(secret, bound) {
      const response = await call(secret, bound ? `messages?${bound.join('=')}` : 'messages');
      return (await response.json()) as MessagePage;
    },
    async readPhoto(secret, messageId) {
      const signal = AbortSignal.timeout(PHOTO_TIMEOUT_MS);
      return (await call(secret, `photos/${messageId}`, { signal })).blob();
    },
    send(secret, { id, body, choiceId, photo, language }) {
      if (!photo) return post(secret, 'messages', { id, body, choiceId, language });
      return call(secret, `photos/${id}?language=${language}`, {
        method: 'PUT',
        body: new Blob([photo.bytes], { type: photo.type }),
        signal: AbortSignal.timeout(PHOTO_TIMEOUT_MS),
      });
    },
    markRead: (secret, messageIds) => post(secret, 'read', { messageIds }),
  };
}
