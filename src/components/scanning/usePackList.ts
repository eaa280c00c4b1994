import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanRefusal, Station } from '@/domain/scanChecks';
import type { PackRead } from '@/generated/api';
import { useDeferredDraft } from '@/state/drafts';
import { usePacks, useWaitingPacks } from '@/state/workingSet';

import { type ScanFeedback, type ScanMessage, useScanFeedback } from './useScanFeedback';

const NO_BARCODES: string[] = [];

interface PackListOptions {
  station: Station;
  /** A rule of this station. A pack for which it returns a message is refused. */
  findRefusal?(pack: PackRead): ScanMessage | null;
  /** The pack is added, and this message is shown in amber. */
  findWarning?(pack: PackRead): ScanMessage | null;
  /** Adds to the message of a refusal, such as an action that resolves it. */
  extendRefusal?(refusal: ScanRefusal): ScanMessage | null;
  onAdd?(pack: PackRead): void;
}

export interface PackList extends ScanFeedback, Pick<PackListOptions, 'findRefusal'> {
  /** The scanned packs, newest first. They are stored as a draft. */
  packs: PackRead[];
  /** The barcodes of `packs`, and of scanned packs that have left the working set since. */
  barcodes: string[];
  /** The packs that the station would accept and that are not in the list yet. */
  waitingPacks: PackRead[];
  scanCode(code: string): void;
  removePacks(packs: readonly Pick<PackRead, 'barcode'>[]): void;
  /** Why a listed pack can no longer be saved, because it or the form has changed since. */
  findProblem(pack: PackRead): ScanMessage | null;
  /** Checks every pack again before a save, and shows the first problem. */
  validatePacks(): boolean;
}

/** The list of scanned packs at a station that saves several at once. */
export function usePackList(options: PackListOptions): PackList {
  const { station, findRefusal, findWarning, extendRefusal, onAdd } = options;
  const { t } = useTranslation();
  const scanner = useScanFeedback();
  const draft = useDeferredDraft(`${station}Barcodes`, NO_BARCODES);
  const { byBarcode } = usePacks();
  const acceptablePacks = useWaitingPacks(station);
  const packs = useMemo(
    () => draft.value.flatMap((barcode) => byBarcode.get(barcode) ?? []),
    [draft.value, byBarcode],
  );
  const waitingPacks = useMemo(() => {
    const listedBarcodes = new Set(draft.value);
    return acceptablePacks.filter((pack) => !listedBarcodes.has(pack.barcode));
  }, [acceptablePacks, draft.value]);

  const { getValue, setValue } = draft;
  const { feedback } = scanner;
  const removePacks = useCallback(
    (removedPacks: readonly Pick<PackRead, 'barcode'>[]) => {
      const removedBarcodes = new Set(removedPacks.map((pack) => pack.barcode));
      setValue(getValue().filter((barcode) => !removedBarcodes.has(barcode)));
      feedback.setState(null, true);
    },
    [getValue, setValue, feedback],
  );

  function scanCode(code: string): void {
    const result = scanner.checkCode(station, code);
    if (result.problem) {
      const message = { ...scanner.describeRefusal(result), ...extendRefusal?.(result) };
      return scanner.showFeedback('refused', message);
    }
    const { pack } = result;
    const refusal = findRefusal?.(pack);
    if (refusal) return scanner.showFeedback('refused', refusal);
    if (draft.getValue().includes(pack.barcode)) {
      const message = scanner.describePack(pack);
      return scanner.showFeedback('duplicate', { title: t('scan.duplicate'), message });
    }
    const warning = findWarning?.(pack);
    draft.setValue([pack.barcode, ...draft.getValue()]);
    onAdd?.(pack);
    scanner.showFeedback(
      'accepted',
      warning
        ? { tone: 'amber', icon: 'alert-outline', ...warning }
        : { title: t('scan.accepted', { name: pack.name }) },
    );
  }

  function findProblem(pack: PackRead): ScanMessage | null {
    const result = scanner.checkCode(station, pack.barcode);
    return result.problem ? scanner.describeRefusal(result) : (findRefusal?.(result.pack) ?? null);
  }

  return {
    ...scanner,
    packs,
    barcodes: draft.value,
    waitingPacks,
    scanCode,
    findProblem,
    findRefusal,
    removePacks,
    validatePacks() {
      const problem = packs.map(findProblem).find(Boolean);
      if (problem) scanner.showFeedback('refused', problem);
      return !problem;
    },
  };
}
