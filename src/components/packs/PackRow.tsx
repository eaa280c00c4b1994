import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBarcode } from '@/domain/barcodes';
import type { PackStatus } from '@/generated/api';
import { PACK_STATUS_APPEARANCES } from '@/theme/icons';

import { Chip } from '../controls/Chip';
import { Text } from '../controls/Text';
import { ListRow, type ListRowProps } from '../layout/ListRow';

export function PackStatusChip({ status }: { status: PackStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`terms.packStatus.${status}`)} {...PACK_STATUS_APPEARANCES[status]} />;
}

/** A barcode in groups of four, followed by `details`. It goes inside a `Text`. */
export function BarcodeLine({
  barcode,
  details,
}: {
  barcode: string;
  details?: string;
}): ReactElement {
  return (
    <>
      <Text variant="code">{formatBarcode(barcode)}</Text>
      {details ? ` · ${details}` : null}
    </>
  );
}

interface PackRowProps extends Omit<ListRowProps, 'title' | 'subtitle'> {
  pack: { name: string; barcode: string; isImplant?: boolean };
  details?: string;
  trailing?: ReactNode;
}

export function PackRow({ pack, details, trailing, ...row }: PackRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={pack.name}
      subtitle={<BarcodeLine barcode={pack.barcode} details={details} />}
      trailing={trailing || (pack.isImplant && <Chip tone="amber" label={t('terms.implant')} />)}
      {...row}
    />
  );
}
