import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Card, CardHeader } from '@/components/layout/Card';
import { Dialog } from '@/components/layout/Dialog';
import { ListRow } from '@/components/layout/ListRow';
import { Stack } from '@/components/layout/Stack';
import { MediaGallery } from '@/components/media/MediaGallery';
import { joinDetails } from '@/domain/formatter';
import type { TracedCountLine } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';

import { CorrectionDialog } from './CorrectionDialog';
import { listCorrectionKinds } from './correctionSchema';
import { buildFacts } from '../loadFacts';
import { FactRows } from '../rows';
import type { TimelineEntry } from '../timelineEntries';

interface EntryDialogProps {
  entry: TimelineEntry;
  onClose(): void;
}

export function EntryDialog({ entry, onClose }: EntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const canCorrect = usePermission('manage_quality') && listCorrectionKinds(entry).length > 0;
  if (isCorrecting) return <CorrectionDialog entry={entry} onClose={onClose} />;

  const time = formatter.formatDateTime(entry.at);
  const receivedTime = formatter.formatDateTime(entry.receivedAt);
  const rateCents = entry.dispatch?.rateCents ?? null;
  const media = entry.signature ? [entry.signature, ...entry.media] : entry.media;
  const facts = buildFacts([
    [t('trace.entry.time'), time],
    [t('trace.entry.receivedAt'), receivedTime === time ? null : receivedTime],
    [t('trace.entry.sentBy'), entry.sentByName],
    [t('terms.department'), entry.use?.deptName],
    [t('trace.entry.rate'), rateCents === null ? null : formatter.formatMoney(rateCents)],
  ]);
  return (
    <Dialog
      title={entry.title}
      onClose={onClose}
      footer={
        canCorrect && (
          <Button
            icon="pencil-outline"
            label={t('trace.correction.open')}
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
    >
      <Stack gap="sm">
        <Text>{joinDetails(entry.operator, entry.details)}</Text>
        <FactRows facts={facts} />
        {entry.notes.map((note, index) => (
          <Text key={index}>{note}</Text>
        ))}
      </Stack>
      <MediaGallery media={media} />
      {entry.lines?.length ? <CountLines lines={entry.lines} /> : null}
    </Dialog>
  );
}

function CountLines({ lines }: { lines: TracedCountLine[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <CardHeader title={t('trace.entry.lines')} />
      {lines.map(({ name, specification, qty, actual }, index) => {
        const tone = actual === qty ? undefined : 'amber';
        return (
          <ListRow
            key={index}
            tone={tone}
            leading={<Icon name={tone ? 'alert' : 'check-circle'} tone={tone ?? 'green'} />}
            title={name}
            subtitle={specification}
            trailing={
              <Text variant="smallStrong" tone={tone}>
                {t('trace.entry.quantity', { actual, expected: qty })}
              </Text>
            }
          />
        );
      })}
    </Card>
  );
}
