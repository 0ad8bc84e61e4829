/**
 * Returns the index of the last item whose key is at most `limit`, or −1. `items` must be sorted
 * by `getKey`.
 */
export function findLastIndexAtOrBefore<Item>(
  items: readonly Item[],
  limit: number,
  getKey: (item: Item) => number
): number {
  let lowIndex = 0
  let highIndex = items.length
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1
    if (getKey(items[middleIndex] as Item) <= limit) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex - 1
}
