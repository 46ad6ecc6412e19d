// Take over waits for one round trip: the call's answer opens the chat, ahead of the listener.
import { useMemo, useState } from 'react';

import type { Conversation } from '../../domain/conversation';
import { takeOver } from '../../domain/ownership';
import { useConversationAction } from './useConversationAction';
import { useMe } from './useWorkplace';

interface TakeOver {
  /** The stored conversation, with a granted Take over applied until the listener reports. */
  conversation: Conversation;
  start: () => Promise<void>;
  isPending: boolean;
}

export function useTakeOver(stored: Conversation): TakeOver {
  const me = useMe();
  const { act, isPending } = useConversationAction();
  const [grantedOn, setGrantedOn] = useState<Conversation | null>(null);

  const conversation = useMemo(() => {
    if (stored !== grantedOn) return stored;
    const decision = takeOver(stored, me);
    return 'fields' in decision ? { ...stored, ...decision.fields } : stored;
  }, [stored, grantedOn, me]);

  async function start(): Promise<void> {
    const result = await act({ conversationId: stored.id, action: 'takeOver' });
    if (result?.status === 'done') setGrantedOn(stored);
  }

  return { conversation, start, isPending };
}
