import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Bubble, CustomerAct } from '../../contract';
import { post, useLive } from '../api';
import type { Customer } from './customerStore';

export type Send = (what: CustomerAct | File, then?: { onSuccess(): void }) => void;

interface CustomerChat {
  bubbles: Bubble[];
  send: Send;
  isSending: boolean;
  error: Error | null;
}

export function useCustomerChat(customer: Customer): CustomerChat {
  const who = new URLSearchParams({ ...customer });
  if (!customer.phone) who.delete('phone');
  const pathTo = (name: string): string => `customer/${name}?${who.toString()}`;

  const { data: bubbles = [], refetch } = useLive<Bubble[]>(pathTo('chat'));
  const sending = useMutation({
    mutationFn: (what: CustomerAct | File) =>
      what instanceof File
        ? post(pathTo('files'), what)
        : post(pathTo('acts'), new Blob([JSON.stringify(what)], { type: 'application/json' })),
    onSettled: () => refetch(),
  });

  const { mutate: markRead } = useMutation({ mutationFn: () => post(pathTo('read')) });
  const lastUnreadId = bubbles.findLast(({ from, read }) => from === 'business' && !read)?.id;
  useEffect(() => {
    if (lastUnreadId) markRead();
  }, [lastUnreadId, markRead]);

  return { bubbles, send: sending.mutate, isSending: sending.isPending, error: sending.error };
}
