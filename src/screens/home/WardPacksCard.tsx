import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card, CardHeader } from '@/components/layout/Card';
import { PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { isNearExpiry } from '@/domain/packs';
import { sortByExpiry } from '@/domain/stock';
import { useFormatter } from '@/state/formatter';
import { useExpiryCheckTime } from '@/state/time';
import { useDepartmentName, usePacks } from '@/state/workingSet';

const MAX_LISTED_PACKS = 8;

/** The packs on wards that are recalled, expired or about to expire, in that order. */
export function WardPacksCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getDepartmentName = useDepartmentName();
  const { byBarcode } = usePacks();
  const now = useExpiryCheckTime();
  const packs = useMemo(() => {
    const wardPacks = [...byBarcode.values()].filter(
      (pack) => pack.deptId && pack.status !== 'used',
    );
    return [
      ...wardPacks.filter((pack) => pack.status === 'recalled'),
      ...sortByExpiry(
        wardPacks.filter((pack) => pack.status !== 'recalled' && isNearExpiry(pack, now)),
      ),
    ];
  }, [byBarcode, now]);
  return (
    <Card isFlush>
      <CardHeader
        title={t('home.wardPacks')}
        badge={
          packs.length > 0 && (
            <Chip tone="indigo" label={t('common.packCount', { count: packs.length })} />
          )
        }
      />
      {packs.length === 0 && (
        <EmptyState icon="check-circle-outline" tone="green" title={t('home.wardPacksEmpty')} />
      )}
      {packs.slice(0, MAX_LISTED_PACKS).map((pack) => (
        <PackRow
          key={pack.id}
          pack={pack}
          details={getDepartmentName(pack.deptId)}
          trailing={
            pack.status === 'dispatched' ? (
              <Chip
                tone="amber"
                icon="clock-alert-outline"
                label={t('dispatch.validUntil', {
                  date: formatter.formatShortDate(pack.expiresAt ?? now),
                })}
              />
            ) : (
              <PackStatusChip status={pack.status} />
            )
          }
          onPress={() => navigation.navigate('PackTrace', { barcode: pack.barcode })}
        />
      ))}
    </Card>
  );
}
