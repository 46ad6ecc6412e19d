// The one voice note that is loaded. Starting another stops it.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AttachmentServices,
  CustomerFile,
  Playback,
  SoundPlayer,
} from '../services/attachments';

interface CurrentNote extends Omit<Playback, 'state'> {
  path: string;
  state: 'loading' | 'playing' | 'paused' | 'failed';
}

interface VoiceState {
  current: CurrentNote | null;
  /** Plays, pauses or resumes. Rejects when the file cannot be fetched. */
  toggle: (file: CustomerFile) => Promise<void>;
  /** `fraction` runs from 0 to 1. */
  seek: (fraction: number) => void;
  stop: () => void;
}

export function createVoiceStore({
  loadSound,
}: Pick<AttachmentServices, 'loadSound'>): StoreApi<VoiceState> {
  let player: SoundPlayer | null = null;

  return createStore<VoiceState>((set, get) => {
    function stop(): void {
      player?.release();
      player = null;
      set({ current: null });
    }

    function follow(path: string, { state, ...times }: Playback): void {
      if (!player || get().current?.path !== path) return;
      if (state === 'ended' || state === 'failed') stop();
      if (state !== 'ended') set({ current: { path, state, ...times } });
    }

    async function start(file: CustomerFile): Promise<void> {
      const { path } = file;
      stop();
      const loading: CurrentNote = { path, state: 'loading', positionSec: 0, durationSec: 0 };
      const isStillWanted = (): boolean => get().current === loading;
      set({ current: loading });
      try {
        const loaded = await loadSound(file, (playback) => follow(path, playback));
        if (!isStillWanted()) return loaded.release();
        player = loaded;
        player.play();
      } catch (error) {
        if (isStillWanted()) stop();
        throw error;
      }
    }

    return {
      current: null,
      stop,
      async toggle(file) {
        const { current } = get();
        if (current?.path !== file.path || current.state === 'failed') await start(file);
        else if (current.state === 'loading') stop();
        else if (current.state === 'playing') player?.pause();
        else player?.play();
      },
      seek: (fraction) => player?.seekTo(fraction * (get().current?.durationSec ?? 0)),
    };
  });
}
