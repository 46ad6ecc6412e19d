// Takes a photo that a colleague or a web visitor uploads ahead of the message that carries it.
import { HttpsError } from 'firebase-functions/https';

import { MAX_PHOTO_BYTES } from '../../../domain/limits';
import { paths, type MessageKey } from '../../../domain/paths';
import type { Server } from '../server';
import { hasFile, saveFile, type MediaFile } from './store';

const FORMATS = [
  { mimeType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') },
  { mimeType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex') },
];

/** Judges a request's body by its bytes, whatever type it claims, and throws the refusal. */
export function checkPhoto(body: unknown): MediaFile {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new HttpsError('invalid-argument', `A photo can be ${MAX_PHOTO_BYTES} bytes at most.`);
  }
  const format = FORMATS.find(({ signature }) =>
    signature.equals(bytes.subarray(0, signature.length)),
  );
  if (!format) throw new HttpsError('invalid-argument', 'A photo must be a JPEG or a PNG.');
  return { bytes, mimeType: format.mimeType };
}

/** Safe to repeat. It never replaces a file, nor gives one to a message that is already stored. */
export async function savePhoto(
  server: Server,
  key: MessageKey,
  photo: MediaFile,
  ownerId: string,
): Promise<void> {
  const message = await server.db.doc(paths.message(key)).get();
  const isTooLate = message.exists && !(await hasFile(server, key));
  const result = isTooLate ? 'taken' : await saveFile(server, key, photo, ownerId);
  if (result === 'no_chat') throw new HttpsError('not-found', 'There is no such conversation.');
  if (result === 'taken') throw new HttpsError('already-exists', 'This message id is in use.');
}
