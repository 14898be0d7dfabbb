import { z } from "zod";

import { textLanguageSchema } from "./languages";

export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  text_too_long: 400,
  code_invalid: 400,
  code_expired: 400,
  unauthorized: 401,
  account_deleted: 401,
  pro_required: 403,
  not_found: 404,
  subscription_active: 409,
  request_in_progress: 409,
  payload_too_large: 413,
  unsupported_media: 415,
  language_uncertain: 422,
  same_language: 422,
  language_unsupported: 422,
  no_speech: 422,
  no_text: 422,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  inference_failed: 502,
  service_unavailable: 503,
  inference_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
  message: z.string(),
  /** With `language_uncertain`: likely source languages, best first. */
  candidates: z.array(textLanguageSchema).optional(),
  /** With `same_language`. */
  detectedLang: textLanguageSchema.optional(),
  /** With `quota_exceeded`. */
  left: z.literal(0).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorDetails = Omit<ErrorResponse, "code" | "message">;
