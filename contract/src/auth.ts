import { z } from "zod";

import { toAsciiDigits } from "./text";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
/** The countdown before the app offers to resend a code. */
export const RESEND_INTERVAL_SECONDS = 30;

/** Returns the digits of a typed or pasted `text` in ASCII, without any other character. */
export function normalizeSignInCode(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, "");
}

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const signInCodeSchema = z.string().overwrite(normalizeSignInCode).length(SIGN_IN_CODE_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) });

export const tokensSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
