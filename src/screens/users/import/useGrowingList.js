import { useState } from 'react';

const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 100;

/** A `list` for ListCard that reveals `items` a page at a time, because a file can have 20,000 rows. */
export function useGrowingList(items) {
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  return {
    items: items.slice(0, shownCount),
    hasNextPage: items.length > shownCount,
    loadNextPage: () => setShownCount(shownCount + PAGE_SIZE),
  };
}
