import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssueLoad } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useLoadName } from '@/state/loads';

import { Text } from '../controls/Text';
import { Row, Stack } from '../layout/Stack';
import { LoadStatusChip } from '../loads/LoadChips';

const MAX_LISTED_LOADS = 20;

/** `loads` are oldest first. The newest are listed, and the rest are counted. */
export function RecallLoadList({ loads }: { loads: readonly IssueLoad[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLoadName = useLoadName();
  const unlistedCount = loads.length - MAX_LISTED_LOADS;
  const listedLoads = loads.slice(-MAX_LISTED_LOADS).reverse();
  return (
    <Stack gap="sm">
      <Text variant="overline">{t('recall.scope.loads', { count: loads.length })}</Text>
      {listedLoads.map((load) => (
        <Row key={load.id}>
          <Stack gap="none" isFlexible>
            <Text variant="smallStrong">{getLoadName(load)}</Text>
            <Text variant="small">{formatter.formatDateTime(load.startedAt)}</Text>
          </Stack>
          {load.result === 'running' && <LoadStatusChip load={load} />}
          <Text variant="smallStrong">{t('common.packCount', { count: load.packCount })}</Text>
        </Row>
      ))}
      {unlistedCount > 0 && (
        <Text variant="small">{t('recall.scope.moreLoads', { count: unlistedCount })}</Text>
      )}
    </Stack>
  );
}
