import { requireInteger } from '@/domain/fields';
import type { TemplateRead } from '@/generated/api';
import { useDraft } from '@/state/drafts';
import { useCollection } from '@/state/workingSet';

import { MAX_UNLABELLED_SETS } from './collectSchema';

const NO_QUANTITIES: Record<string, string> = {};
const quantityField = requireInteger(0, MAX_UNLABELLED_SETS);

export interface UnlabelledLine {
  template: TemplateRead;
  text: string;
  quantity: number;
  error?: string;
}

export interface UnlabelledSets {
  /** Newest first. */
  lines: UnlabelledLine[];
  setCount: number;
  setQuantity(templateId: string, text: string): void;
  addSet(templateId: string): void;
  clearSets(): void;
}

/** Sets that are collected by template and quantity, because they have no label to scan. */
export function useUnlabelledSets(): UnlabelledSets {
  const draft = useDraft('collectQuantities', NO_QUANTITIES);
  const templates = useCollection('templates');
  const lines = Object.entries(draft.value).flatMap(([templateId, text]) => {
    const template = templates.get(templateId);
    const { data: quantity = 0, error } = quantityField.safeParse(text);
    return template ? { template, text, quantity, error: error?.issues[0]?.message } : [];
  });

  function setQuantity(templateId: string, text: string): void {
    const quantities = Object.entries({ ...draft.getValue(), [templateId]: text });
    draft.setValue(Object.fromEntries(quantities.filter(([, quantity]) => quantity !== '0')));
  }

  return {
    lines: lines.reverse(),
    setCount: lines.reduce((total, line) => total + line.quantity, 0),
    setQuantity,
    addSet(templateId) {
      const quantity = quantityField.safeParse(draft.getValue()[templateId]).data ?? 0;
      setQuantity(templateId, String(quantity + 1));
    },
    clearSets: () => draft.setValue(NO_QUANTITIES),
  };
}
