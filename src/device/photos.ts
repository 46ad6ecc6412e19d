// Picking, shrinking, keeping and uploading photos, on the phone's own libraries.
import { Directory, File, Paths, type UploadProgress } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MINUTE_MS } from '../../domain/durations';
import { PHOTO_LONG_EDGE_PX } from '../../domain/limits';
import type { UserKey } from '../../domain/paths';
import { createMediaStore, type FileUpload, type UploadAnswer } from '../api/mediaStore';
import type { Server } from '../services';
import type { Bitmap, PhotoFolder, PhotoServices, PickResult } from '../services/photos';

/** A 200-megapixel photo would not fit in memory. Half of one this size still fills the long edge. */
const DECODED_EDGE_PX = 2 * PHOTO_LONG_EDGE_PX;

const UPLOAD_STALL_MS = MINUTE_MS;

function pictureIn({ assets }: ImagePicker.ImagePickerResult): PickResult {
  const [asset] = assets ?? [];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : 'cancelled';
}

/** The system's picker needs no permission. */
async function chooseFromLibrary(): Promise<PickResult> {
  return pictureIn(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  try {
    return pictureIn(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  } catch (error) {
    // Before Android 10 the camera asks for storage as well, as it opens.
    const code = error instanceof Error && 'code' in error ? error.code : null;
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

async function recoverPick(): Promise<PickResult> {
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && 'assets' in pending ? pictureIn(pending) : 'cancelled';
}

function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Both platforms apply the EXIF orientation as they load, and write no EXIF, so no location. */
async function decode(uri: string): Promise<Bitmap> {
  const bounds = { maxWidth: DECODED_EDGE_PX, maxHeight: DECODED_EDGE_PX };
  const whole = await render(ImageManipulator.manipulate(uri, bounds));
  return {
    width: whole.width,
    height: whole.height,
    async toJpeg({ crop: { x, y, width, height }, size, quality }) {
      const part = await render(
        ImageManipulator.manipulate(whole)
          .crop({ originX: x, originY: y, width, height })
          .resize(size),
      );
      const saved = await part
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => part.release());
      return { uri: saved.uri, bytes: new File(saved.uri).size };
    },
    release: () => whole.release(),
  };
}

/** Under documents, since the phone may empty the cache folder at any time. */
function folderOf({ tenantId, userId }: UserKey): PhotoFolder {
  const folder = new Directory(Paths.document, 'outbox', tenantId, userId);
  return {
    async add(name, fromUri) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(fromUri).move(new File(folder, name));
    },
    uriOf: (name) => new File(folder, name).uri,
    remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    erase() {
      if (folder.exists) folder.delete();
    },
  };
}

/** iOS would wait days for a stalled upload, and the chat's later replies would wait behind it. */
function putFile({ uri, url, headers, onProgress }: FileUpload): Promise<UploadAnswer> {
  const file = new File(uri);
  const { size } = file;
  const upload = new AbortController();
  const abort = (): void => upload.abort();
  let stallTimer = setTimeout(abort, UPLOAD_STALL_MS);

  function report({ bytesSent }: UploadProgress): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, UPLOAD_STALL_MS);
    onProgress(bytesSent / size);
  }

  return file
    .upload(url, { httpMethod: 'PUT', headers, signal: upload.signal, onProgress: report })
    .finally(() => clearTimeout(stallTimer));
}

export function createPhotoServices(server: Server): PhotoServices {
  return {
    pick: (source) => (source === 'camera' ? takePhoto() : chooseFromLibrary()),
    recoverPick,
    decode,
    folderOf,
    mediaStore: createMediaStore(server, putFile),
  };
}
