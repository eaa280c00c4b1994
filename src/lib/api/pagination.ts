import { AppError } from './errors';

export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Rejects a list of more than `maxItemCount` items, because a truncated one would look complete. */
export async function fetchAllItems<Item>(
  fetchPage: (paging: { limit: number; cursor?: string }) => Promise<Page<Item>>,
  { limit = MAX_PAGE_SIZE, maxItemCount = Infinity } = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  while (items.length < maxItemCount) {
    const page = await fetchPage({ limit, cursor });
    items.push(...page.items);
    if (!page.nextCursor) return items;
    cursor = page.nextCursor;
  }
  throw new AppError('report_too_large', `The list has over ${maxItemCount} items`);
}
