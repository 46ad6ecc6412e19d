// Photos in a browser: its file chooser and canvas, and a folder that lasts as long as the page.
import { createMediaStore, type FileUpload, type UploadAnswer } from '../../src/api/mediaStore';
import type { Server } from '../../src/services';
import type { Bitmap, PhotoFolder, PhotoServices, PickResult } from '../../src/services/photos';

async function decode(uri: string): Promise<Bitmap> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: image.width,
    height: image.height,
    async toJpeg({ crop, size: { width, height }, quality }) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      context?.drawImage(image, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
    },
    release: () => image.close(),
  };
}

async function pick(): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return 'cancelled';
  const uri = URL.createObjectURL(file);
  const { width, height } = await decode(uri);
  return { uri, width, height };
}

async function takePhoto(): Promise<PickResult> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'denied' ? 'denied' : pick();
}

async function putFile({ uri, url, headers, onProgress }: FileUpload): Promise<UploadAnswer> {
  onProgress(0);
  const response = await fetch(url, {
    method: 'PUT',
    headers,
    body: await (await fetch(uri)).blob(),
  });
  return { status: response.status, body: await response.text() };
}

export function createMemoryFolder(): PhotoFolder & { urisByName: Map<string, string> } {
  const urisByName = new Map<string, string>();
  return {
    urisByName,
    add: (name, uri) => Promise.resolve(void urisByName.set(name, uri)),
    uriOf: (name) => urisByName.get(name) ?? `missing:${name}`,
    remove: (name) => void urisByName.delete(name),
    erase: () => urisByName.clear(),
  };
}

export function createPhotoStandIns(server: Server): PhotoServices {
  const folder = createMemoryFolder();
  return {
    pick: (source) => (source === 'camera' ? takePhoto() : pick()),
    recoverPick: () => Promise.resolve('cancelled'),
    decode,
    folderOf: () => folder,
    mediaStore: createMediaStore(server, putFile),
  };
}
