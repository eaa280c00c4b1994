import { useTranslation } from 'react-i18next';

import { type PackList, usePackList } from '@/components/scanning/usePackList';
import type { ScanMessage } from '@/components/scanning/useScanFeedback';
import { formatBarcode } from '@/domain/barcodes';
import type { ScanRefusal, ScanResult } from '@/domain/scanChecks';
import { useSession } from '@/security/useSession';
import { useDraft } from '@/state/drafts';
import { useFormatter } from '@/state/formatter';
import { usePacks } from '@/state/workingSet';

import { findStopReason, type StopReason } from './stopReasons';

/** A pack that stopped the nurse, who then confirmed that it is to be reported. */
export interface ConfirmedPack {
  barcode: string;
  name: string;
  reason: StopReason;
}

export interface UsedPacks {
  /** The packs that passed the scan. */
  list: PackList;
  confirmedPacks: ConfirmedPack[];
  barcodes: string[];
  scanCode(code: string): void;
  removeConfirmedPack(barcode: string): void;
  /** Stops on the first pack that has become unsafe since it was scanned. */
  validatePacks(): boolean;
  /** Removes `barcodes`, but not a pack that was scanned while they were being saved. */
  removeSavedPacks(): void;
}

const NO_PACKS: ConfirmedPack[] = [];

export function useUsedPacks(onPatientCode: (code: string) => void): UsedPacks {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useSession().engine;
  const confirmed = useDraft('confirmedUses', NO_PACKS);
  const list = usePackList({ station: 'use' });
  const { byPreviousBarcode } = usePacks();
  // A set that is collected between its scan and the save was used all the same.
  const returnedPacks = list.barcodes.flatMap((barcode): ConfirmedPack[] => {
    const successor = byPreviousBarcode.get(barcode);
    return successor ? [{ barcode, name: successor.name, reason: 'returned' }] : [];
  });
  const findReason = (result: ScanResult) => findStopReason(result, clock.getExpiryCheckTime());

  function confirmPack({ barcode, pack }: ScanResult, reason: StopReason): void {
    list.removePacks([{ barcode }]);
    const name = pack?.name ?? t('trace.pack.unknownName');
    confirmed.setValue([{ barcode, name, reason }, ...listOtherPacks(barcode)]);
    if (reason === 'undispatched') return list.clearFeedback();
    list.showFeedback('accepted', {
      tone: 'amber',
      icon: 'alert-outline',
      title: t('reportUse.added'),
    });
  }

  function listOtherPacks(barcode: string): ConfirmedPack[] {
    return confirmed.getValue().filter((pack) => pack.barcode !== barcode);
  }

  function findConfirmedPack(barcode: string): ConfirmedPack | undefined {
    return [...confirmed.getValue(), ...returnedPacks].find((pack) => pack.barcode === barcode);
  }

  function describeStop(result: ScanResult, reason: StopReason): ScanMessage {
    const { barcode, pack } = result;
    const isSafe = reason === 'undispatched';
    const date = pack?.expiresAt && formatter.formatDate(pack.expiresAt);
    return {
      ...(isSafe && { tone: 'amber', icon: 'alert-outline' }),
      title: t(`reportUse.stop.${reason}`),
      message: t('scan.packWithHint', {
        name: pack?.name ?? t('trace.pack.unknownName'),
        barcode: formatBarcode(barcode),
        hint: t(`reportUse.hint.${reason}`, { date }),
      }),
      action: {
        label: t(isSafe ? 'reportUse.addAnyway' : 'reportUse.alreadyUsed'),
        onPress: () => confirmPack(result, reason),
      },
    };
  }

  function offerAsPatient(refusal: ScanRefusal, code: string): void {
    const action = { label: t('reportUse.useAsPatient'), onPress: () => onPatientCode(code) };
    list.showFeedback('refused', { ...list.describeRefusal(refusal), action });
  }

  /** Returns whether `code` stopped the nurse. A confirmed pack stops again for a new reason. */
  function stopOnCode(code: string): boolean {
    const result = list.checkCode('use', code);
    const reason = findReason(result);
    const entry = findConfirmedPack(result.barcode);
    if (!reason || entry?.reason === reason) return false;
    list.showFeedback('refused', describeStop(result, reason));
    return true;
  }

  function scanCode(code: string): void {
    if (stopOnCode(code)) return;
    const result = list.checkCode('use', code);
    if (result.problem === 'foreign_code') return offerAsPatient(result, code);
    if (findConfirmedPack(result.barcode)) {
      return list.showFeedback('duplicate', { title: t('scan.duplicate') });
    }
    list.scanCode(code);
  }

  const confirmedPacks = [...confirmed.value, ...returnedPacks];
  const barcodes = [...confirmedPacks, ...list.packs].map(({ barcode }) => barcode);
  return {
    list,
    confirmedPacks,
    barcodes: [...new Set(barcodes)],
    scanCode,
    removeConfirmedPack(barcode) {
      confirmed.setValue(listOtherPacks(barcode));
      list.removePacks([{ barcode }]);
    },
    validatePacks: () => !barcodes.some(stopOnCode),
    removeSavedPacks() {
      confirmed.setValue(confirmed.getValue().filter(({ barcode }) => !barcodes.includes(barcode)));
      list.removePacks([...returnedPacks, ...list.packs]);
    },
  };
}
