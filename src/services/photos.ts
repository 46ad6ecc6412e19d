// What sending a photo needs from the phone: a picker, an editor, a folder and an uploader.
import type { UserKey } from '../../domain/paths';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** An image file of any format, with its size in pixels when it stands upright. */
export interface Picture extends Size {
  uri: string;
}

export type PhotoSource = 'camera' | 'library';
export type PickResult = Picture | 'cancelled' | 'denied';

/** In pixels: cut out `crop`, scale it to `size`, and encode it. */
interface JpegRecipe {
  crop: Rect;
  size: Size;
  /** From 0 to 1. */
  quality: number;
}

/** A picture in memory, turned upright. A huge one is smaller here than in its file. */
export interface Bitmap extends Size {
  toJpeg: (recipe: JpegRecipe) => Promise<{ uri: string; bytes: number }>;
  release: () => void;
}

interface MediaFile {
  uri: string;
  /** The media path that it is to be served at. */
  path: string;
}

export interface MediaStore {
  /** Resolves to the message's `imageUrl`, and is safe to repeat. Progress runs from 0 to 1. */
  upload: (file: MediaFile, onProgress: (fraction: number) => void) => Promise<string>;
}

/** Where photos wait to be sent. They go by name, as an update can move the folder on iOS. */
export interface PhotoFolder {
  add: (name: string, fromUri: string) => Promise<void>;
  uriOf: (name: string) => string;
  remove: (name: string) => void;
  erase: () => void;
}

export interface PhotoServices {
  /** Asks for permission where the phone needs it. */
  pick: (source: PhotoSource) => Promise<PickResult>;
  /** Android may end the app while its picker is open. This gives what was picked then, once. */
  recoverPick: () => Promise<PickResult>;
  /** Goes by the file's contents, whatever its name says. */
  decode: (uri: string) => Promise<Bitmap>;
  folderOf: (user: UserKey) => PhotoFolder;
  mediaStore: MediaStore;
}
