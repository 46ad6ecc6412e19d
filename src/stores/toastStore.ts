// The one short message on screen. A newer one replaces it.
import { create } from 'zustand';

interface ToastState {
  /** An object, so that the same words shown twice count as a new toast. */
  toast: { message: string } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
