import { z } from "zod";

/** What remains of a deleted translation. It holds no text. */
export const tombstoneSchema = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;
