import { useSyncExternalStore } from 'react';

import { useServices } from '../services';

/** Whether the phone has a network. Without one, an action can say so and need not try. */
export function useOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, network.isOnline);
}
