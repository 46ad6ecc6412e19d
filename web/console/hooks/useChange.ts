import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { AdminChange } from '../../../domain/admin/requests';
import type { AdminRefusal } from '../../../domain/admin/results';
import { sendChange } from '../api/calls';
import { useConnection } from './useConnection';
import { COMPANY_DATA } from './useSetUp';

export type Problem = AdminRefusal | 'failed';

interface ChangeSender {
  /** Settles once the pages show the result. Null means that the change was made. */
  send: (change: AdminChange) => Promise<Problem | null>;
  isSending: boolean;
  problem: Problem | null;
}

export function useChange(): ChangeSender {
  const connection = useConnection();
  const queryClient = useQueryClient();

  const { mutateAsync, isPending, data } = useMutation({
    async mutationFn(change: AdminChange): Promise<Problem | null> {
      try {
        const { status } = await sendChange(connection, change);
        return status === 'done' ? null : status;
      } catch (error) {
        console.error(error);
        return 'failed';
      }
    },
    // Also after a failure, since only the answer may have been lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: [COMPANY_DATA] }),
  });
  return { send: mutateAsync, isSending: isPending, problem: data ?? null };
}
