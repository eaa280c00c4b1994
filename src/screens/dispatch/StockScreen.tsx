import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { SearchField } from '@/components/controls/TextField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { Screen } from '@/components/layout/Screen';
import { PackRow } from '@/components/packs/PackRow';
import { isNearExpiry } from '@/domain/packs';
import { filterBySearch, sortByName } from '@/domain/search';
import { groupStock, type StockGroup } from '@/domain/stock';
import { useFormatter } from '@/state/formatter';
import { useExpiryCheckTime } from '@/state/time';
import { useDepartmentName, useWaitingPacks } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { StockSummary } from './StockSummary';

function StockRow({ group, onPress }: { group: StockGroup; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const { name, packs, nearExpiryCount } = group;
  const nearExpiryLabel = t('dispatch.stock.nearExpiry', { count: nearExpiryCount });
  return (
    <ListRow
      title={name}
      subtitle={t('dispatch.stock.firstExpiry', {
        date: formatter.formatDate(packs[0]?.expiresAt ?? 0),
      })}
      trailing={
        <>
          {nearExpiryCount > 0 && (
            <Chip
              tone="amber"
              icon="clock-alert-outline"
              label={isWide ? nearExpiryLabel : String(nearExpiryCount)}
            />
          )}
          <Text variant="heading" align="right" style={{ minWidth: 32 }}>
            {packs.length}
          </Text>
        </>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

export function StockScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getDepartmentName = useDepartmentName();
  const isWide = useIsWide();
  const stock = useWaitingPacks('dispatch');
  const now = useExpiryCheckTime();
  const [query, setQuery] = useState('');
  const [openGroup, setOpenGroup] = useState<StockGroup | null>(null);
  const groups = useMemo(
    () =>
      sortByName(groupStock(stock, now), i18n.language).sort(
        (first, second) => second.nearExpiryCount - first.nearExpiryCount,
      ),
    [stock, now, i18n.language],
  );
  return (
    <Screen
      title={t('dispatch.stock.title')}
      subtitle={t('dispatch.inStore', { count: stock.length })}
    >
      <ListLayout
        top={<SearchField value={query} onChange={setQuery} />}
        items={filterBySearch(groups, query, (group) => group.name)}
        getKey={(group) => group.templateId}
        renderItem={(group) => <StockRow group={group} onPress={() => setOpenGroup(group)} />}
        form={isWide && <StockSummary stock={stock} />}
        empty={
          query ? (
            <EmptyState icon="magnify" title={t('common.noMatches')} />
          ) : (
            <EmptyState
              icon="warehouse"
              tone="green"
              title={t('dispatch.stock.empty')}
              message={t('dispatch.stock.emptyHint')}
            />
          )
        }
      />
      {openGroup && (
        <PickerDialog
          title={openGroup.name}
          items={openGroup.packs}
          getKey={(pack) => pack.id}
          getSearchText={(pack) => `${pack.barcode} ${getDepartmentName(pack.ownerDeptId)}`}
          onClose={() => setOpenGroup(null)}
          renderItem={(pack) => (
            <PackRow
              pack={{ ...pack, name: getDepartmentName(pack.ownerDeptId) }}
              trailing={
                <Chip
                  tone={isNearExpiry(pack, now) ? 'amber' : 'neutral'}
                  icon={isNearExpiry(pack, now) ? 'clock-alert-outline' : undefined}
                  label={t('dispatch.validUntil', {
                    date: formatter.formatShortDate(pack.expiresAt ?? 0),
                  })}
                />
              }
              onPress={() => {
                setOpenGroup(null);
                navigation.navigate('PackTrace', { barcode: pack.barcode });
              }}
            />
          )}
        />
      )}
    </Screen>
  );
}
