// Answers with a stored file in such a way that no browser runs it, whatever a customer sent.
import type { Response } from 'express';
import { HttpsError } from 'firebase-functions/https';

import type { MessageKey } from '../../../domain/paths';
import type { Server } from '../server';
import { readFile } from './store';

const PASSIVE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'audio/aac',
  'audio/amr',
  'audio/mp4',
  'audio/mpeg',
  'audio/wav',
  'video/3gpp',
  'video/mp4',
];

/** The caller has checked that whoever asks may see this chat. */
export async function serveFile(
  server: Server,
  key: MessageKey,
  response: Response,
): Promise<void> {
  const file = await readFile(server, key);
  if (!file) throw new HttpsError('not-found', 'There is no such file.');
  response
    .set({
      'Content-Type': PASSIVE_TYPES.includes(file.mimeType)
        ? file.mimeType
        : 'application/octet-stream',
      'Content-Disposition': 'attachment',
      'Content-Security-Policy': "default-src 'none'; sandbox",
      'X-Content-Type-Options': 'nosniff',
      // A copy in an HTTP cache would outlast a sign-out, a deletion and an erasure.
      'Cache-Control': 'no-store',
    })
    .end(file.bytes);
}
