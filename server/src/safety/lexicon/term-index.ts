import type { Term } from "./lexicon-file";
import { findPatternEnd } from "./term-pattern";

/** A prefix tree of terms, keyed by UTF-16 code unit. */
type TermIndex = { terms?: Term[]; children?: Map<number, TermIndex> };

/** A term's occurrence. The offsets are those of its letters in the joined tokens. */
export type Occurrence = { term: Term; start: number; end: number };

/** Few terms share a prefix this long, so a deeper tree would only use more memory. */
const MAX_DEPTH = 6;

export function createTermIndex(terms: Term[]): TermIndex {
  const root: TermIndex = {};
  for (const term of terms) {
    const [firstPart = ""] = term.parts;
    let node = root;
    for (let depth = 0; depth < Math.min(firstPart.length, MAX_DEPTH); depth++) {
      const key = firstPart.charCodeAt(depth);
      node.children ??= new Map();
      const child = node.children.get(key) ?? {};
      node.children.set(key, child);
      node = child;
    }
    node.terms ??= [];
    node.terms.push(term);
  }
  return root;
}

function matchTerm(term: Term, joinedTokens: string, start: number): Occurrence | undefined {
  const end = findPatternEnd(term.parts, joinedTokens, start);
  if (end === undefined) {
    return undefined;
  }
  return {
    term,
    start: joinedTokens[start] === " " ? start + 1 : start,
    end: joinedTokens[end - 1] === " " ? end - 1 : end,
  };
}

/** Returns every occurrence of every term, in time linear in the text. */
export function searchTermIndex(root: TermIndex, joinedTokens: string): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (let start = 0; start < joinedTokens.length; start++) {
    let node = root.children?.get(joinedTokens.charCodeAt(start));
    for (let offset = start + 1; node; offset++) {
      for (const term of node.terms ?? []) {
        const occurrence = matchTerm(term, joinedTokens, start);
        if (occurrence) {
          occurrences.push(occurrence);
        }
      }
      node = node.children?.get(joinedTokens.charCodeAt(offset));
    }
  }
  return occurrences;
}
