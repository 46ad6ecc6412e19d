// Buttons that answer for the visitor: the agent's latest choices, or ways to begin.
import type { Chat } from '../chat';
import { isNewChat, type ChatState } from '../state';
import { STRINGS } from '../strings';
import { button, el } from './dom';

function offersOf(state: ChatState): { id: string | null; title: string }[] {
  const { messages, outbox, language } = state;
  if (isNewChat(state)) return STRINGS[language].starters.map((title) => ({ id: null, title }));
  const isAnswering = outbox.some(({ refusal }) => refusal === null);
  return isAnswering ? [] : (messages.at(-1)?.choices ?? []);
}

/** The pressed button disappears, so `moveFocus` says where the keyboard goes next. */
export function createChoices(chat: Chat, moveFocus: () => void): HTMLElement {
  const choices = el('div', { className: 'choices' });
  let drawn = '';

  chat.watch((state) => {
    const offers = offersOf(state);
    if (JSON.stringify(offers) === drawn) return;
    drawn = JSON.stringify(offers);
    choices.replaceChildren(
      ...offers.map(({ id, title }) => {
        function choose(): Promise<void> {
          moveFocus();
          // At once, so that a double tap answers once.
          choices.replaceChildren();
          return chat.send({ body: title, choiceId: id });
        }
        return button('pill', choose, el('bdi', {}, title));
      }),
    );
  });
  return choices;
}
