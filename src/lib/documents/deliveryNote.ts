import { formatBarcode } from '@/domain/barcodes';
import type { Formatter } from '@/domain/formatter';
import type { PackRead } from '@/generated/api';
import { i18n } from '@/locales/i18n';

import type { Report } from './report/types';

export interface Delivery {
  departmentName: string;
  senderName: string;
  receiverName: string;
  signatureDataUri: string;
  time: number;
  packs: readonly PackRead[];
}

export function buildDeliveryNote(delivery: Delivery, formatter: Formatter): Report {
  const { t } = i18n;
  const { departmentName, senderName, receiverName, packs } = delivery;
  return {
    title: t('dispatch.note.title'),
    subtitle: departmentName,
    blocks: [
      {
        kind: 'facts',
        facts: [
          { label: t('dispatch.note.time'), value: formatter.formatDateTime(delivery.time) },
          { label: t('dispatch.note.packs'), value: String(packs.length) },
          { label: t('dispatch.note.sender'), value: senderName },
          { label: t('dispatch.receiver'), value: receiverName },
        ],
      },
      {
        kind: 'table',
        columns: [
          { title: t('dispatch.note.set'), weight: 2 },
          { title: t('dispatch.note.barcode'), weight: 1 },
          { title: t('dispatch.note.expires'), weight: 1 },
        ],
        rows: packs.map((pack) => [
          { text: pack.name, details: pack.isIncomplete ? [t('terms.incomplete')] : [] },
          formatBarcode(pack.barcode),
          pack.expiresAt ? formatter.formatDateTime(pack.expiresAt) : '',
        ]),
      },
      {
        kind: 'images',
        size: 'signature',
        images: [{ dataUri: delivery.signatureDataUri, caption: receiverName }],
      },
    ],
  };
}
