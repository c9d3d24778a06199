export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    batches.push(items.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}

/** Partitions `items` into non-empty runs, ending a run wherever `isBoundary` returns true. */
export function splitWhere<Item>(
  items: readonly Item[],
  isBoundary: (item: Item, nextItem: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1], item)) runs.push([]);
    runs[runs.length - 1].push(item);
  });
  return runs;
}
