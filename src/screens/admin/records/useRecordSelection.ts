import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/state/toast';

/** A record's id, `NEW_RECORD`, or null while the editor is closed. */
type Target = string | null;

export const NEW_RECORD = 'new';

export interface RecordSelection {
  target: Target;
  hasChanges: boolean;
  setHasChanges(hasChanges: boolean): void;
  /** Waits for `confirmDiscard` if the editor has unsaved changes. */
  selectTarget(target: Target): void;
  isAskingToDiscard: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  closeEditor(): void;
  /** Confirms that `record` was saved, and closes its editor. */
  confirmSave(record: { name: string }): void;
}

/** Which record of a list is open in its editor. */
export function useRecordSelection(): RecordSelection {
  const { t } = useTranslation();
  const [target, setTarget] = useState<Target>(null);
  const [hasChanges, setHasChanges] = useState(false);
  const [blockedSelection, setBlockedSelection] = useState<{ target: Target } | null>(null);

  function openTarget(nextTarget: Target): void {
    setTarget(nextTarget);
    setHasChanges(false);
    setBlockedSelection(null);
  }

  return {
    target,
    hasChanges,
    setHasChanges,
    selectTarget(nextTarget) {
      if (nextTarget === target) return;
      if (hasChanges) setBlockedSelection({ target: nextTarget });
      else openTarget(nextTarget);
    },
    isAskingToDiscard: blockedSelection !== null,
    confirmDiscard: () => openTarget(blockedSelection?.target ?? null),
    cancelDiscard: () => setBlockedSelection(null),
    closeEditor: () => openTarget(null),
    confirmSave({ name }) {
      showToast(t('admin.saved', { name }));
      openTarget(null);
    },
  };
}
