// One message. Its content is drawn once; its author's name and its caption follow the state.
import { directionOf, type Language } from '../../../domain/language';
import type { VisitorMessage } from '../../../domain/webChat';
import type { Chat } from '../chat';
import type { ChatState } from '../state';
import type { Unsent } from '../storage';
import { STRINGS } from '../strings';
import { splitText } from '../textParts';
import { button, el, setText } from './dom';
import { icon } from './icons';

export type ShownMessage = VisitorMessage | Unsent;

export interface Entry {
  element: HTMLElement;
  update(message: ShownMessage, state: ChatState): void;
}

const isStored = (message: ShownMessage): message is VisitorMessage => 'sequence' in message;

export function createEntry(chat: Chat, first: ShownMessage): Entry {
  const author = isStored(first) ? first.author : 'customer';
  const hasPhoto = isStored(first) ? first.hasPhoto : first.photo !== null;
  const name = el('b');
  const caption = el('div', { className: 'caption' });
  const element = el(
    'div',
    { className: `entry from-${author}` },
    el('div', { className: 'author' }, author === 'agent' ? icon('agent') : '', name),
    hasPhoto ? createPhoto(chat, first.id) : '',
    first.body ? createBody(first.body, first.language) : '',
    caption,
  );

  let drawnCaption = '';
  return {
    element,
    update(message, state) {
      setText(name, authorName(message, state));
      const wanted = `${state.language} ${isStored(message) ? 'stored' : message.refusal}`;
      if (wanted === drawnCaption) return;
      drawnCaption = wanted;
      caption.replaceChildren(...captionOf(chat, message, state.language));
    },
  };
}

function authorName(message: ShownMessage, { language, profile }: ChatState): string {
  if (!isStored(message) || message.author === 'customer') return STRINGS[language].you;
  const name = message.author === 'agent' ? profile?.agentName[language] : message.staffName;
  return name ?? STRINGS[language].team;
}

function captionOf(chat: Chat, message: ShownMessage, language: Language): (Node | string)[] {
  const words = STRINGS[language];
  if (isStored(message)) return [formatSentAt(new Date(message.sentAt), language)];
  if (!message.refusal) return [words.sending];
  return [
    el('span', { className: 'refusal' }, words.refusal[message.refusal]),
    button('link', () => chat.retry(message.id), words.retry),
    button('link', () => chat.remove(message.id), words.remove),
  ];
}

function formatSentAt(sentAt: Date, language: Language): string {
  const isToday = sentAt.toDateString() === new Date().toDateString();
  return sentAt.toLocaleString(language === 'ar' ? 'ar-u-ca-gregory-nu-latn' : 'en-GB', {
    ...(isToday ? {} : { day: 'numeric', month: 'short' }),
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

function createBody(body: string, language: Language): HTMLElement {
  const parts = splitText(body).map(({ kind, text }) => {
    if (kind === 'words') return text;
    if (kind === 'number') return el('span', { dir: 'ltr' }, text);
    return el('a', { dir: 'ltr', href: text, target: '_blank', rel: 'noreferrer' }, text);
  });
  return el('p', { className: 'body', lang: language, dir: directionOf(language) }, ...parts);
}

function createPhoto(chat: Chat, messageId: string): HTMLElement {
  const frame = el('div', { className: 'photo' });

  async function load(): Promise<void> {
    const words = STRINGS[chat.get().language];
    frame.replaceChildren(icon('photo'));
    try {
      const url = URL.createObjectURL(await chat.loadPhoto(messageId));
      const image = el('img', { src: url, alt: words.photo });
      frame.replaceChildren(el('a', { href: url, target: '_blank' }, image));
    } catch {
      frame.replaceChildren(button('link', load, words.photoFailed));
    }
  }

  void load();
  return frame;
}
