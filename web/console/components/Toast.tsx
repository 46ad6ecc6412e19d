// A passing word that something worked.
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';

import { SECOND_MS } from '../../../domain/durations';

const SHOWN_MS = 3 * SECOND_MS;

const useToastStore = create<{ toast: { text: string } | null }>(() => ({ toast: null }));

export function showToast(text: string): void {
  useToastStore.setState({ toast: { text } });
}

export function Toast(): ReactElement {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <div role="status">{toast && <p className="toast">{toast.text}</p>}</div>;
}
