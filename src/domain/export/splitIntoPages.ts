interface Page<Item> {
  items: Item[];
  /** Such as "2 of 5". Null when there is only one page. */
  label: string | null;
}

/** Splits `items` over the fewest pages, whose sizes differ by at most 1. No items give one empty page. */
export function splitIntoPages<Item>(items: readonly Item[], maxPageSize: number): Page<Item>[] {
  const pageCount = Math.max(1, Math.ceil(items.length / maxPageSize));
  const getStartIndex = (pageIndex: number): number => Math.ceil((pageIndex * items.length) / pageCount);
  return Array.from({length: pageCount}, (_, pageIndex) => ({
    items: items.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
    label: pageCount === 1 ? null : `${pageIndex + 1} of ${pageCount}`,
  }));
}
