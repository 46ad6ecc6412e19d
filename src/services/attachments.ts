// What the phone does with the things that customers send.
import type { Message } from '../../domain/message';

export type Place = NonNullable<Message['place']>;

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

/** A `path` is a media path. Each promise rejects when the file cannot be fetched or opened. */
export interface AttachmentServices {
  /** Downloads a voice note. It stays silent until `play`. */
  loadSound: (path: string, onPlayback: (playback: Playback) => void) => Promise<SoundPlayer>;
  /** Downloads a video or a document, and shows it in the phone's own viewer. */
  openFile: (path: string) => Promise<void>;
  openMap: (place: Place) => Promise<void>;
  /** Deletes every download and cached photo. */
  forgetAll: () => Promise<void>;
}
