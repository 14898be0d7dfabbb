import type { Bounds } from "../ocr/line-region";

type Cut<Item> = { gap: number; before: Item[]; after: Item[] };

function findWidestCut<Item extends Bounds>(
  items: Item[],
  startEdge: keyof Bounds,
  endEdge: keyof Bounds,
): Cut<Item> {
  const sorted = items.toSorted((a, b) => a[startEdge] - b[startEdge]);
  let widest = { gap: -Infinity, index: 1 };
  let end = -Infinity;
  sorted.forEach((item, index) => {
    const gap = item[startEdge] - end;
    if (index > 0 && gap > widest.gap) {
      widest = { gap, index };
    }
    end = Math.max(end, item[endEdge]);
  });
  const { gap, index } = widest;
  return { gap, before: sorted.slice(0, index), after: sorted.slice(index) };
}

/** Orders `items` by recursive XY-cut: it splits them at the widest gap between rows or columns. */
export function sortInReadingOrder<Item extends Bounds>(
  items: Item[],
  isRightToLeft: boolean,
): Item[] {
  if (items.length < 2) {
    return items;
  }
  const rowCut = findWidestCut(items, "top", "bottom");
  const { gap, before: left, after: right } = findWidestCut(items, "left", "right");
  const columns = isRightToLeft ? [right, left] : [left, right];
  const parts = gap > Math.max(0, rowCut.gap) ? columns : [rowCut.before, rowCut.after];
  return parts.flatMap((part) => sortInReadingOrder(part, isRightToLeft));
}
