import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/controls/Text';
import { Stack } from '@/components/layout/Stack';
import { BarcodeLine } from '@/components/packs/PackRow';
import { SheetProgress } from '@/components/packs/SheetProgress';
import { isNearExpiry, NEAR_EXPIRY_DAYS } from '@/domain/packs';
import { sortByExpiry } from '@/domain/stock';
import type { PackRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useExpiryCheckTime } from '@/state/time';

const MAX_LISTED_PACKS = 30;

export function StockSummary({ stock }: { stock: readonly PackRead[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useExpiryCheckTime();
  const packs = sortByExpiry(stock.filter((pack) => isNearExpiry(pack, now)));
  return (
    <>
      <SheetProgress
        label={t('dispatch.stock.nearExpiryTitle', { days: NEAR_EXPIRY_DAYS })}
        value={packs.length}
        total={stock.length}
        tone="amber"
      />
      <Text variant="small">
        {t(packs.length > 0 ? 'dispatch.stock.sendFirst' : 'dispatch.stock.noneNearExpiry')}
      </Text>
      {packs.slice(0, MAX_LISTED_PACKS).map(({ id, name, barcode, expiresAt }) => (
        <Stack key={id} gap="none">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small">
            <BarcodeLine
              barcode={barcode}
              details={t('dispatch.validUntil', {
                date: formatter.formatShortDate(expiresAt ?? now),
              })}
            />
          </Text>
        </Stack>
      ))}
    </>
  );
}
