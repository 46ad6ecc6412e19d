// Voice notes come as Ogg/Opus, which iPhones are reported not to play. Both phones play WAV.
import { MAX_MEDIA_BYTES } from '../../../domain/limits';
import type { MediaFile } from './store';

interface Recording extends MediaFile {
  durationSec: number;
}

/** The first suits speech. A note too long to fit at that rate gets a telephone's. */
const SAMPLE_RATES = [16_000, 8000];
const SAMPLE_BYTES = 2;
const HEADER_BYTES = 44;

/** Opus unpacks to many times its size, so it is decoded a little at a time. */
const SLICE_BYTES = 4096;

/** Null for a file that holds no Opus, or is too long for MAX_MEDIA_BYTES at either rate. */
export function opusToWav(ogg: Buffer): Promise<Recording | null> {
  return convert(ogg).catch(() => null);
}

async function convert(ogg: Buffer): Promise<Recording | null> {
  const seconds = statedSeconds(ogg);
  const sizeAt = (rate: number): number => HEADER_BYTES + seconds * rate * SAMPLE_BYTES;
  const sampleRate = SAMPLE_RATES.find((rate) => sizeAt(rate) <= MAX_MEDIA_BYTES);
  if (!sampleRate) return null;

  // A file that holds far more than it states runs off the end of this, which throws.
  const wav = Buffer.alloc(MAX_MEDIA_BYTES);
  let end = HEADER_BYTES;
  for await (const channels of decode(ogg, sampleRate)) {
    for (const sample of mixDown(channels)) end = wav.writeInt16LE(sample, end);
  }

  const dataBytes = end - HEADER_BYTES;
  if (dataBytes === 0) return null;
  wavHeader(dataBytes, sampleRate).copy(wav);
  const durationSec = dataBytes / SAMPLE_BYTES / sampleRate;
  return { bytes: wav.subarray(0, end), mimeType: 'audio/wav', durationSec };
}

/** Six bytes into its header, each Ogg page says how many samples, at 48 kHz, have gone by. */
function statedSeconds(ogg: Buffer): number {
  return Number(ogg.readBigInt64LE(ogg.lastIndexOf('OggS') + 6)) / 48_000;
}

async function* decode(ogg: Buffer, sampleRate: number): AsyncGenerator<Float32Array[]> {
  // Loaded on first use, so that functions which never hear a voice note start without it.
  const { OggOpusDecoder } = await import('ogg-opus-decoder');
  // The library's types lack its documented `sampleRate`, and hide that `decode` is asynchronous.
  const options = { sampleRate, forceStereo: false };
  const decoder = new OggOpusDecoder(options);
  await decoder.ready;
  try {
    for (let start = 0; start < ogg.length; start += SLICE_BYTES) {
      const decoded = decoder.decode(ogg.subarray(start, start + SLICE_BYTES));
      yield (await Promise.resolve(decoded)).channelData;
    }
    yield (await decoder.flush()).channelData;
  } finally {
    decoder.free();
  }
}

function mixDown(channels: Float32Array[]): Int16Array {
  return new Int16Array(channels[0]?.length ?? 0).map((_, index) => {
    const sum = channels.reduce((total, channel) => total + (channel[index] ?? 0), 0);
    return Math.max(-1, Math.min(1, sum / channels.length)) * 0x7fff;
  });
}

function wavHeader(dataBytes: number, sampleRate: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format block
  header.writeUInt16LE(1, 20); // Uncompressed
  header.writeUInt16LE(1, 22); // One channel
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * SAMPLE_BYTES, 28);
  header.writeUInt16LE(SAMPLE_BYTES, 32);
  header.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}
