import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resourceIn, type EnglishResource } from '../../../domain/strings/catalogue';
import { signIn } from '../../../domain/strings/signIn';
import { agent } from './strings/agent';
import { webChat, whatsapp } from './strings/channels';
import { common, field, problem } from './strings/common';
import { erase } from './strings/erase';
import { labels, reactivation, replies, templates } from './strings/library';
import { hours, locations } from './strings/locations';
import { outcomes } from './strings/outcomes';
import { people } from './strings/people';
import { peopleImport } from './strings/peopleImport';

const strings = {
  agent,
  common,
  erase,
  field,
  hours,
  labels,
  locations,
  outcomes,
  people,
  peopleImport,
  problem,
  reactivation,
  replies,
  signIn,
  templates,
  webChat,
  whatsapp,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishResource<typeof strings> };
  }
}

export const translator = createInstance().use(initReactI18next);

void translator.init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: { translation: resourceIn('en', strings) },
    ar: { translation: resourceIn('ar', strings) },
  },
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
