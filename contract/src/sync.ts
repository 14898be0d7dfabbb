import { z } from "zod";

import { timestampSchema, translationSchema } from "./records";

/** The maximum number of changes in one request, and in one response. */
export const SYNC_PAGE_SIZE = 200;

/** The record that replaces a deleted translation. It holds no text. */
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

/** Identifies the user's latest push at the time of a response. It is null before the first push. */
const checkpointIdSchema = z.uuid().nullable();

export const syncRequestSchema = z.object({
  cursor: cursorSchema,
  checkpointId: checkpointIdSchema.optional().describe("From the previous response."),
  changes: z
    .array(z.unknown())
    .max(SYNC_PAGE_SIZE)
    .describe("Translations and tombstones, as in the response. Each is validated on its own."),
});
export type SyncRequest = { cursor: number; checkpointId: string | null; changes: SyncChange[] };

export const syncResponseSchema = z.object({
  cursor: cursorSchema,
  checkpointId: checkpointIdSchema,
  /**
   * True if the server has lost the request's checkpoint, as after the restore of an older backup.
   * The page then starts at revision 0, and the client must upload all of its records again.
   */
  isReset: z.boolean(),
  /** The records above the request's cursor, and the server's version of each rejected change. */
  changes: z.array(syncChangeSchema),
  hasMore: z.boolean(),
  /** The ids of the request's changes that failed validation. */
  invalidIds: z.array(z.string()),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
