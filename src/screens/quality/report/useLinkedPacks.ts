import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedbackStore, useScanFeedback } from '@/components/scanning/useScanFeedback';
import { findBarcodeProblem, normalizeBarcode } from '@/domain/barcodes';
import type { PackRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { toAppError } from '@/lib/api/errors';
import { useApi } from '@/state/mutations';
import { usePacks } from '@/state/workingSet';

export type LinkedPack = Pick<PackRead, 'id' | 'barcode' | 'name'>;

export interface LinkedPacks {
  packs: LinkedPack[];
  feedback: FeedbackStore;
  addCode(code: string): Promise<void>;
  removePack(packId: string): void;
}

/** The packs of a report. Any pack can be linked, whatever its status. */
export function useLinkedPacks(initialPacks: LinkedPack[]): LinkedPacks {
  const { t } = useTranslation();
  const api = useApi();
  const { byBarcode } = usePacks();
  const { feedback, showFeedback, describeRefusal } = useScanFeedback();
  const [packs, setPacks] = useState(initialPacks);
  // Two scans can arrive before a render.
  const latestPacks = useRef(packs);

  function updatePacks(nextPacks: LinkedPack[]): void {
    latestPacks.current = nextPacks;
    setPacks(nextPacks);
  }

  /** A pack that has left the working set is known only to the server. */
  async function findPack(barcode: string): Promise<LinkedPack | null> {
    const request = { path: { barcode }, query: { masked: true } };
    return byBarcode.get(barcode) ?? (await api.get('/trace/pack/{barcode}', request)).pack;
  }

  function addPack(pack: LinkedPack): void {
    if (latestPacks.current.some(({ id }) => id === pack.id)) {
      return showFeedback('duplicate', { title: t('scan.duplicate') });
    }
    if (latestPacks.current.length >= LIMITS.maxReportedLinks) {
      const title = t('quality.report.tooManyPacks', { max: LIMITS.maxReportedLinks });
      return showFeedback('refused', { title });
    }
    updatePacks([pack, ...latestPacks.current]);
    showFeedback('accepted');
  }

  async function addCode(code: string): Promise<void> {
    const barcode = normalizeBarcode(code);
    const problem = findBarcodeProblem(barcode);
    if (problem) return showFeedback('refused', describeRefusal({ problem, barcode, pack: null }));
    try {
      const pack = await findPack(barcode);
      if (pack) addPack(pack);
      else showFeedback('refused', { title: t('quality.report.unknownCode') });
    } catch (error) {
      const cause = toAppError(error).isTemporary ? 'lookupOffline' : 'unknownCode';
      showFeedback('refused', { title: t(`quality.report.${cause}`) });
    }
  }

  return {
    packs,
    feedback,
    addCode,
    removePack: (packId) => updatePacks(packs.filter(({ id }) => id !== packId)),
  };
}
