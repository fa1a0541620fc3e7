import type { DayRange, EpochDay } from './dates/epochDay';

/**
 * Binary search. Returns the first index at which `isAtOrPastTarget` holds, or `items.length`.
 * The predicate must be false for a prefix of `items` and true for the rest.
 */
export function findLowerBound<Item>(
  items: readonly Item[],
  isAtOrPastTarget: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isAtOrPastTarget(items[middleIndex] as Item)) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** Returns the items within `range`. `items` must be in ascending order of `getDay`. */
export function sliceByDayRange<Item>(
  items: readonly Item[],
  range: DayRange,
  getDay: (item: Item) => EpochDay,
): Item[] {
  return items.slice(
    findLowerBound(items, (item) => getDay(item) >= range.startDay),
    findLowerBound(items, (item) => getDay(item) > range.endDay),
  );
}

/** Merges `addedItems`, in any order, into `sortedItems` without sorting those again. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  addedItems: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): Item[] {
  const mergedItems: Item[] = [];
  let nextIndex = 0;
  for (const addedItem of [...addedItems].sort(compareItems)) {
    const insertionIndex = findLowerBound(sortedItems, (item) => compareItems(item, addedItem) > 0);
    for (; nextIndex < insertionIndex; nextIndex++) {
      mergedItems.push(sortedItems[nextIndex] as Item);
    }
    mergedItems.push(addedItem);
  }
  return mergedItems.concat(sortedItems.slice(nextIndex));
}

/** Orders by UTF-16 code unit, which is chronological for LocalDate and LocalTime values. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
