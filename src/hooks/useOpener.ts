import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { reportProblem } from '../reportProblem';
import { showToast } from '../stores/toastStore';
import { useOnline } from './useOnline';

interface Opener {
  open: () => void;
  isOpening: boolean;
}

/** Opens a file, a sound, a map or a link, and says so when that fails. */
export function useOpener(open: () => Promise<unknown>): Opener {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: open,
    onError(error) {
      reportProblem('opening an attachment', error);
      showToast(t(isOnline ? 'thread.cannotOpen' : 'common.needsConnection'));
    },
  });
  return { open: () => mutate(), isOpening: isPending };
}
