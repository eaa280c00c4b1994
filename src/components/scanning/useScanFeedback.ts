import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useDevice } from '@/device/DeviceContext';
import type { ScanOutcome } from '@/device/types';
import { formatBarcode } from '@/domain/barcodes';
import { type ScanRefusal, type ScanResult, type Station, validateScan } from '@/domain/scanChecks';
import type { PackRead } from '@/generated/api';
import { useSession } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import type { Appearance } from '@/theme/icons';

import type { BannerProps } from '../feedback/Banner';

const OUTCOME_APPEARANCES: Record<ScanOutcome, Appearance> = {
  accepted: { tone: 'green', icon: 'check-circle' },
  duplicate: { tone: 'amber', icon: 'content-duplicate' },
  refused: { tone: 'red', icon: 'close-octagon' },
};

export type ScanMessage = Partial<BannerProps>;

/** A store, so that showing the answer to a scan renders the banner and not the whole screen. */
export type FeedbackStore = StoreApi<BannerProps | null>;

export interface ScanFeedback {
  /** Pass it to `ScanField`. */
  feedback: FeedbackStore;
  /** Plays the outcome's sound and vibration, and shows `message` if there is one. */
  showFeedback(outcome: ScanOutcome, message?: ScanMessage): void;
  clearFeedback(): void;
  /** Checks `code` against the packs on this device. It makes no request. */
  checkCode(station: Station, code: string): ScanResult;
  /** Words a refusal: the cause, the pack, and what to do. */
  describeRefusal(refusal: ScanRefusal): ScanMessage;
  describePack(pack: PackRead, hint?: string): string;
}

export function useScanFeedback(): ScanFeedback {
  const { t } = useTranslation();
  const device = useDevice();
  const { engine } = useSession();
  const formatter = useFormatter();
  const [feedback] = useState<FeedbackStore>(() => createStore<BannerProps | null>(() => null));

  function describePack(pack: PackRead, hint = ''): string {
    return t('scan.packWithHint', { name: pack.name, barcode: formatBarcode(pack.barcode), hint });
  }

  function describeRefusal({ problem, pack, barcode }: ScanRefusal): ScanMessage {
    if (!pack) {
      const message = t(`scan.hint.${problem}`, { barcode: formatBarcode(barcode) });
      return { title: t(`scan.refusal.${problem}`), message };
    }
    const status = t(`terms.packStatus.${pack.status}`).toLowerCase();
    const date = pack.expiresAt ? formatter.formatDate(pack.expiresAt) : '';
    const hint =
      problem === 'state' ? t(`scan.nextStep.${pack.status}`) : t(`scan.hint.${problem}`, { date });
    return {
      title: t(`scan.refusal.${problem}`, { status }),
      message: describePack({ ...pack, barcode }, hint),
    };
  }

  return {
    feedback,
    showFeedback(outcome, message) {
      device.playScanFeedback(outcome);
      feedback.setState(message ? { ...OUTCOME_APPEARANCES[outcome], ...message } : null, true);
    },
    clearFeedback: () => feedback.setState(null, true),
    checkCode: (station, code) =>
      validateScan(station, code, engine.packs.getState(), engine.clock.getExpiryCheckTime()),
    describeRefusal,
    describePack,
  };
}
