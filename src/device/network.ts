// Whether the phone has a network, by NetInfo.
import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Network } from '../services';

export function watchNetwork(): Network {
  // NetInfo would otherwise poll an outside address. Firestore already shows if ours is in reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return { isOnline: online.getState, onChange: online.subscribe };
}
