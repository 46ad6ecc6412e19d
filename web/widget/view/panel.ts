// The open chat: who answers, the state of the connection, the thread and the composer.
import { directionOf } from '../../../domain/language';
import type { Chat } from '../chat';
import { STRINGS } from '../strings';
import { createComposer } from './composer';
import { button, el, setText } from './dom';
import { icon } from './icons';
import { createThread } from './thread';

const OTHER_LANGUAGE = {
  en: { lang: 'ar', name: 'العربية' },
  ar: { lang: 'en', name: 'English' },
};

export function createPanel(chat: Chat): HTMLElement {
  const title = el('h2');
  const subtitle = el('p');
  const switcher = button('pill', () => chat.switchLanguage());
  const close = button('round', () => chat.setOpen(false), icon('close'));
  const banner = el('p', { className: 'banner', role: 'status' });
  const panel = el(
    'div',
    { className: 'panel' },
    el('div', { className: 'head' }, el('div', {}, title, subtitle), switcher, close),
    banner,
    createThread(chat),
    createComposer(chat),
  );

  chat.watch(({ language, profile, connection }) => {
    const words = STRINGS[language];
    panel.lang = language;
    panel.dir = directionOf(language);
    setText(title, profile?.companyName ?? words.chat);
    setText(subtitle, profile ? words.whoAnswers(profile.agentName[language]) : '');
    switcher.lang = OTHER_LANGUAGE[language].lang;
    setText(switcher, OTHER_LANGUAGE[language].name);
    close.ariaLabel = words.close;
    setText(banner, words.connection[connection]);
  });
  return panel;
}
