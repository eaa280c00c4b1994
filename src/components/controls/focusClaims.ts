import { useEffect } from 'react';
import { create } from 'zustand';

/** The number of text fields and dialogs that need the focus. The scan field takes it at zero. */
export const useFocusClaimCount = create<number>(() => 0);

export function useFocusClaim(isClaimed: boolean): void {
  useEffect(() => {
    if (!isClaimed) return;
    useFocusClaimCount.setState((count) => count + 1);
    return () => useFocusClaimCount.setState((count) => count - 1);
  }, [isClaimed]);
}
