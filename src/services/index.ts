// Everything that the app needs from outside itself. An entry point builds these and hands them in.
import { createContext, type ComponentType, type ReactElement } from 'react';

import type { Language } from '../../domain/language';
import type { Backend } from '../api/backend';
import { useProvided } from '../hooks/useProvided';
import type { Direction } from '../i18n/useLanguage';
import type { AttachmentServices } from './attachments';
import type { PhotoServices } from './photos';
import type { PushGateway } from './push';
import type { KeyValueStorage } from './storage';

export interface Server {
  backend: Backend;
  /** Goes in front of a media path. */
  webUrl: string;
}

export interface Network {
  isOnline: () => boolean;
  /** The network came, went, or gave way to another. Returns the function that stops listening. */
  onChange: (listener: () => void) => () => void;
}

export interface Haptics {
  /** One light tap. */
  tick: () => void;
  /** One soft beat of the Breather. */
  pulse: () => void;
}

export interface PagerProps {
  /** Counted from the start side. */
  page: number;
  onPageChange: (page: number) => void;
  direction: Direction;
  /** One keyed element for each page. */
  children: ReactElement[];
}

export interface Services extends Server {
  storage: KeyValueStorage;
  network: Network;
  haptics: Haptics;
  push: PushGateway;
  photos: PhotoServices;
  attachments: AttachmentServices;
  Pager: ComponentType<PagerProps>;
  phoneLanguage: Language;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings: () => void;
  hideSplash: () => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext, 'App');
}
