// Where the visitor writes, or picks photos.
import { detectLanguage, directionOf } from '../../../domain/language';
import { MAX_BODY_LENGTH } from '../../../domain/limits';
import type { Chat } from '../chat';
import { preparePhoto } from '../photo';
import type { ChatState } from '../state';
import { STRINGS } from '../strings';
import { button, el, setText } from './dom';
import { icon } from './icons';

export function createComposer(chat: Chat): HTMLElement {
  const field = el('textarea', { rows: 1, autofocus: true, enterKeyHint: 'send' });
  const picker = el('input', { type: 'file', accept: 'image/*', multiple: true, hidden: true });
  const addPhoto = button('round', () => picker.click(), icon('photo'));
  const send = button('round send', sendDraft, icon('send'));
  const problem = el('p', { className: 'problem', role: 'alert' });
  const box = el('div', { className: 'box' }, field, picker, addPhoto, send);
  const composer = el('div', { className: 'composer' }, problem, box);
  let failure: 'notAPhoto' | 'notSaved' | null = null;

  function draw({ language, draft, connection }: ChatState): void {
    const words = STRINGS[language];
    const { length } = draft.trim();
    const tooLong = length > MAX_BODY_LENGTH;
    composer.hidden = connection === 'refused';
    if (field.value !== draft) field.value = draft;
    field.dir = directionOf(detectLanguage(draft) ?? language);
    field.placeholder = words.write;
    field.ariaLabel = words.write;
    addPhoto.ariaLabel = words.addPhoto;
    send.ariaLabel = words.send;
    send.disabled = length === 0 || tooLong;
    if (tooLong) setText(problem, words.tooLong(MAX_BODY_LENGTH));
    else setText(problem, failure ? words[failure] : '');
  }

  function showFailure(kind: typeof failure): void {
    failure = kind;
    draw(chat.get());
  }

  function sendDraft(): void {
    const { draft } = chat.get();
    field.focus();
    chat.setDraft('');
    chat.send({ body: draft.trim() }).catch(() => {
      chat.setDraft(draft);
      showFailure('notSaved');
    });
  }

  async function sendPhotos(files: File[]): Promise<void> {
    showFailure(null);
    for (const file of files) {
      const photo = await preparePhoto(file).catch(() => showFailure('notAPhoto'));
      if (photo) await chat.send({ photo }).catch(() => showFailure('notSaved'));
    }
  }

  field.addEventListener('input', () => {
    failure = null;
    chat.setDraft(field.value);
  });
  field.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
    event.preventDefault();
    send.click();
  });
  picker.addEventListener('change', () => {
    void sendPhotos(Array.from(picker.files ?? []));
    // Or picking the same file again would be no change.
    picker.value = '';
  });
  chat.watch(draw);
  return composer;
}
