import { isMismatchFlag, type Flag } from "@lehja/contract";

/** Keeps the first of the flags that share a kind, a category and a span. */
export function dropDuplicateFlags(flags: Flag[]): Flag[] {
  const flagsByKey = new Map<string, Flag>();
  for (const flag of flags) {
    const key = `${flag.kind} ${flag.category} ${flag.span}`;
    if (!flagsByKey.has(key)) {
      flagsByKey.set(key, flag);
    }
  }
  return [...flagsByKey.values()];
}

/** Returns true if `modelFlag` reports what `checkedFlag` does, about the same words. */
function repeatsFlag(modelFlag: Flag, checkedFlag: Flag): boolean {
  const hasSameSubject = modelFlag.category
    ? modelFlag.category === checkedFlag.category
    : modelFlag.kind === checkedFlag.kind;
  if (!hasSameSubject) {
    return false;
  }
  const modelSpan = modelFlag.span.toLowerCase();
  const checkedSpan = checkedFlag.span.toLowerCase();
  // Without a category, a longer span may report something more than the checked words do.
  const isLongerRepeat = modelFlag.category !== undefined && modelSpan.includes(checkedSpan);
  return checkedSpan.includes(modelSpan) || isLongerRepeat;
}

/**
 * Returns every one of `checkedFlags`, then the `modelFlags` that add something.
 * Only the checks can report a mismatch.
 */
export function mergeFlags(checkedFlags: Flag[], modelFlags: Flag[]): Flag[] {
  const additionalFlags = dropDuplicateFlags(modelFlags).filter(
    (modelFlag) =>
      !isMismatchFlag(modelFlag) &&
      !checkedFlags.some((checkedFlag) => repeatsFlag(modelFlag, checkedFlag)),
  );
  return [...checkedFlags, ...additionalFlags];
}
