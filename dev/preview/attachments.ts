// Customers' files in a browser: sounds play in an audio element, and the rest opens in a new tab.
import { mediaRequest } from '../../src/api/mediaRequest';
import type { Server } from '../../src/services';
import type { AttachmentServices, Playback } from '../../src/services/attachments';

export function createAttachmentStandIns(server: Server): AttachmentServices {
  async function download(path: string): Promise<string> {
    const { uri, headers } = await mediaRequest(server, path);
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`${path} answered ${response.status}.`);
    return URL.createObjectURL(await response.blob());
  }

  return {
    async loadSound({ path }, onPlayback) {
      const audio = new Audio(await download(path));
      const report = (state: Playback['state']): void =>
        onPlayback({ state, positionSec: audio.currentTime, durationSec: audio.duration || 0 });
      audio.ontimeupdate = () => report(audio.paused ? 'paused' : 'playing');
      audio.onended = () => report('ended');
      audio.onerror = () => report('failed');
      return {
        play: () => void audio.play(),
        pause: () => audio.pause(),
        seekTo(positionSec) {
          audio.currentTime = positionSec;
        },
        release() {
          audio.ontimeupdate = null;
          audio.pause();
        },
      };
    },
    async openFile({ path }) {
      window.open(await download(path));
    },
    openMap({ latitude, longitude }) {
      window.open(`geo:${latitude},${longitude}`);
      return Promise.resolve();
    },
    // A browser drops these downloads with the page.
    forgetAll: () => Promise.resolve(),
  };
}
