/**
 * A stable ascending sort. Each item's key and index are packed into one number, because a typed
 * array sorts in the engine, without a JavaScript call per comparison. The absolute value of a key
 * times `items.length` must be a safe integer.
 */
export function sortByInteger<Item>(
  items: readonly Item[],
  selectKey: (item: Item) => number,
): Item[] {
  const itemCount = items.length;
  const packedKeys = new Float64Array(itemCount);
  for (let index = 0; index < itemCount; index += 1) {
    packedKeys[index] = selectKey(items[index] as Item) * itemCount + index;
  }
  packedKeys.sort();
  return items.map((_, position) => {
    const packedKey = packedKeys[position] as number;
    return items[packedKey - Math.floor(packedKey / itemCount) * itemCount] as Item;
  });
}
