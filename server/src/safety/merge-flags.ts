import { dropDuplicateFlags, isMismatchFlag, type Flag } from "@lehja/contract";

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
