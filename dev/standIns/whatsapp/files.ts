// The files that the stand-in holds: what customers attached and what the business uploaded.
import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Attachment } from '../../../domain/message';
import type { MediaFile } from '../../../functions/src/media/store';

export const SAMPLES: Record<Attachment['kind'], { name: string; mimeType: string }> = {
  image: { name: 'car.jpg', mimeType: 'image/jpeg' },
  sticker: { name: 'sticker.webp', mimeType: 'image/webp' },
  audio: { name: 'voice.ogg', mimeType: 'audio/ogg; codecs=opus' },
  video: { name: 'drive.mp4', mimeType: 'video/mp4' },
  document: { name: 'registration.pdf', mimeType: 'application/pdf' },
};

export function sampleFile(kind: Attachment['kind']): MediaFile {
  const { name, mimeType } = SAMPLES[kind];
  return { mimeType, bytes: readFileSync(join(__dirname, 'samples', name)) };
}

export interface Files {
  /** Answers with the file's media id. */
  add(file: MediaFile): string;
  get(mediaId: string): MediaFile | undefined;
}

export function createFiles(): Files {
  const files = new Map<string, MediaFile>();
  return {
    add(file) {
      const mediaId = String(randomInt(1e13, 1e14));
      files.set(mediaId, file);
      return mediaId;
    },
    get: (mediaId) => files.get(mediaId),
  };
}
