/** Yields the results in the order of `items`, with at most `maxPendingCount` in progress. */
export async function* mapConcurrently<Item, Result>(
  items: AsyncIterable<Item> | Iterable<Item>,
  maxPendingCount: number,
  mapItem: (item: Item, index: number) => Promise<Result>,
): AsyncGenerator<Result> {
  const pendingResults: Promise<Result>[] = [];
  let index = 0;
  for await (const item of items) {
    const result = mapItem(item, index++);
    // A rejection is thrown when its turn comes; until then it must not count as unhandled.
    result.catch(() => {});
    pendingResults.push(result);
    if (pendingResults.length >= maxPendingCount) yield* pendingResults.splice(0, 1);
  }
  yield* pendingResults;
}
