import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
/** The countdown before the app offers to resend a code. */
export const RESEND_INTERVAL_SECONDS = 30;

/** The code point of the digit zero in each script. The digits one to nine follow it. */
const ZERO_CODE_POINTS = [
  0x0030, // Latin
  0x0660, // Arabic
  0x06f0, // Persian and Urdu
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0de6, // Sinhala
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x17e0, // Khmer
  0x1c50, // Ol Chiki
  0xabf0, // Meetei Mayek
  0xff10, // Fullwidth
];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? "" : String(codePoint - zeroCodePoint);
}

/** Returns the digits of a typed or pasted `text` in ASCII, without any other character. */
export function normalizeSignInCode(text: string): string {
  return Array.from(text, toAsciiDigit).join("");
}

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const signInCodeSchema = z.string().overwrite(normalizeSignInCode).length(SIGN_IN_CODE_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) });

export const tokensSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
