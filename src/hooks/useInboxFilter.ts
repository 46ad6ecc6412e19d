// What the user has chosen to see in the inbox. Only the location outlasts the app.
import { useState } from 'react';

import { idSchema } from '../../domain/fields';
import type { InboxFilter, Scope, Wait } from '../api/inbox';
import { reportProblem } from '../reportProblem';
import { useSession } from './useSession';
import { useCompany, useMe } from './useWorkplace';

const LOCATION_KEY = 'inboxLocation';

export const WAITS: Wait[] = ['waiting', 'overdue', 'owed'];

export function isWait(scope: Scope): scope is Wait {
  return WAITS.some((wait) => wait === scope);
}

export interface InboxChoices {
  filter: InboxFilter;
  /** The remembered location, also while the scope sets it aside. */
  chosenLocationId: string | null;
  chooseScope: (scope: Scope) => void;
  chooseLabel: (labelId: string | null) => void;
  chooseLocation: (locationId: string | null) => void;
  /** Shows every chat of a scope, whatever its labels. */
  showOnly: (scope: Scope) => void;
}

function useRememberedLocation(): [string | null, (locationId: string | null) => void] {
  const { cache } = useSession();
  const { locations } = useCompany();
  const me = useMe();
  const [chosen, setChosen] = useState(() => cache.read(LOCATION_KEY, idSchema.nullable()));

  function choose(locationId: string | null): void {
    setChosen(locationId);
    cache
      .keep(LOCATION_KEY, locationId)
      .catch((error) => reportProblem('remembering the location', error));
  }

  if (chosen === null) return [null, choose];
  return [locations.find(({ id }) => id === chosen)?.id ?? me.locationId, choose];
}

export function useInboxFilter(): InboxChoices {
  const me = useMe();
  const { labels } = useCompany();
  const [scope, chooseScope] = useState<Scope>('all');
  const [chosenLabelId, chooseLabel] = useState<string | null>(null);
  const [chosenLocationId, chooseLocation] = useRememberedLocation();

  /** One's own chats can be anywhere, and Today counts the waits at one's own location. */
  function locationInScope(): string | null {
    if (scope === 'mine') return null;
    return isWait(scope) ? me.locationId : chosenLocationId;
  }

  function showOnly(next: Scope): void {
    chooseScope(next);
    chooseLabel(null);
  }

  // An administrator may delete the label while it is chosen.
  const labelId = labels.find(({ id }) => id === chosenLabelId)?.id ?? null;
  const filter = { scope, labelId, locationId: locationInScope() };
  return { filter, chosenLocationId, chooseScope, chooseLabel, chooseLocation, showOnly };
}
