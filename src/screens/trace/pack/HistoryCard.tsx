import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { PackStatusChip } from '@/components/packs/PackRow';
import { formatBarcode } from '@/domain/barcodes';
import { joinDetails } from '@/domain/formatter';
import type { DatedPackSummary, PackTrace } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { EntryDialog } from './EntryDialog';
import { TimelineRow } from './TimelineRow';
import { getPackName } from '../packFacts';
import { buildTimelineEntries } from '../timelineEntries';
import { useTraceLinks } from '../useTraceLinks';

const STAGES = [
  ['collected', 'orange'],
  ['counted', 'orange'],
  ['washed', 'orange'],
  ['packed', 'blue'],
  ['sterile', 'blue'],
  ['dispatched', 'green'],
  ['used', 'green'],
] as const;

export function HistoryCard({ trace }: { trace: PackTrace }): ReactElement {
  const { t } = useTranslation();
  const entries = buildTimelineEntries(trace, useFormatter()).reverse();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const openEntry = entries.find((entry) => entry.key === openKey);
  const { pack, previousCycle, nextCycle } = trace;
  return (
    <Card style={styles.card}>
      <Row isWrapping gap="sm">
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {getPackName(trace)}
          </Text>
          <Text variant="code">{formatBarcode(trace.barcode)}</Text>
        </View>
        <Row gap="sm" isWrapping style={styles.chips}>
          {pack?.isImplant && <Chip tone="amber" label={t('terms.implant')} />}
          {pack?.isIncomplete && <Chip tone="amber" label={t('terms.incomplete')} />}
          {pack && <PackStatusChip status={pack.status} />}
        </Row>
      </Row>
      <StageBar trace={trace} />
      {nextCycle && <CycleLink label={t('trace.pack.laterCycle')} cycle={nextCycle} />}
      <Stack gap="none" role="list">
        {entries.map((entry, index) => (
          <TimelineRow
            key={entry.key}
            entry={entry}
            isLast={index === entries.length - 1}
            onOpen={() => setOpenKey(entry.key)}
          />
        ))}
      </Stack>
      {previousCycle && <CycleLink label={t('trace.pack.earlierCycle')} cycle={previousCycle} />}
      {openEntry && <EntryDialog entry={openEntry} onClose={() => setOpenKey(null)} />}
    </Card>
  );
}

/** A stage is filled if it has an event and the pack has not been sent back before it. */
function StageBar({ trace }: { trace: PackTrace }): ReactElement {
  const { colors, tones } = useTheme();
  const currentIndex = STAGES.findIndex(([status]) => status === trace.pack?.status);
  return (
    <Row gap="xs" aria-hidden>
      {STAGES.map(([type, tone], index) => {
        const isUndone = currentIndex >= 0 && index > currentIndex;
        const isDone = !isUndone && trace.events.some((event) => event.type === type);
        const backgroundColor = isDone ? tones[tone].solid : colors.divider;
        return <View key={type} style={[styles.stage, { backgroundColor }]} />;
      })}
    </Row>
  );
}

function CycleLink({ label, cycle }: { label: string; cycle: DatedPackSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openPack } = useTraceLinks();
  const details = joinDetails(
    formatBarcode(cycle.barcode),
    formatter.formatDate(cycle.createdAt),
    t(`terms.packStatus.${cycle.status}`),
  );
  return (
    <Banner
      tone="indigo"
      icon="history"
      title={label}
      message={details}
      action={{ label: t('common.open'), onPress: () => openPack(cycle.barcode) }}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.lg },
  titles: { flexGrow: 1, flexShrink: 1 },
  chips: { flexShrink: 1 },
  stage: { flex: 1, height: 6, borderRadius: radius.pill },
});
