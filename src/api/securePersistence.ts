// Keeps Firebase's tokens in the phone's secure storage.
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import { chunkedStorage, type Keychain } from './chunkedStorage';

// Firebase's React Native build exports this, but its published types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function securePersistence(keychain: Keychain): Persistence {
  return getReactNativePersistence(chunkedStorage(keychain));
}
