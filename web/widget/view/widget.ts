// The launcher and its panel, inside a shadow root that the page's styles cannot reach.
import { directionOf, type Language } from '../../../domain/language';
import palette from '../../palette.css';
import type { Chat } from '../chat';
import { STRINGS } from '../strings';
import composerStyles from './composer.css';
import { button, el, setText } from './dom';
import { icon } from './icons';
import { createPanel } from './panel';
import threadStyles from './thread.css';
import widgetStyles from './widget.css';

const PHONE_SCREEN = '(max-width: 520px), (max-height: 480px)';

export function showWidget(chat: Chat, pageLanguage: Language): void {
  const styles = new CSSStyleSheet();
  styles.replaceSync(palette + widgetStyles + threadStyles + composerStyles);

  const launcher = createLauncher(chat);
  const dialog = el('dialog', {}, createPanel(chat));
  const host = document.createElement('miftah-chat');
  const root = host.attachShadow({ mode: 'open' });
  root.adoptedStyleSheets = [styles];
  // The page's direction picks the corner, so that switching language does not move the panel.
  root.append(el('div', { className: 'widget', dir: directionOf(pageLanguage) }, launcher, dialog));
  document.body.append(host);

  followOpenState(chat, dialog, launcher);
  stayAboveKeyboard(dialog);
}

function createLauncher(chat: Chat): HTMLElement {
  const badge = el('span', { className: 'badge' });
  const launcher = button('launcher', () => chat.setOpen(true), icon('chat'), badge);
  launcher.ariaHasPopup = 'dialog';

  chat.watch(({ open, language, messages }) => {
    const words = STRINGS[language];
    const unread = messages.filter((message) => message.unread).length;
    launcher.hidden = open;
    launcher.lang = language;
    launcher.ariaLabel = unread > 0 ? words.openWithUnread(unread) : words.open;
    setText(badge, unread > 0 ? String(unread) : '');
  });
  return launcher;
}

/** On a phone the dialog is modal and fills the screen. Elsewhere the page stays usable. */
function followOpenState(chat: Chat, dialog: HTMLDialogElement, launcher: HTMLElement): void {
  const phoneScreen = matchMedia(PHONE_SCREEN);
  const show = (): void => (phoneScreen.matches ? dialog.showModal() : dialog.show());

  chat.watch(({ open, language }) => {
    dialog.ariaLabel = STRINGS[language].chat;
    if (open === dialog.open) return;
    if (open) return show();
    dialog.close();
    launcher.focus();
  });
  phoneScreen.addEventListener('change', () => {
    dialog.close();
    if (chat.get().open) show();
  });
  dialog.addEventListener('cancel', () => chat.setOpen(false));
  dialog.addEventListener('keydown', (event) => {
    // The page cannot tell that a field has the focus, and would take typing for its shortcuts.
    event.stopPropagation();
    if (event.key === 'Escape') chat.setOpen(false);
  });
}

/** A phone's keyboard covers the page without resizing it. */
function stayAboveKeyboard(dialog: HTMLDialogElement): void {
  const viewport = window.visualViewport;
  for (const change of ['resize', 'scroll']) {
    viewport?.addEventListener(change, () => {
      dialog.style.setProperty('--miftah-top', `${viewport.offsetTop}px`);
      dialog.style.setProperty('--miftah-height', `${viewport.height}px`);
    });
  }
}
