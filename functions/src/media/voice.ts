// WhatsApp's voice notes are Ogg/Opus, which iPhones do not play. Both phones play WAV.
import { MAX_MEDIA_BYTES } from '../../../domain/limits';
import type { MediaFile } from './store';

export interface Recording extends MediaFile {
  durationSec: number;
}

/** WhatsApp records at the first. A note too long to fit at that rate gets a telephone's. */
const SAMPLE_RATES = [16_000, 8000];
const SAMPLE_BYTES = 2;
const HEADER_BYTES = 44;

/** Opus unpacks to many times its size, so it is decoded a little at a time. */
const SLICE_BYTES = 4096;

/** Null for a file that holds no Opus, or is too long for MAX_MEDIA_BYTES at either rate. */
export async function opusToWav(ogg: Buffer): Promise<Recording | null> {
  for (const sampleRate of SAMPLE_RATES) {
    const samples = await decode(ogg, sampleRate).catch(() => null);
    if (samples === 'too_long') continue;
    if (!samples?.length) return null;
    return {
      bytes: Buffer.concat([wavHeader(samples.length, sampleRate), samples]),
      mimeType: 'audio/wav',
      durationSec: samples.length / SAMPLE_BYTES / sampleRate,
    };
  }
  return null;
}

async function decode(ogg: Buffer, sampleRate: number): Promise<Buffer | 'too_long'> {
  // Loaded on first use, so that functions which never hear a voice note start without it.
  const { OggOpusDecoder } = await import('ogg-opus-decoder');
  // The library documents `sampleRate` and an asynchronous `decode`; its types show neither.
  const options = { sampleRate, forceStereo: false };
  const decoder = new OggOpusDecoder(options);
  await decoder.ready;
  try {
    const parts: Buffer[] = [];
    let size = HEADER_BYTES;
    for (let start = 0; start < ogg.length + SLICE_BYTES; start += SLICE_BYTES) {
      const slice = ogg.subarray(start, start + SLICE_BYTES);
      const { channelData } = await (slice.length > 0 ? decoder.decode(slice) : decoder.flush());
      const part = toMono(channelData);
      size += part.length;
      if (size > MAX_MEDIA_BYTES) return 'too_long';
      parts.push(part);
    }
    return Buffer.concat(parts);
  } finally {
    decoder.free();
  }
}

function toMono(channels: Float32Array[]): Buffer {
  const length = channels[0]?.length ?? 0;
  const samples = Buffer.alloc(length * SAMPLE_BYTES);
  for (let index = 0; index < length; index++) {
    const sum = channels.reduce((total, channel) => total + (channel[index] ?? 0), 0);
    const level = Math.max(-1, Math.min(1, sum / channels.length));
    samples.writeInt16LE(Math.round(level * 0x7fff), index * SAMPLE_BYTES);
  }
  return samples;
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
