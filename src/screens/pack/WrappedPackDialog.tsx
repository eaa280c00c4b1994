import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { DetailRow } from '@/components/layout/Card';
import { Dialog } from '@/components/layout/Dialog';
import { PackStatusChip } from '@/components/packs/PackRow';
import { formatBarcode } from '@/domain/barcodes';
import type { PackRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useLabelPrinter } from '@/state/labels';

interface WrappedPackDialogProps {
  pack: PackRead;
  onRewash(): void;
  onClose(): void;
}

export function WrappedPackDialog({
  pack,
  onRewash,
  onClose,
}: WrappedPackDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { printLabels } = useLabelPrinter();

  function reprintLabel(): void {
    onClose();
    printLabels([pack.barcode]);
  }

  return (
    <Dialog
      title={pack.name}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="primary"
            icon="printer-outline"
            label={t('pack.reprint')}
            onPress={reprintLabel}
          />
          {pack.status === 'packed' && !pack.currentLoadId && (
            <Button icon="dishwasher" label={t('pack.rewash')} onPress={onRewash} />
          )}
        </>
      }
    >
      <DetailRow label={formatBarcode(pack.barcode)}>
        <PackStatusChip status={pack.status} />
      </DetailRow>
      <DetailRow label={t('pack.material')}>{pack.materialName}</DetailRow>
      <DetailRow label={t('dispatch.note.expires')}>
        {pack.expiresAt && formatter.formatDateTime(pack.expiresAt)}
      </DetailRow>
      <Text variant="small">{t('pack.reprintHint')}</Text>
    </Dialog>
  );
}
