import type { Explanation } from "@lehja/contract";

import type { Queries } from "./database";

/** An explanation is written in `homeLang`, so a translation has one for each home language. */
type ExplanationKey = { ownerId: string; translationId: string; homeLang: string };

export async function findExplanation(
  queries: Queries,
  { ownerId, translationId, homeLang }: ExplanationKey,
): Promise<Explanation | null> {
  const [row] = await queries.selectRows<{ content: string }>(
    "SELECT content FROM explanations WHERE ownerId = ? AND translationId = ? AND homeLang = ?",
    [ownerId, translationId, homeLang],
  );
  return row ? (JSON.parse(row.content) as Explanation) : null;
}

export function saveExplanation(
  queries: Queries,
  { ownerId, translationId, homeLang }: ExplanationKey,
  explanation: Explanation,
): Promise<void> {
  return queries.runStatement(
    `INSERT OR REPLACE INTO explanations (ownerId, translationId, homeLang, content, createdAt)
     VALUES (?, ?, ?, ?, ?)`,
    [ownerId, translationId, homeLang, JSON.stringify(explanation), new Date().toISOString()],
  );
}
