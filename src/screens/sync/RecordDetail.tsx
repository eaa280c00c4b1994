import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { DetailRow } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { formatBarcode } from '@/domain/barcodes';
import { useFormatter } from '@/state/formatter';

import { getNextStep, getScannedBarcode, type Refusal, type SyncRecord } from './syncRecords';
import { describeRecord, describeRefusal, KIND_APPEARANCES } from './wording';

function RecordFacts({ record }: { record: SyncRecord }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { review } = record;
  const procedureDate = review?.payload.procedureDate;
  const facts = [
    [t('sync.fact.author'), record.authorName],
    [t('sync.fact.at'), formatter.formatDateTime(record.at)],
    [t('terms.department'), record.deptName],
    [t('sync.fact.signedBy'), review?.payload.counterpartName],
    [t('sync.fact.procedureDate'), procedureDate && formatter.formatDate(procedureDate)],
    [t('sync.fact.theatre'), review?.payload.theatre],
    [t('common.note'), review?.payload.note],
    [t('sync.fact.sentBy'), review?.sentByName !== record.authorName && review?.sentByName],
    [t('sync.fact.receivedAt'), review && formatter.formatDateTime(review.receivedAt)],
    [t('sync.fact.resolvedBy'), review?.resolvedByName],
    [t('sync.fact.resolvedAt'), review?.resolvedAt && formatter.formatDateTime(review.resolvedAt)],
  ] as const;
  return (
    <Stack gap="sm">
      {facts.map(([label, value]) =>
        value ? (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ) : null,
      )}
    </Stack>
  );
}

/** Packing and collecting are the two steps that print a code. */
function PrintedLabelWarning({
  record: { kind, barcode, at },
}: {
  record: SyncRecord;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!barcode || (kind !== 'packed' && kind !== 'collected')) return null;
  return (
    <Banner
      tone="amber"
      icon="label-off-outline"
      title={t(`sync.destroy.${kind}.title`, { barcode: formatBarcode(barcode) })}
      message={t(`sync.destroy.${kind}.message`, { time: formatter.formatDateTime(at) })}
    />
  );
}

function RefusalAdvice({
  record,
  refusal,
}: {
  record: SyncRecord;
  refusal: Refusal;
}): ReactElement {
  const { t } = useTranslation();
  const nextStep = getNextStep(record.kind, refusal);
  return (
    <>
      <Banner
        tone={nextStep === 'waitForDispatch' ? 'amber' : 'red'}
        title={t('sync.notAccepted')}
        message={describeRefusal(refusal, t)}
      />
      <PrintedLabelWarning record={record} />
      <Stack gap="xs">
        <Text variant="bodyStrong">{t('sync.whatToDo')}</Text>
        <Text>{t(`sync.nextStep.${nextStep}`)}</Text>
      </Stack>
    </>
  );
}

export function RecordDetail({ record }: { record: SyncRecord }): ReactElement {
  const { t } = useTranslation();
  const { refusal, review } = record;
  const barcode = getScannedBarcode(record);
  return (
    <>
      <Row>
        <IconTile {...KIND_APPEARANCES[record.kind]} />
        <Stack gap="none" isFlexible>
          <Text variant="heading" role="heading">
            {describeRecord(record, t)}
          </Text>
          {barcode && <Text variant="code">{formatBarcode(barcode)}</Text>}
        </Stack>
      </Row>
      {refusal && !review?.resolution && <RefusalAdvice record={record} refusal={refusal} />}
      {refusal && review?.resolution && (
        <>
          <Banner
            tone="green"
            title={t(`sync.resolution.${review.resolution}`)}
            message={review.resolutionNote ?? undefined}
          />
          <Stack gap="xs">
            <Text variant="bodyStrong">{t('sync.whyRefused')}</Text>
            <Text>{describeRefusal(refusal, t)}</Text>
          </Stack>
        </>
      )}
      <RecordFacts record={record} />
    </>
  );
}
