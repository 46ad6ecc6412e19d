// What the phone does with the things that customers send.
import type { Attachment, Message } from '../../domain/message';

export type Place = NonNullable<Message['place']>;

export interface CustomerFile {
  /** A media path. */
  path: string;
  attachment: Attachment;
}

export interface Playback {
  state: 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
  /** Zero until the player knows it. */
  durationSec: number;
}

export interface SoundPlayer {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  /** Stops the sound for good. */
  release: () => void;
}

/** Each promise rejects when the file cannot be fetched or opened. */
export interface AttachmentServices {
  /** Downloads a voice note. It stays silent until `play`. */
  loadSound: (file: CustomerFile, onPlayback: (playback: Playback) => void) => Promise<SoundPlayer>;
  /** Downloads a video or a document, and shows it in the phone's own viewer. */
  openFile: (file: CustomerFile) => Promise<void>;
  openMap: (place: Place) => Promise<void>;
  /** Deletes every download and cached photo. */
  forgetAll: () => Promise<void>;
}
