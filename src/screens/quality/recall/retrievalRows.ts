import type { RetrievalGroup, RetrievalPack } from '@/generated/api';

export type RetrievalList = 'toFetch' | 'useNotReported' | 'retrieved';

export type RetrievalRow = { key: string } & (
  | { kind: 'department'; deptId: string | null; retrievedCount: number; totalCount: number }
  | { kind: 'section'; list: Exclude<RetrievalList, 'toFetch'> }
  | { kind: 'pack'; list: RetrievalList; deptId: string | null; pack: RetrievalPack }
);

function buildPackRows(group: RetrievalGroup, list: RetrievalList): RetrievalRow[] {
  const { deptId } = group;
  return group[list].map((pack) => ({
    key: `${deptId}|${pack.id}`,
    kind: 'pack',
    list,
    deptId,
    pack,
  }));
}

/** Puts every pack still to fetch before any pack that has come back. */
export function buildRetrievalRows(groups: readonly RetrievalGroup[]): RetrievalRow[] {
  const departmentRows = groups.flatMap((group): RetrievalRow[] => {
    const { deptId, retrieved, toFetch } = group;
    const counts = {
      retrievedCount: retrieved.length,
      totalCount: retrieved.length + toFetch.length,
    };
    if (counts.totalCount === 0) return [];
    return [
      { key: String(deptId), kind: 'department', deptId, ...counts },
      ...buildPackRows(group, 'toFetch'),
    ];
  });
  const sectionRows = (['useNotReported', 'retrieved'] as const).flatMap((list): RetrievalRow[] => {
    const packRows = groups.flatMap((group) => buildPackRows(group, list));
    return packRows.length > 0 ? [{ key: list, kind: 'section', list }, ...packRows] : [];
  });
  return [...departmentRows, ...sectionRows];
}
