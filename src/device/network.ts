// Whether the phone has a network, by NetInfo.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Network } from '../services';

/** Null until NetInfo has answered, which counts as online. */
type Link = NetInfoState | null;

function isConnected(link: Link): boolean {
  return link?.isConnected !== false;
}

/** Walking out of the showroom's Wi-Fi cuts every open connection, though the phone stays online. */
function hasChanged(link: Link, before: Link): boolean {
  const hasSwitched = before !== null && link?.type !== before.type;
  return hasSwitched || isConnected(link) !== isConnected(before);
}

export function watchNetwork(): Network {
  // NetInfo would otherwise poll an outside address. Firestore already shows if ours is in reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const current = createStore<Link>(() => null);
  NetInfo.addEventListener((link) => current.setState(link, true));
  return {
    isOnline: () => isConnected(current.getState()),
    onChange: (listener) =>
      current.subscribe((link, before) => {
        if (hasChanged(link, before)) listener();
      }),
  };
}
