import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/state/toast';

/** Confirms a successful save and closes its form, after a `DiscardGuard` has seen the success. */
export function useSaveEffect(
  mutation: { isSuccess: boolean },
  message: string,
  closeForm: () => void,
): void {
  const finishSave = useEffectEvent(() => {
    showToast(message);
    closeForm();
  });
  useEffect(() => {
    if (mutation.isSuccess) finishSave();
  }, [mutation.isSuccess]);
}
