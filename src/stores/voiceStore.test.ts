import { anAttachment, aSpeaker } from '../../test/support/attachments';
import { createVoiceStore } from './voiceStore';

const note = (path: string) => ({ path, attachment: anAttachment({ kind: 'audio' }) });

function aVoiceStore() {
  const speaker = aSpeaker();
  const store = createVoiceStore(speaker);
  return { ...speaker, ...store.getState(), current: () => store.getState().current };
}

it('stops one voice note when another starts', async () => {
  const { toggle, sounds, current } = aVoiceStore();
  await toggle(note('first'));

  await toggle(note('second'));

  expect(sounds[0].release).toHaveBeenCalled();
  expect(current()).toMatchObject({ path: 'second', state: 'playing' });
});

it('resumes a paused note without fetching it again', async () => {
  const { toggle, sounds, current } = aVoiceStore();
  await toggle(note('first'));
  await toggle(note('first'));

  await toggle(note('first'));

  expect(sounds).toHaveLength(1);
  expect(current()?.state).toBe('playing');
});

it('stays silent when the chat was left during the download', async () => {
  const { toggle, stop, sounds } = aVoiceStore();

  const starting = toggle(note('first'));
  stop();
  await starting;

  expect(sounds[0].play).not.toHaveBeenCalled();
});

it('is ready to start over when a note has ended', async () => {
  const { toggle, sounds, current } = aVoiceStore();
  await toggle(note('first'));

  sounds[0].report('ended');

  expect(current()).toBeNull();
});

it('jumps to a part of the note’s length', async () => {
  const { toggle, seek, sounds } = aVoiceStore();
  await toggle(note('first'));

  seek(0.5);

  expect(sounds[0].seekTo).toHaveBeenCalledWith(7);
});

it('stops waiting when the download fails', async () => {
  const { toggle, loadSound, current } = aVoiceStore();
  loadSound.mockRejectedValueOnce(new Error('No signal'));

  await expect(toggle(note('first'))).rejects.toThrow('No signal');

  expect(current()).toBeNull();
});
