// The script that a dealer's page loads. docs/web-chat.md shows its tag.
import { createApi } from './api';
import { startChat } from './chat';
import { createStorage } from './storage';
import { addFonts } from './view/fonts';
import { showWidget } from './view/widget';

function start(script: HTMLScriptElement): void {
  const { company, location } = script.dataset;
  if (!company || !location) {
    throw new Error('Miftah web chat: the script tag needs data-company and data-location.');
  }
  const showroom = `${company}/${location}`;
  const pageLanguage = /^ar\b/i.test(document.documentElement.lang) ? 'ar' : 'en';
  const chat = startChat(
    createApi(new URL(showroom, script.src).href),
    createStorage(showroom, pageLanguage),
  );
  addFonts(script.src);
  showWidget(chat, pageLanguage);
}

const script = document.currentScript as HTMLScriptElement;
if (document.readyState === 'loading') {
  document.addEventListener('DOMContentLoaded', () => start(script));
} else {
  start(script);
}
