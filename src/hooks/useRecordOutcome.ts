// Saves one outcome. Its id is made once, so saving again after a lost answer records no second.
import { useState } from 'react';
import type { z } from 'zod';

import type { ActionResult } from '../../domain/actions';
import type { outcomeDetailsSchema } from '../../domain/outcome';
import { newId } from '../api/newId';
import { useConversationAction } from './useConversationAction';
import { useSession } from './useSession';

export interface Recording {
  save: (outcome: z.input<typeof outcomeDetailsSchema>) => Promise<void>;
  isSaving: boolean;
  isSaved: boolean;
  /** Why the last try did not save it. */
  problem: string | null;
  /** The nearest free start times as ISO text, after a refused appointment. */
  freeSlots: string[];
}

export function useRecordOutcome(conversationId: string): Recording {
  const { backend } = useSession();
  const [outcomeId] = useState(() => newId(backend));
  const [problem, setProblem] = useState<string | null>(null);
  const [result, setResult] = useState<ActionResult | null>(null);
  const { act, isPending } = useConversationAction(setProblem);
  return {
    async save(outcome) {
      setProblem(null);
      setResult(await act({ conversationId, action: 'recordOutcome', outcomeId, outcome }));
    },
    isSaving: isPending,
    isSaved: result?.status === 'done',
    problem,
    freeSlots: result?.status === 'slot_unavailable' ? result.freeSlots : [],
  };
}
