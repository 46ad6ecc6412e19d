// Downloads customers' files into the cache folder, and hands them to the phone's own players.
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { mediaRequest } from '../api/mediaRequest';
import type { Server } from '../services';
import type { AttachmentServices, CustomerFile, Place, Playback } from '../services/attachments';
import { downloadName } from './downloadName';

const PROGRESS_EVERY_MS = 200;

function playbackOf(status: AudioStatus): Playback {
  const times = { positionSec: status.currentTime, durationSec: status.duration };
  if (status.error) return { ...times, state: 'failed' };
  if (status.didJustFinish) return { ...times, state: 'ended' };
  return { ...times, state: status.playing ? 'playing' : 'paused' };
}

function mapLink({ latitude, longitude, name }: Place): string {
  const point = `${latitude},${longitude}`;
  const label = encodeURIComponent(name ?? point);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${point}&q=${label}`
    : `geo:${point}?q=${point}(${label})`;
}

export function createAttachmentServices(server: Server): AttachmentServices {
  const downloads = new Directory(Paths.cache, 'attachments');
  /** Android leaves half a file when a download breaks, so only these are known to be whole. */
  const finished = new Map<string, File>();

  async function download({ path, attachment }: CustomerFile): Promise<File> {
    const known = finished.get(path);
    if (known?.exists) return known;

    const { uri, headers } = await mediaRequest(server, path);
    const folder = new Directory(downloads, path);
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, downloadName(attachment));
    await File.downloadFileAsync(uri, file, { headers, idempotent: true });
    finished.set(path, file);
    return file;
  }

  return {
    async loadSound(sound, onPlayback) {
      const { uri } = await download(sound);
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_EVERY_MS });
      const updates = player.addListener('playbackStatusUpdate', (status) =>
        onPlayback(playbackOf(status)),
      );
      return {
        play: () => player.play(),
        pause: () => player.pause(),
        seekTo: (positionSec) => void player.seekTo(positionSec),
        release() {
          updates.remove();
          player.pause();
          player.release();
        },
      };
    },

    async openFile(customerFile) {
      const file = await download(customerFile);
      // With no viewer for its type, the file can still be saved or passed to another app.
      await ((await file.canPreview()) ? file.preview() : shareAsync(file.uri));
    },

    async openMap(place) {
      await Linking.openURL(mapLink(place));
    },

    async forgetAll() {
      if (downloads.exists) downloads.delete();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
