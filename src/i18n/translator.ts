// The app's one i18next instance. Hermes has no Intl.PluralRules, which Arabic plurals need.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resourceIn, type EnglishResource } from '../../domain/strings/catalogue';
import { signIn } from '../../domain/strings/signIn';
import { common } from './strings/common';
import { composer } from './strings/composer';
import { conversation } from './strings/conversation';
import { inbox } from './strings/inbox';
import { outcome } from './strings/outcome';
import { photo } from './strings/photo';
import { push } from './strings/push';
import { search } from './strings/search';
import { settings } from './strings/settings';
import { status } from './strings/status';
import { thread } from './strings/thread';
import { time } from './strings/time';
import { today } from './strings/today';

const strings = {
  common,
  composer,
  conversation,
  inbox,
  outcome,
  photo,
  push,
  search,
  settings,
  signIn,
  status,
  thread,
  time,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishResource<typeof strings> };
  }
}

export const translator = createInstance();

void translator.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: { translation: resourceIn('en', strings) },
    ar: { translation: resourceIn('ar', strings) },
  },
  // Native text is not HTML, so escaping would show as &amp;.
  interpolation: { escapeValue: false },
});
