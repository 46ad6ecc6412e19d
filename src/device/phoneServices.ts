// The real services, on the phone's own libraries.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { languageSchema } from '../../domain/language';
import { connectBackend } from '../api/backend';
import type { Keychain } from '../api/chunkedStorage';
import { securePersistence } from '../api/securePersistence';
import type { Settings } from '../config/settings';
import type { Services } from '../services';
import { createAttachmentServices } from './attachments';
import { watchNetwork } from './network';
import { Pager } from './Pager';
import { createPhotoServices } from './photos';
import { createPushGateway } from './pushGateway';

const keychain: Keychain = {
  getItemAsync: SecureStore.getItemAsync,
  deleteItemAsync: SecureStore.deleteItemAsync,
  // A token may be renewed just after the phone locks, and must never travel in a backup.
  setItemAsync: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
};

export function createPhoneServices(settings: Settings): Services {
  void SplashScreen.preventAutoHideAsync();
  const server = {
    backend: connectBackend(settings, securePersistence(keychain)),
    webUrl: settings.webUrl,
  };
  return {
    ...server,
    storage: AsyncStorage,
    network: watchNetwork(),
    haptics: {
      tick: () => void impactAsync(ImpactFeedbackStyle.Light),
      pulse: () => void impactAsync(ImpactFeedbackStyle.Soft),
    },
    push: createPushGateway(),
    photos: createPhotoServices(server),
    attachments: createAttachmentServices(server),
    Pager,
    phoneLanguage: languageSchema.catch('en').parse(getLocales()[0].languageCode),
    keepAwake() {
      void activateKeepAwakeAsync();
      return () => void deactivateKeepAwake();
    },
    openSystemSettings: () => void Linking.openSettings(),
    hideSplash: SplashScreen.hide,
  };
}
