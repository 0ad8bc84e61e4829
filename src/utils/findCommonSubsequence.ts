/** The position of one item in each of two lists. */
export interface IndexPair {
  firstIndex: number
  secondIndex: number
}

/** Returns the longest common subsequence. The cost grows with the product of the lengths. */
export function findCommonSubsequence(first: string[], second: string[]): IndexPair[] {
  if (first.length === second.length && first.every((item, index) => item === second[index])) {
    return first.map((_, index) => ({ firstIndex: index, secondIndex: index }))
  }
  const columnCount = second.length + 1
  const lengths = new Uint16Array((first.length + 1) * columnCount)
  const getLength = (row: number, column: number): number =>
    lengths[row * columnCount + column] ?? 0
  for (let row = first.length - 1; row >= 0; row--) {
    for (let column = second.length - 1; column >= 0; column--) {
      lengths[row * columnCount + column] =
        first[row] === second[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1))
    }
  }

  const pairs: IndexPair[] = []
  let firstIndex = 0
  let secondIndex = 0
  while (firstIndex < first.length && secondIndex < second.length) {
    if (first[firstIndex] === second[secondIndex]) {
      pairs.push({ firstIndex: firstIndex++, secondIndex: secondIndex++ })
    } else if (getLength(firstIndex + 1, secondIndex) >= getLength(firstIndex, secondIndex + 1)) {
      firstIndex++
    } else {
      secondIndex++
    }
  }
  return pairs
}
