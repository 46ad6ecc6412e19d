import { useEffect } from 'react';

import { endAwayIfOver } from '../api/users';
import { reportProblem } from '../reportProblem';
import { useAvailability } from './useAvailability';
import { useSession } from './useSession';
import { useMe, useServerInReach } from './useWorkplace';

/** Stores the end of a timed Away at once. If the app is closed, the server's sweep does it. */
export function useAwayExpiry(): void {
  const session = useSession();
  const { status } = useMe();
  const isOver = useAvailability() && status === 'away';
  const isServerInReach = useServerInReach();

  useEffect(() => {
    if (!isOver || !isServerInReach) return;
    endAwayIfOver(session.backend, session, new Date()).catch((error) =>
      reportProblem('ending Away', error),
    );
  }, [isOver, isServerInReach, session]);
}
