import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Stack } from '@/components/layout/Stack';
import { BarcodeLine } from '@/components/packs/PackRow';
import type { PackRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';
import { useWaitingPacks } from '@/state/workingSet';
import { spacing } from '@/theme/tokens';

const RECENT_PACK_COUNT = 10;

export function RecentPacks({ onOpen }: { onOpen(pack: PackRead): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const packs = useWaitingPacks('sterilize').slice(-RECENT_PACK_COUNT).reverse();
  return (
    <Stack gap="xs">
      <Text variant="overline">{t('pack.recent')}</Text>
      {packs.length === 0 && <Text variant="small">{t('pack.recentEmpty')}</Text>}
      {packs.map((pack) => (
        <Touchable
          key={pack.id}
          onPress={() => onOpen(pack)}
          style={{ flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm }}
        >
          <Stack gap="none" isFlexible>
            <Text variant="bodyStrong" numberOfLines={1}>
              {pack.name}
            </Text>
            <Text variant="small">
              <BarcodeLine
                barcode={pack.barcode}
                details={formatter.formatRecentTime(pack.statusChangedAt, now)}
              />
            </Text>
          </Stack>
          <Icon name="printer-outline" />
        </Touchable>
      ))}
    </Stack>
  );
}
