function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Keeps the items whose text holds every word of `query`, ignoring case and width. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}

/** Numbers in names sort by value, so "Ward 2" comes before "Ward 10". */
export function sortByName<Item extends { name: string }>(
  items: Iterable<Item>,
  language: string,
): Item[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}
