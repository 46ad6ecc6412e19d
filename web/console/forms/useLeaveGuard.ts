// Asks before unsaved work is lost, whether to the close button, the back button or a reload.
import { useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

interface LeaveGuard {
  isAsking: boolean;
  askToClose: () => void;
  leave: () => void;
  stay: () => void;
}

export function useLeaveGuard(hasUnsavedWork: boolean, close: () => void): LeaveGuard {
  const [wantsToClose, setWantsToClose] = useState(false);
  const blocker = useBlocker(hasUnsavedWork);
  useBeforeUnload((event) => {
    if (hasUnsavedWork) event.preventDefault();
  });

  return {
    isAsking: wantsToClose || blocker.state === 'blocked',
    askToClose: () => (hasUnsavedWork ? setWantsToClose(true) : close()),
    leave() {
      blocker.proceed?.();
      close();
    },
    stay() {
      blocker.reset?.();
      setWantsToClose(false);
    },
  };
}
