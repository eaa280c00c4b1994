import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PackIndex } from '@/domain/packs';
import { listWaitingPacks, type Station } from '@/domain/scanChecks';
import { sortByName } from '@/domain/search';
import type { PackRead } from '@/generated/api';
import {
  type Collection,
  type CollectionName,
  type RecordOf,
  selectCollection,
} from '@/lib/sync/workingSet';
import { useSession } from '@/security/useSession';

import { useExpiryCheckTime } from './time';

type CatalogName = 'departments' | 'materials' | 'templates' | 'programs' | 'equipment';

/** A collection by id, as /sync delivered it. For packs, use `usePacks`. */
export function useCollection<Name extends CollectionName>(name: Name): Collection<Name> {
  const { store } = useSession().engine.workingSet;
  return useStore(store, (state) => selectCollection(state, name));
}

/** The records of a collection that are not deactivated, sorted by name. */
export function useActiveRecords<Name extends CatalogName>(name: Name): RecordOf<Name>[] {
  const collection = useCollection(name);
  const { language } = useTranslation().i18n;
  return useMemo(
    () =>
      sortByName(
        [...collection.values()].filter((record) => record.active),
        language,
      ),
    [collection, language],
  );
}

export function usePacks(): PackIndex {
  return useStore(useSession().engine.packs);
}

/** The packs that `station` would accept, longest waiting first. */
export function useWaitingPacks(station: Station): PackRead[] {
  const packs = usePacks();
  const now = useExpiryCheckTime();
  return useMemo(
    () =>
      listWaitingPacks(station, packs, now).sort((first, second) =>
        first.statusChangedAt < second.statusChangedAt ? -1 : 1,
      ),
    [station, packs, now],
  );
}

/** Returns a function that names a pack's owner or location. Null is the center's own stock. */
export function useDepartmentName(): (departmentId: string | null | undefined) => string {
  const departments = useCollection('departments');
  const { t } = useTranslation();
  return (departmentId) => departments.get(departmentId ?? '')?.name ?? t('terms.centerStock');
}

/** Returns a function that names a member of staff. */
export function useStaffName(): (userId: string | null) => string {
  const staff = useCollection('staff');
  return (userId) => staff.get(userId ?? '')?.displayName ?? '';
}
