// Uploads a photo to the media function.
import { z } from 'zod';

import type { Server } from '../services';
import type { MediaStore } from '../services/photos';
import { authorizationHeader } from './backend';

export interface FileUpload {
  uri: string;
  url: string;
  headers: Record<string, string>;
  onProgress: (fraction: number) => void;
}

export interface UploadAnswer {
  status: number;
  body: string;
}

const answerSchema = z.object({ imageUrl: z.string() });

/** `put` sends a file's raw bytes. React Native's fetch cannot, and reports no progress. */
export function createMediaStore(
  { backend, webUrl }: Server,
  put: (upload: FileUpload) => Promise<UploadAnswer>,
): MediaStore {
  return {
    async upload({ uri, path }, onProgress) {
      const headers = { 'Content-Type': 'image/jpeg', ...(await authorizationHeader(backend)) };
      const { status, body } = await put({ uri, url: webUrl + path, headers, onProgress });
      if (status >= 300) throw new Error(`The server answered the upload with ${status}.`);
      return answerSchema.parse(JSON.parse(body)).imageUrl;
    },
  };
}
