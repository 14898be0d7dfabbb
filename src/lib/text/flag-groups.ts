import { isMismatchFlag, type Flag } from "@lehja/contract";

/** The flags of one category, shown as one badge. */
export type FlagGroup = { flag: Flag; spans: string[] };

/**
 * Groups term flags by category. A term is flagged in both texts, so a group lists the spans of
 * `sourceText`, which the user can read, and falls back to the translation's.
 */
export function groupTermFlags(flags: Flag[], sourceText: string): FlagGroup[] {
  const groups = new Map<string, FlagGroup>();
  for (const flag of flags.filter((candidate) => !isMismatchFlag(candidate))) {
    const key = flag.category ?? `${flag.kind}:${flag.span}`;
    const group = groups.get(key) ?? { flag, spans: [] };
    groups.set(key, { ...group, spans: [...new Set([...group.spans, flag.span])] });
  }
  return [...groups.values()].map(({ flag, spans }) => {
    const sourceSpans = spans.filter((span) => sourceText.includes(span));
    return { flag, spans: sourceSpans.length > 0 ? sourceSpans : spans };
  });
}
