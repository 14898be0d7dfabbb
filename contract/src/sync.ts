import { z } from "zod";

import { timestampSchema, translationSchema } from "./records";

/** The maximum number of changes in one request, and in one response. */
export const SYNC_PAGE_SIZE = 200;

/** What remains of a deleted translation. It holds no text. */
export const tombstoneSchema = z.object({
  id: z.uuid(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

const syncChangeSchema = z.union([translationSchema, tombstoneSchema]);
export type SyncChange = z.infer<typeof syncChangeSchema>;

export function isTombstone(change: SyncChange): change is Tombstone {
  return "deletedAt" in change;
}

/** The highest revision that the client has received. It is 0 before the first sync. */
const cursorSchema = z.int().min(0);

export const syncRequestSchema = z.object({
  cursor: cursorSchema,
  changes: z
    .array(z.unknown())
    .max(SYNC_PAGE_SIZE)
    .describe("Translations and tombstones, as in the response. Each is validated on its own."),
});
export type SyncRequest = { cursor: number; changes: SyncChange[] };

export const syncResponseSchema = z.object({
  cursor: cursorSchema,
  /** The records above the request's cursor, and the server's version of each rejected change. */
  changes: z.array(syncChangeSchema),
  hasMore: z.boolean(),
  /** The ids of the request's changes that failed validation. */
  invalidIds: z.array(z.string()),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
