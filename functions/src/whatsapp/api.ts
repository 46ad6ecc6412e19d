// The only code that calls Meta's Cloud API. A call that fails throws a WhatsAppError.
import { GraphApiError, WhatsAppClient } from '@kapso/whatsapp-cloud-api';
import { z } from 'zod';

import { SECOND_MS } from '../../../domain/durations';
import { MAX_MEDIA_BYTES } from '../../../domain/limits';
import type { MediaFile } from '../media/store';
import { WhatsAppError, type Fault } from './errors';
import type { WhatsAppNumber } from './numbers';
import { readTemplate, type ListedTemplate } from './templates';

type NumberAccess = Pick<WhatsAppNumber, 'id' | 'accessToken'>;
type AccountAccess = Pick<WhatsAppNumber, 'businessAccountId' | 'accessToken'>;

interface Timing {
  /** How long one call may take. */
  timeoutMs: number;
  /** How long to put a reply off each time that WhatsApp is busy. After the last, it fails. */
  backoffMs: number[];
}

export interface WhatsAppApi extends Timing {
  /** Answers with WhatsApp's id for the message. */
  send(number: NumberAccess, payload: Record<string, unknown>): Promise<string>;
  /** Shows the customer that this message, and all before it, have been read. */
  markRead(number: NumberAccess, wamid: string): Promise<unknown>;
  /** Answers with the media id that a message can then carry. */
  upload(number: NumberAccess, file: MediaFile): Promise<string>;
  download(number: NumberAccess, mediaId: string): Promise<MediaFile | 'too_large'>;
  listTemplates(account: AccountAccess): Promise<ListedTemplate[]>;
  /** Succeeds only if the token may use the number. */
  checkNumber(number: NumberAccess): Promise<unknown>;
}

interface Settings extends Partial<Timing> {
  baseUrl: string;
  version: string;
}

/** The pauses that Meta advises. */
const BACKOFF_MS = [1, 4, 16, 64, 256].map((seconds) => seconds * SECOND_MS);

const TEMPLATES_A_PAGE = 100;
const META_FILE_ORIGIN = /^https:\/\/[\w.-]+\.(fbsbx\.com|fbcdn\.net|facebook\.com|whatsapp\.net)$/;
const DOWNLOAD_FAILED_CODE = 131052;

const acceptanceSchema = z.object({ messages: z.tuple([z.object({ id: z.string() })]) });
const fileSchema = z.object({ url: z.url(), mime_type: z.string(), file_size: z.coerce.number() });
const neverConnectedSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

export function createWhatsAppApi(settings: Settings): WhatsAppApi {
  const { baseUrl, version, timeoutMs = 20 * SECOND_MS, backoffMs = BACKOFF_MS } = settings;

  async function call<Result>(
    { accessToken }: { accessToken: string },
    request: (client: WhatsAppClient) => Promise<Result>,
  ): Promise<Result> {
    const client = new WhatsAppClient({
      accessToken,
      baseUrl,
      graphVersion: version,
      fetch: (url, init) => fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) }),
    });
    try {
      return await request(client);
    } catch (error) {
      throw error instanceof WhatsAppError ? error : new WhatsAppError(faultOf(error));
    }
  }

  return {
    timeoutMs,
    backoffMs,

    send: (number, payload) =>
      call(number, async (client) => {
        const answer = await client.messages.sendRaw({ phoneNumberId: number.id, payload });
        return acceptanceSchema.parse(answer).messages[0].id;
      }),

    markRead: (number, messageId) =>
      call(number, (client) => client.messages.markRead({ phoneNumberId: number.id, messageId })),

    upload: (number, { bytes, mimeType: type }) =>
      call(number, async (client) => {
        const file = new Blob([bytes], { type });
        return (await client.media.upload({ phoneNumberId: number.id, type, file })).id;
      }),

    download: (number, mediaId) =>
      call(number, async (client) => {
        const file = fileSchema.parse(
          await lookUp(client, mediaId, { phone_number_id: number.id }),
        );
        if (file.file_size > MAX_MEDIA_BYTES) return 'too_large';
        if (!mayReceiveToken(file.url, baseUrl)) throw new WhatsAppError(DOWNLOAD_FAILED_CODE);

        const response = await client.fetch(file.url);
        if (!response.ok) throw new WhatsAppError('unanswered');
        return { mimeType: file.mime_type, bytes: Buffer.from(await response.arrayBuffer()) };
      }),

    listTemplates: (account) =>
      call(account, (client) => templatesFrom(client, account.businessAccountId)),

    checkNumber: (number) =>
      call(number, (client) => lookUp(client, number.id, { fields: 'display_phone_number' })),
  };
}

/** One of Meta's objects, in Meta's own field names. */
async function lookUp(
  client: WhatsAppClient,
  id: string,
  query: Record<string, string>,
): Promise<unknown> {
  const response = await client.request('GET', id, { query });
  const body: unknown = await response.json();
  if (!response.ok) throw GraphApiError.fromResponse(response, body);
  return body;
}

async function templatesFrom(
  client: WhatsAppClient,
  businessAccountId: string,
  after?: string,
): Promise<ListedTemplate[]> {
  const page = await client.templates.list({ businessAccountId, after, limit: TEMPLATES_A_PAGE });
  const cursor = page.paging?.next && page.paging.cursors.after;
  return [
    ...page.data.flatMap((listed) => readTemplate(listed) ?? []),
    ...(cursor ? await templatesFrom(client, businessAccountId, cursor) : []),
  ];
}

function mayReceiveToken(url: string, baseUrl: string): boolean {
  const { origin } = new URL(url);
  return origin === new URL(baseUrl).origin || META_FILE_ORIGIN.test(origin);
}

function faultOf(error: unknown): Fault {
  if (error instanceof GraphApiError) {
    // Without a code of Meta's, a 5xx is a gateway's, and the request may have got through.
    const isFromGateway = error.httpStatus >= 500 && error.code === error.httpStatus;
    return isFromGateway ? 'unanswered' : error.code;
  }
  return neverConnectedSchema.safeParse(error).success ? 'unreached' : 'unanswered';
}
