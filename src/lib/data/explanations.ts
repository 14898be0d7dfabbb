import type { Explanation } from "@lehja/contract";

import type { Queries } from "./database";

export async function findExplanation(
  queries: Queries,
  ownerId: string,
  translationId: string,
): Promise<Explanation | null> {
  const [row] = await queries.selectRows<{ content: string }>(
    "SELECT content FROM explanations WHERE ownerId = ? AND translationId = ?",
    [ownerId, translationId],
  );
  return row ? (JSON.parse(row.content) as Explanation) : null;
}

export function saveExplanation(
  queries: Queries,
  ownerId: string,
  translationId: string,
  explanation: Explanation,
): Promise<void> {
  return queries.runStatement(
    "INSERT OR REPLACE INTO explanations (ownerId, translationId, content, createdAt) VALUES (?, ?, ?, ?)",
    [ownerId, translationId, JSON.stringify(explanation), new Date().toISOString()],
  );
}
