import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { ListRow } from '@/components/layout/ListRow';
import { BarcodeLine } from '@/components/packs/PackRow';
import { joinDetails } from '@/domain/formatter';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';
import { useIsWide } from '@/theme/useTheme';

import { getScannedBarcode, type SyncRecord } from './syncRecords';
import { describeRecord, describeRefusal, KIND_APPEARANCES } from './wording';

interface RecordRowProps {
  record: SyncRecord;
  isSelected: boolean;
  onPress?(): void;
}

function OutcomeLine({ record: { refusal, review } }: { record: SyncRecord }): ReactElement | null {
  const { t } = useTranslation();
  if (!refusal) return null;
  const resolution = review?.resolution;
  return (
    <Text variant="smallStrong" tone={resolution ? undefined : 'red'}>
      {'\n'}
      {resolution ? t(`sync.resolution.${resolution}`) : describeRefusal(refusal, t)}
    </Text>
  );
}

export function RecordRow({ record, isSelected, onPress }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const time = useFormatter().formatRecentTime(record.at, useCurrentTime());
  const barcode = getScannedBarcode(record);
  const authorship = joinDetails(record.authorName, time);
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCES[record.kind]} size={40} />}
      title={describeRecord(record, t)}
      subtitle={
        <>
          {barcode && <BarcodeLine barcode={barcode} details={record.deptName ?? undefined} />}
          {barcode && (isWide ? ' · ' : '\n')}
          {authorship}
          <OutcomeLine record={record} />
        </>
      }
      trailing={
        isWide &&
        !record.refusal && <Chip tone="amber" icon="clock-outline" label={t('sync.waiting')} />
      }
      hasChevron={!isWide && onPress !== undefined}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
