import { anAttachment } from '../../test/support/attachments';
import { downloadName } from './downloadName';

it.each([
  ['audio', 'audio/wav', 'audio.wav'],
  ['audio', 'audio/mpeg', 'audio.mp3'],
  ['audio', 'audio/mp4; codecs=mp4a', 'audio.m4a'],
  ['video', 'video/mp4', 'video.mp4'],
] as const)('gives %s of type %s the name %s', (kind, mimeType, name) => {
  expect(downloadName(anAttachment({ kind, mimeType }))).toBe(name);
});

it('keeps the name that the customer gave a document', () => {
  expect(downloadName(anAttachment({ fileName: 'ملكية السيارة.pdf' }))).toBe('ملكية السيارة.pdf');
});

it('adds the extension that a name lacks', () => {
  expect(downloadName(anAttachment({ fileName: 'Registration' }))).toBe('Registration.pdf');
});

it('keeps a name inside its folder', () => {
  expect(downloadName(anAttachment({ fileName: '../../outbox/quote.pdf' }))).toBe(
    'outbox quote.pdf',
  );
});

it('shortens a name that the phone could not save', () => {
  const name = downloadName(anAttachment({ fileName: `${'🚗'.repeat(300)}.pdf` }));

  expect(name).toBe(`${'🚗'.repeat(50)}.pdf`);
});
