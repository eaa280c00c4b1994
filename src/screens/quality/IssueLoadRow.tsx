import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/controls/Icon';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { LOAD_KIND_APPEARANCES } from '@/components/loads/LoadChips';
import { joinDetails } from '@/domain/formatter';
import type { IssueLoad } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useLoadName } from '@/state/loads';
import { useCurrentTime } from '@/state/time';

/** It opens the load's detail, unless `onPress` is given. */
export function IssueLoadRow({
  load,
  ...row
}: { load: IssueLoad } & Partial<ListRowProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const getLoadName = useLoadName();
  const { icon, tone } = LOAD_KIND_APPEARANCES[load.kind];
  return (
    <ListRow
      leading={<Icon name={icon} tone={tone} />}
      title={getLoadName(load)}
      subtitle={joinDetails(
        formatter.formatRecentTime(load.startedAt, now),
        t('common.packCount', { count: load.packCount }),
      )}
      onPress={() => navigation.navigate('LoadDetail', { loadId: load.id })}
      {...row}
    />
  );
}
