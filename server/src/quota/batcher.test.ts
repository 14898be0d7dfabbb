import { expect, test } from "vitest";

import { createBatcher } from "./batcher";

const addItem = createBatcher((items: number[]) =>
  items.includes(NaN) ? Promise.reject(new Error("items holds NaN")) : Promise.resolve(items),
);

test("runs concurrent items as one batch, in key order", async () => {
  const [batch] = await Promise.all([addItem("b", 1), addItem("c", 2), addItem("a", 3)]);

  expect(batch).toEqual([3, 1, 2]);
});

test("puts the items of one key in separate batches", async () => {
  expect(await Promise.all([addItem("a", 1), addItem("a", 2)])).toEqual([[1], [2]]);
});

test("rejects every item of a failed batch", async () => {
  const results = await Promise.allSettled([addItem("a", 1), addItem("b", NaN)]);

  expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
});

test("starts a new batch after a failed one", async () => {
  await expect(addItem("a", NaN)).rejects.toThrow();

  expect(await addItem("b", 1)).toEqual([1]);
});
