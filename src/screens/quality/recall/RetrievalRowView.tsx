import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Stack } from '@/components/layout/Stack';
import { PackRow } from '@/components/packs/PackRow';
import { useRecallNames } from '@/components/recall/useRecallNames';
import { joinDetails } from '@/domain/formatter';
import { useFormatter } from '@/state/formatter';
import type { Appearance } from '@/theme/icons';

import { GroupHeader } from './GroupHeader';
import type { RetrievalList, RetrievalRow } from './retrievalRows';

const LIST_APPEARANCES: Record<RetrievalList, Appearance> = {
  toFetch: { icon: 'alert-outline', tone: 'red' },
  useNotReported: { icon: 'account-question-outline', tone: 'amber' },
  retrieved: { icon: 'check-circle', tone: 'green' },
};

export function RetrievalRowView({ row }: { row: RetrievalRow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getLocationName } = useRecallNames();

  if (row.kind === 'department') {
    const { retrievedCount: retrieved, totalCount: total } = row;
    const tone = retrieved === total ? 'green' : 'amber';
    return (
      <GroupHeader title={getLocationName(row.deptId)}>
        <Stack gap="xs" style={styles.progress}>
          <Text variant="smallStrong" tone={tone} align="right">
            {t('recall.progress.groupCount', { retrieved, total })}
          </Text>
          <ProgressBar fraction={retrieved / total} tone={tone} />
        </Stack>
      </GroupHeader>
    );
  }
  if (row.kind === 'section') {
    return row.list === 'retrieved' ? (
      <GroupHeader title={t('recall.progress.retrievedSection')} />
    ) : (
      <GroupHeader
        title={t('recall.progress.notReported')}
        hint={t('recall.progress.notReportedHint')}
      />
    );
  }
  const { pack, list, deptId } = row;
  const { icon, tone } = LIST_APPEARANCES[list];
  return (
    <PackRow
      pack={pack}
      leading={<Icon name={icon} tone={tone} />}
      details={joinDetails(
        list === 'toFetch' ? t('recall.progress.toFetch') : getLocationName(deptId),
        pack.returnedAt && formatter.formatDateTime(pack.returnedAt),
        pack.isDispatchRefused && t('recall.progress.dispatchRefused'),
        pack.hasUseReport && t('recall.progress.useReported'),
      )}
      hasChevron
      onPress={() => navigation.navigate('PackTrace', { barcode: pack.barcode })}
    />
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 120 },
});
