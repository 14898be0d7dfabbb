import { MODES, type InputType, type Mode, type Translation } from "@lehja/contract";

import type { SqlValue } from "@/src/lib/services/sqlite";
import { toSearchText } from "@/src/lib/text/search-text";

import type { Queries } from "./database";
import { fromRow, type TranslationRow } from "./translation-rows";

export const LIST_PAGE_SIZE = 50;
const MAX_SUGGESTION_COUNT = 3;
/** One character, or two Latin letters, would match most of the history. */
const TOO_SHORT_TO_SUGGEST = /^(.?|[a-z]{2})$/;

/** The rows that the user sees: the owner's, without those whose deletion can still be undone. */
export type RecordScope = { ownerId: string; hiddenIds: string[] };

export type ListName = "history" | "phrasebook";

export type ListFilter = { listName: ListName; query: string; mode?: Mode; inputType?: InputType };

/** `after` is the last translation of the previous page. */
type PageRange = { after?: Translation; limit: number };

type Condition = [sql: string, ...parameters: SqlValue[]];

function getScopeCondition({ ownerId, hiddenIds }: RecordScope): Condition {
  return [`ownerId = ? AND id NOT IN (${hiddenIds.map(() => "?").join()})`, ownerId, ...hiddenIds];
}

function getFilterConditions({ listName, query, mode, inputType }: ListFilter): Condition[] {
  // Unlike a full-text index, instr finds any substring, also in scripts without spaces.
  const conditions: Condition[] = [["instr(searchText, ?)", toSearchText(query)]];
  if (listName === "phrasebook") {
    conditions.push(["starred = 1"]);
  }
  if (mode) {
    conditions.push(["mode = ?", mode]);
  }
  if (inputType) {
    conditions.push(["inputType = ?", inputType]);
  }
  return conditions;
}

async function selectNewestTranslations(
  queries: Queries,
  conditions: Condition[],
  { after, limit }: PageRange,
): Promise<Translation[]> {
  const pageConditions: Condition[] = after
    ? [...conditions, ["(createdAt, id) < (?, ?)", after.createdAt, after.id]]
    : conditions;
  const rows = await queries.selectRows<TranslationRow>(
    `SELECT * FROM translations WHERE ${pageConditions.map(([sql]) => sql).join(" AND ")}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...pageConditions.flatMap(([, ...parameters]) => parameters), limit],
  );
  return rows.map(fromRow);
}

/** Returns one page of a list, newest first. The phrasebook is ordered by `MODES` before that. */
export async function listTranslations(
  queries: Queries,
  scope: RecordScope,
  filter: ListFilter,
  { after, limit }: PageRange,
): Promise<Translation[]> {
  const conditions = [...getFilterConditions(filter), getScopeCondition(scope)];
  if (filter.listName === "history") {
    return selectNewestTranslations(queries, conditions, { after, limit });
  }

  const translations: Translation[] = [];
  for (const mode of MODES.slice(after ? MODES.indexOf(after.mode) : 0)) {
    const group = await selectNewestTranslations(queries, [...conditions, ["mode = ?", mode]], {
      after: mode === after?.mode ? after : undefined,
      limit: limit - translations.length,
    });
    translations.push(...group);
    if (translations.length === limit) {
      break;
    }
  }
  return translations;
}

function getNoDuplicateCondition({ sourceText, targetLang, mode }: Translation): Condition {
  return [
    "(lower(sourceText), targetLang, mode) != (lower(?), ?, ?)",
    sourceText,
    targetLang,
    mode,
  ];
}

/**
 * Returns the newest translations that contain `draftText`. None has the same source text, target
 * language and mode as another, or as `shownTranslation`.
 */
export async function listSuggestions(
  queries: Queries,
  scope: RecordScope,
  draftText: string,
  shownTranslation?: Translation,
): Promise<Translation[]> {
  if (TOO_SHORT_TO_SUGGEST.test(toSearchText(draftText))) {
    return [];
  }
  const conditions = [
    ...getFilterConditions({ listName: "history", query: draftText }),
    getScopeCondition(scope),
    ...(shownTranslation ? [getNoDuplicateCondition(shownTranslation)] : []),
  ];

  // Each query resumes after the previous match, so together they scan the history at most once.
  const suggestions: Translation[] = [];
  while (suggestions.length < MAX_SUGGESTION_COUNT) {
    const [match] = await selectNewestTranslations(
      queries,
      [...conditions, ...suggestions.map(getNoDuplicateCondition)],
      { after: suggestions.at(-1), limit: 1 },
    );
    if (!match) {
      break;
    }
    suggestions.push(match);
  }
  return suggestions;
}

export async function countTranslations(
  queries: Queries,
  scope: RecordScope,
): Promise<{ totalCount: number; starredCount: number }> {
  const [condition, ...parameters] = getScopeCondition(scope);
  const [counts] = await queries.selectRows<{ totalCount: number; starredCount: number }>(
    `SELECT (SELECT count(*) FROM translations WHERE ${condition}) AS totalCount,
            (SELECT count(*) FROM translations WHERE ${condition} AND starred = 1) AS starredCount`,
    [...parameters, ...parameters],
  );
  return counts ?? { totalCount: 0, starredCount: 0 };
}
