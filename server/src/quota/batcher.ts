import { setImmediate } from "node:timers/promises";

type Batch<Item, Result> = { itemsByKey: Map<string, Item>; result: Promise<Result> };

/**
 * Returns a function that adds an item to the batch of the current event loop iteration, and
 * resolves with the result of `runBatch` for that batch.
 *
 * A batch holds one item for each key, in key order. A repeated key starts another batch.
 */
export function createBatcher<Item, Result>(
  runBatch: (items: Item[]) => Promise<Result>,
): (key: string, item: Item) => Promise<Result> {
  let openBatch: Batch<Item, Result> | undefined;

  async function scheduleBatch(itemsByKey: Map<string, Item>): Promise<Result> {
    await setImmediate();
    openBatch = undefined;
    const entries = [...itemsByKey].sort(([a], [b]) => (a < b ? -1 : 1));
    return runBatch(entries.map(([, item]) => item));
  }

  return (key, item) => {
    if (!openBatch || openBatch.itemsByKey.has(key)) {
      const itemsByKey = new Map<string, Item>();
      openBatch = { itemsByKey, result: scheduleBatch(itemsByKey) };
    }
    openBatch.itemsByKey.set(key, item);
    return openBatch.result;
  };
}
