import { create } from 'zustand';

export const useToastStore = create<{ toast: { message: string; key: number } | null }>(() => ({
  toast: null,
}));

let toastCount = 0;

/** Confirms something that has succeeded, without a dialog. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, key: ++toastCount } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
