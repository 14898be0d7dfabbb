import { z } from "zod";

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Six digits. Spaces and hyphens from a paste are ignored. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^[0-9]{6}$/);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) });

export const tokensSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
