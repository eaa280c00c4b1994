import { buildRetrievalRows } from './retrievalRows';

function buildGroup(deptId, lists) {
  return { deptId, toFetch: [], retrieved: [], useNotReported: [], ...lists };
}

test('every pack to fetch comes before the packs that have come back', () => {
  const rows = buildRetrievalRows([
    buildGroup('ward', { retrieved: [{ id: 'a' }], useNotReported: [{ id: 'b' }] }),
    buildGroup(null, { toFetch: [{ id: 'c' }] }),
  ]);

  expect(rows.filter(({ kind }) => kind === 'pack').map(({ pack }) => pack.id)).toEqual([
    'c',
    'b',
    'a',
  ]);
});

test('a pack with no use report does not count toward its department’s progress', () => {
  const [header] = buildRetrievalRows([
    buildGroup('ward', {
      toFetch: [{ id: 'a' }],
      retrieved: [{ id: 'b' }],
      useNotReported: [{ id: 'c' }],
    }),
  ]);

  expect(header).toMatchObject({ retrievedCount: 1, totalCount: 2 });
});
