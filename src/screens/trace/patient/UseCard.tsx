import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Row, Stack } from '@/components/layout/Stack';
import { LOAD_KIND_APPEARANCES, LoadStatusChip } from '@/components/loads/LoadChips';
import { PackRow } from '@/components/packs/PackRow';
import { joinDetails } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import type { TracedLoad } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import type { PatientUse } from '@/state/traces';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { VERDICT_ICONS } from '../pack/VerdictCard';
import { describeVerdict, getPackName, listLoadsByRelevance } from '../packFacts';
import { describeProcedure, listOtherPacks, listRelatedUses } from '../patientFacts';
import { useTraceLinks } from '../useTraceLinks';

const RELATION_ICONS = {
  before: 'account-arrow-left-outline',
  after: 'account-arrow-right-outline',
  sameCycle: 'account-alert-outline',
} as const;

interface UseCardProps {
  item: PatientUse;
  /** For a search by dates, whose results concern several patients. */
  showsPatient: boolean;
  selectedLoadId?: string;
  onSelectLoad(load: TracedLoad): void;
}

export function UseCard(props: UseCardProps): ReactElement {
  const { item, showsPatient, selectedLoadId, onSelectLoad } = props;
  const { t } = useTranslation();
  const { tones } = useTheme();
  const formatter = useFormatter();
  const { openPack } = useTraceLinks();
  const { use, trace } = item;
  const tone = trace.verdict.level;
  return (
    <Card isFlush>
      <Stack gap="none" style={styles.rows}>
        <PackRow
          pack={{
            name: getPackName(trace),
            barcode: use.barcode,
            isImplant: trace.pack?.isImplant,
          }}
          details={joinDetails(
            showsPatient && t('trace.entry.patient', { ref: use.patientRef }),
            describeProcedure(use, formatter),
          )}
          hasChevron
          onPress={() => openPack(use.barcode)}
        />
        {tone !== 'green' && (
          <Row align="flex-start" style={[styles.findings, { backgroundColor: tones[tone].fill }]}>
            <Icon name={VERDICT_ICONS[tone]} tone={tone} />
            <Text variant="small" tone={tone} style={styles.findingText}>
              {describeVerdict(trace).lines.join('\n')}
            </Text>
          </Row>
        )}
        {listLoadsByRelevance(trace).map((load) => {
          const otherPacks = listOtherPacks(item, load.id);
          const { icon, tone: iconTone } = LOAD_KIND_APPEARANCES[load.kind];
          const usedCount = otherPacks.filter((pack) => pack.isUsed).length;
          return (
            <ListRow
              key={load.id}
              leading={<Icon name={icon} tone={iconTone} />}
              title={formatLoadName(load)}
              subtitle={joinDetails(
                t('trace.patient.otherPacks', { count: otherPacks.length }),
                usedCount > 0 && t('trace.patient.usedCount', { count: usedCount }),
              )}
              trailing={<LoadStatusChip load={load} />}
              isSelected={load.id === selectedLoadId}
              onPress={() => onSelectLoad(load)}
            />
          );
        })}
        {listRelatedUses(item).map(({ relation, barcode, use: relatedUse }) => (
          <ListRow
            key={relatedUse?.id ?? barcode}
            leading={<Icon name={RELATION_ICONS[relation]} />}
            title={
              relatedUse
                ? t('trace.entry.patient', { ref: relatedUse.patientRef })
                : t('trace.patient.noUse')
            }
            subtitle={joinDetails(
              t(`trace.patient.${relation}`),
              relatedUse && describeProcedure(relatedUse, formatter),
            )}
            hasChevron
            onPress={() => openPack(barcode)}
          />
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Hides the divider above the first row.
  rows: { marginTop: -1 },
  findings: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  findingText: { flex: 1 },
});
