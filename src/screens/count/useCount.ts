import type { UseMutationResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ScanFeedback, useScanFeedback } from '@/components/scanning/useScanFeedback';
import { type CountSheet, readCountSheet, type TypedQuantities } from '@/domain/countSheet';
import type { CountProblem, PackRead } from '@/generated/api';
import type { Attachment } from '@/lib/sync/entries';
import { useDraft } from '@/state/drafts';
import { useQueueMutation } from '@/state/mutations';
import { useCollection, usePacks } from '@/state/workingSet';

interface CountDraft {
  barcode: string;
  quantities: TypedQuantities;
  problem: CountProblem | null;
  note: string;
}

const EMPTY_DRAFT: CountDraft = { barcode: '', quantities: {}, problem: null, note: '' };

export interface CountStation {
  scanner: ScanFeedback;
  /** The set on the table, if there is one. */
  pack: PackRead | undefined;
  sheet: CountSheet;
  problem: CountProblem | null;
  note: string;
  isNoteMissing: boolean;
  attachments: Attachment[];
  mutation: UseMutationResult<void, Error, PackRead>;
  scanCode(code: string): void;
  setQuantity(itemIndex: number, text: string): void;
  updateDraft(changes: Partial<CountDraft>): void;
  setAttachments(attachments: Attachment[]): void;
  closeSheet(): void;
  confirmCount(): void;
}

export function useCount(): CountStation {
  const { t } = useTranslation();
  const scanner = useScanFeedback();
  const draft = useDraft('count', EMPTY_DRAFT);
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const pack = usePacks().byBarcode.get(draft.value.barcode);
  const revision = useCollection('templateRevisions').get(pack?.templateRevisionId ?? '');
  const sheet = readCountSheet(revision?.items ?? [], draft.value.quantities);
  const problem = draft.value.problem ?? (sheet.differences.length > 0 ? 'missing_item' : null);
  const note = draft.value.note;
  const isNoteMissing = problem !== null && !note.trim();

  function updateDraft(changes: Partial<CountDraft>): void {
    draft.setValue({ ...draft.getValue(), ...changes });
    scanner.clearFeedback();
  }

  const { getValue, setValue } = draft;
  const setQuantity = useCallback(
    (itemIndex: number, text: string) =>
      setValue({ ...getValue(), quantities: { ...getValue().quantities, [itemIndex]: text } }),
    [getValue, setValue],
  );

  function openSheet(barcode: string): void {
    updateDraft({ ...EMPTY_DRAFT, barcode });
    setAttachments([]);
  }

  function scanCode(code: string): void {
    const result = scanner.checkCode('count', code);
    if (result.problem) return scanner.showFeedback('refused', scanner.describeRefusal(result));
    if (result.pack.barcode === draft.getValue().barcode) {
      return scanner.showFeedback('duplicate', { title: t('count.alreadyOpen') });
    }
    if (pack && (problem || attachments.length > 0)) {
      const message = t('count.finishFirstHint', { name: pack.name });
      return scanner.showFeedback('refused', { title: t('count.finishFirst'), message });
    }
    openSheet(result.pack.barcode);
    // A set that is swapped out without a confirmation must not pass for counted.
    const notice = pack && {
      tone: 'amber' as const,
      icon: 'alert-outline' as const,
      title: t('count.notConfirmed', { name: pack.name }),
    };
    scanner.showFeedback('accepted', notice);
  }

  const mutation = useQueueMutation(async ({ barcode, name }: PackRead, recorder) => {
    const findings = problem && { differences: sheet.differences, problem, note: note.trim() };
    await recorder.recordEvents([{ type: 'counted', barcode, ...findings }], attachments);
    if (draft.getValue().barcode === barcode) openSheet('');
    scanner.showFeedback('accepted', {
      title: t('count.saved', { name }),
      message: problem ? t('count.issueOpened') : undefined,
    });
  });

  function confirmCount(): void {
    const result = scanner.checkCode('count', draft.value.barcode);
    if (result.problem) scanner.showFeedback('refused', scanner.describeRefusal(result));
    else if (!isNoteMissing) mutation.mutate(result.pack);
  }

  return {
    scanner,
    pack,
    sheet,
    problem,
    note,
    isNoteMissing,
    attachments,
    mutation,
    scanCode,
    setQuantity,
    updateDraft,
    setAttachments,
    closeSheet: () => openSheet(''),
    confirmCount,
  };
}
