import { fetchAllItems } from './pagination';

async function fetchPage({ cursor }) {
  return cursor ? { items: [3], nextCursor: null } : { items: [1, 2], nextCursor: 'next' };
}

test('the items of all pages are joined in order', async () => {
  expect(await fetchAllItems(fetchPage)).toEqual([1, 2, 3]);
});

test('a list of more than maxItemCount items is rejected', async () => {
  await expect(fetchAllItems(fetchPage, { limit: 2, maxItemCount: 2 })).rejects.toMatchObject({
    code: 'report_too_large',
  });
});
