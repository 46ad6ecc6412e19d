import type { Attachment } from '../../domain/message';
import type { CustomerFile, Playback } from '../../src/services/attachments';

/** By default a PDF that is ready to open. */
export function anAttachment(facts: Partial<Attachment> = {}): Attachment {
  return {
    kind: 'document',
    state: 'ready',
    mimeType: 'application/pdf',
    fileName: null,
    bytes: null,
    durationSec: null,
    ...facts,
  };
}

function aSound(onPlayback: (playback: Playback) => void) {
  const report = (state: Playback['state'], positionSec = 0) =>
    onPlayback({ state, positionSec, durationSec: 14 });
  return {
    report,
    play: jest.fn(() => report('playing')),
    pause: jest.fn(() => report('paused')),
    seekTo: jest.fn(),
    release: jest.fn(),
  };
}

/** Plays sounds of 14 seconds, and lists each one that was loaded. */
export function aSpeaker() {
  const sounds: ReturnType<typeof aSound>[] = [];
  const loadSound = jest.fn(
    async (_file: CustomerFile, onPlayback: (playback: Playback) => void) => {
      const sound = aSound(onPlayback);
      sounds.push(sound);
      return sound;
    },
  );
  return { sounds, loadSound };
}
