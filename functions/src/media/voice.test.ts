import { sampleFile } from '../../../dev/standIns/whatsapp/files';
import { opusToWav } from './voice';

/** The sample of 2.8 seconds, with another length written on its last page. */
function aNoteThatStates(seconds) {
  const { bytes } = sampleFile('audio');
  bytes.writeBigUInt64LE(BigInt(seconds * 48_000), bytes.lastIndexOf('OggS') + 6);
  return bytes;
}

it('keeps the sound', async () => {
  const { bytes } = await opusToWav(sampleFile('audio').bytes);

  const samples = new Int16Array(Uint8Array.from(bytes.subarray(44)).buffer);

  expect(samples.filter((sample) => sample > 3000).length).toBeGreaterThan(1000);
});

it.each([
  [8, 16_000],
  [17, 8000],
])('samples a note of %i minutes at %i Hz', async (minutes, rate) => {
  const { bytes } = await opusToWav(aNoteThatStates(minutes * 60));

  expect(bytes.readUInt32LE(24)).toBe(rate);
});

it('does not convert a note of 18 minutes', async () => {
  expect(await opusToWav(aNoteThatStates(18 * 60))).toBeNull();
});
