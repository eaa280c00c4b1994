import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader } from '@/components/layout/Card';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { LoadStatusChip } from '@/components/loads/LoadChips';
import { ScanField } from '@/components/scanning/ScanField';
import { useScanFeedback } from '@/components/scanning/useScanFeedback';
import { findBarcodeProblem, normalizeBarcode } from '@/domain/barcodes';
import { useMachines } from '@/state/loads';
import { useLoadHistory } from '@/state/traces';
import { SECTION_APPEARANCES } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

import { IssueLoadRow } from '../IssueLoadRow';

function SterilizerChoices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sterilizers = useMachines('sterilize');
  return (
    <Stack gap="none" style={{ margin: -spacing.lg }}>
      <CardHeader
        title={t('recall.start.biological')}
        subtitle={t('recall.start.biologicalHint')}
      />
      {sterilizers.map(({ id, name }) => (
        <ListRow
          key={id}
          leading={<IconTile {...SECTION_APPEARANCES.Sterilize} size={40} />}
          title={name}
          hasChevron
          onPress={() => navigation.navigate('Recall', { equipmentId: id })}
        />
      ))}
      {sterilizers.length === 0 && (
        <Text variant="small" style={{ padding: spacing.lg, paddingTop: 0 }}>
          {t('recall.start.noSterilizers')}
        </Text>
      )}
    </Stack>
  );
}

export function StartRecallScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feedback, showFeedback, describeRefusal } = useScanFeedback();
  const loadsQuery = useLoadHistory({});

  function openPackRecall(code: string): void {
    const barcode = normalizeBarcode(code);
    const problem = findBarcodeProblem(barcode);
    if (problem) return showFeedback('refused', describeRefusal({ problem, barcode, pack: null }));
    showFeedback('accepted');
    navigation.navigate('Recall', { barcode });
  }

  return (
    <Screen title={t('recall.start.title')} subtitle={t('recall.start.subtitle')}>
      <ListLayout
        top={
          <ScanField
            placeholder={t('recall.start.scanPrompt')}
            onScan={openPackRecall}
            feedback={feedback}
          />
        }
        leadingForm={<SterilizerChoices />}
        header={
          <CardHeader title={t('recall.start.loads')} subtitle={t('recall.start.loadsHint')} />
        }
        items={loadsQuery.data ?? []}
        getKey={(load) => load.id}
        onEndReached={loadsQuery.loadMore}
        renderItem={(load) => (
          <IssueLoadRow
            load={load}
            trailing={<LoadStatusChip load={load} />}
            onPress={() => navigation.navigate('Recall', { loadId: load.id })}
          />
        )}
        empty={
          loadsQuery.data ? (
            <EmptyState icon="heat-wave" title={t('recall.start.noLoads')} />
          ) : (
            <QueryPlaceholder query={loadsQuery} />
          )
        }
      />
    </Screen>
  );
}
