import { tombstoneSchema, translationSchema, type SyncChange } from "@lehja/contract";
import { z } from "zod";

const changeHeaderSchema = z.object({ id: z.string(), deletedAt: z.unknown().optional() });

/**
 * Validates each of `inputs` on its own, so that an invalid one does not block the rest.
 * An input without an `id` cannot be reported, and is skipped.
 */
export function validateChanges(inputs: unknown[]): {
  validChanges: SyncChange[];
  invalidIds: string[];
} {
  const validChanges: SyncChange[] = [];
  const invalidIds: string[] = [];
  for (const input of inputs) {
    const { data: header } = changeHeaderSchema.safeParse(input);
    if (!header) {
      continue;
    }
    const result = (header.deletedAt ? tombstoneSchema : translationSchema).safeParse(input);
    if (result.success) {
      validChanges.push(result.data);
    } else {
      invalidIds.push(header.id);
    }
  }
  return { validChanges, invalidIds };
}
