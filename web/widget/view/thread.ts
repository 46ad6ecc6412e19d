// The scrolling part of the panel: the greeting, the messages and the choices on offer.
import type { Chat } from '../chat';
import type { ChatState } from '../state';
import { STRINGS } from '../strings';
import { createChoices } from './choices';
import { button, el, setChildren, setText } from './dom';
import { createEntry, type Entry, type ShownMessage } from './entry';
import { icon } from './icons';

export function createThread(chat: Chat): HTMLElement {
  const earlier = button('pill earlier', () => chat.showEarlier());
  const log = el('div', { className: 'log', role: 'log' });
  const choices = createChoices(chat, () => thread.focus());
  const thread: HTMLElement = el(
    'div',
    { className: 'thread', role: 'group', tabIndex: 0 },
    el('div', {}, createGreeting(chat), earlier, log, choices),
  );

  const entries = new Map<string, Entry>();
  function draw(message: ShownMessage, state: ChatState): HTMLElement {
    const entry = entries.get(message.id) ?? createEntry(chat, message);
    entries.set(message.id, entry);
    entry.update(message, state);
    return entry.element;
  }

  chat.watch((state) => {
    // A closed panel fetches no photos.
    if (!state.open) return;
    const { language, messages, outbox, hasEarlier, connection } = state;
    const unsent = outbox.filter(({ id }) => !messages.some((stored) => stored.id === id));
    const justWrote = unsent.some(({ id }) => !entries.has(id));

    thread.ariaLabel = STRINGS[language].messages;
    earlier.hidden = !hasEarlier;
    setText(earlier, STRINGS[language].earlier);
    log.ariaBusy = String(connection === 'connecting');
    setChildren(
      log,
      [...messages, ...unsent].map((message) => draw(message, state)),
    );
    // thread.css reverses the column, so that 0 is its end.
    if (justWrote) thread.scrollTop = 0;
  });
  return thread;
}

/** Shown here and never stored, so that opening the panel starts no conversation. */
function createGreeting(chat: Chat): HTMLElement {
  const name = el('b');
  const text = el('p', { className: 'body' });
  const author = el('div', { className: 'author' }, icon('agent'), name);
  const greeting = el('div', { className: 'entry from-agent' }, author, text);

  chat.watch(({ language, profile, hasEarlier }) => {
    const agentName = profile?.agentName[language] ?? '';
    greeting.hidden = !profile || hasEarlier;
    setText(name, agentName);
    setText(text, STRINGS[language].greeting(agentName));
  });
  return greeting;
}
