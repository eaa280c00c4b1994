import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/layout/HeaderAction';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { isExpired } from '@/domain/packs';
import type { PackRead } from '@/generated/api';
import { useExpiryCheckTime } from '@/state/time';
import { usePacks } from '@/state/workingSet';

/** Picks a wrapped pack that cannot be sterilized as it is. Expired ones come first. */
export function RewashAction({ onSelect }: { onSelect(pack: PackRead): void }): ReactElement {
  const { t } = useTranslation();
  const { byBarcode } = usePacks();
  const now = useExpiryCheckTime();
  const [isPicking, setIsPicking] = useState(false);

  function listWrappedPacks(): PackRead[] {
    return [...byBarcode.values()]
      .filter((pack) => pack.status === 'packed' && !pack.currentLoadId)
      .sort((first, second) => Number(isExpired(second, now)) - Number(isExpired(first, now)));
  }

  function selectPack(pack: PackRead): void {
    setIsPicking(false);
    onSelect(pack);
  }

  return (
    <>
      <HeaderAction
        icon="arrow-u-left-top"
        label={t('loads.rewash.action')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerDialog
          title={t('loads.rewash.pick')}
          emptyTitle={t('loads.rewash.none')}
          items={listWrappedPacks()}
          getKey={(pack) => pack.id}
          getSearchText={(pack) => `${pack.name} ${pack.barcode}`}
          onClose={() => setIsPicking(false)}
          renderItem={(pack) => (
            <PackRow
              pack={pack}
              trailing={isExpired(pack, now) && <PackStatusChip status="expired" />}
              onPress={() => selectPack(pack)}
            />
          )}
        />
      )}
    </>
  );
}
