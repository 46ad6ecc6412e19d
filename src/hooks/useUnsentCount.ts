import { useStore } from 'zustand';

import { useOutbox } from './useOutbox';

/** How many messages signing out would lose. */
export function useUnsentCount(): number {
  return useStore(useOutbox().outbox, ({ entries }) => entries.length);
}
