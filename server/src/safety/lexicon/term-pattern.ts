import { NUMBER_TOKEN, joinTokens, tokenizeText } from "./tokens";

const INNERMOST_GROUP = /\(([^()]*)\)(\??)/;
const LITERAL_TEXT = /[^* ]+/g;
const OUTER_WILDCARDS = /^ \*|\* $/g;

/** Returns every spelling of `pattern`: `(hen|duck) egg(s)?` has four. */
export function expandGroups(pattern: string): string[] {
  const match = INNERMOST_GROUP.exec(pattern);
  if (!match) {
    return [pattern];
  }
  const [, body = "", optionalMark] = match;
  const alternatives = optionalMark ? ["", ...body.split("|")] : body.split("|");
  const spellings = alternatives.flatMap((alternative) =>
    expandGroups(pattern.replace(INNERMOST_GROUP, alternative)),
  );
  return [...new Set(spellings)];
}

/**
 * Compiles one spelling to the literal parts that `findPatternEnd` looks for in joined tokens:
 * `milk` to `[" milk "]`, `*milch*` to `["milch"]`, `orzech* ziemn*` to `[" orzech", " ziemn"]`.
 */
export function compilePattern(spelling: string, lang: string): string[] {
  const folded = spelling
    .replaceAll("#", NUMBER_TOKEN)
    .replace(LITERAL_TEXT, (literal) => joinTokens(tokenizeText(literal, lang)).trim());
  return ` ${folded} `.replace(OUTER_WILDCARDS, "").split("*");
}

/** Matches `parts` at `start`, skipping the rest of a token between two parts. Returns the end offset. */
export function findPatternEnd(
  parts: string[],
  joinedTokens: string,
  start: number,
): number | undefined {
  let offset = start;
  for (const part of parts) {
    if (offset > start) {
      offset = joinedTokens.indexOf(" ", offset);
    }
    if (offset === -1 || !joinedTokens.startsWith(part, offset)) {
      return undefined;
    }
    offset += part.length;
  }
  return offset;
}
