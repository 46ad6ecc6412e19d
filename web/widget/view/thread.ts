// The scrolling part of the panel: the greeting, the messages and the choices on offer.
import type { Chat } from '../chat';
import { isNewChat, type ChatState } from '../state';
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

/** Stands in an empty thread and is never stored, so opening the panel starts no conversation. */
function createGreeting(chat: Chat): HTMLElement {
  const hello = el('h3');
  const offer = el('p');
  const greeting = el('div', { className: 'greeting' }, icon('agent'), hello, offer);

  chat.watch((state) => {
    const { language, profile } = state;
    greeting.hidden = !isNewChat(state);
    setText(hello, STRINGS[language].hello(profile?.agentName[language] ?? ''));
    setText(offer, STRINGS[language].offer);
  });
  return greeting;
}
