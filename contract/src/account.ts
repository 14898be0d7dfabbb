import { z } from "zod";

import { languageTagSchema } from "./languages";
import { modeSchema } from "./modes";
import { entitlementSchema, productIdSchema } from "./plans";
import { nonEmptyTextSchema } from "./text";
import { remainingCountSchema } from "./translation";

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  homeLang: languageTagSchema,
  defaultMode: modeSchema,
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

/** The response of `GET /me`. */
export const accountSchema = z.object({
  user: userSchema.nullable(),
  entitlement: entitlementSchema,
  left: remainingCountSchema,
  resetsAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

export const preferencesRequestSchema = userSchema
  .pick({ homeLang: true, defaultMode: true })
  .partial();
export type PreferencesRequest = z.infer<typeof preferencesRequestSchema>;

export const purchaseRequestSchema = z.object({
  productId: productIdSchema,
  receipt: nonEmptyTextSchema,
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
