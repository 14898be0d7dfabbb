import { languageTagSchema } from "@lehja/contract";
import { z } from "zod";

import { StartupError } from "./startup-error";

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const commaSeparatedSchema = z
  .string()
  .transform((list) => list.split(",").map((item) => item.trim()));

const configSchema = z.object({
  DATABASE_URL: z.string(),
  AUTH_SECRET: z.string().min(16),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  LLM_BASE_URL: httpUrlSchema,
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
  LLM_ACCEPTS_IMAGES: z.stringbool().default(false),
  STT_BASE_URL: httpUrlSchema.optional(),
  STT_MODEL: z.string().optional(),
  TTS_BASE_URL: httpUrlSchema.optional(),
  TTS_MODEL: z.string().optional(),
  TTS_STANDARD_VOICE: z.string().optional(),
  TTS_PREMIUM_VOICE: z.string().optional(),
  /** The comma-separated tags of the languages that TTS_MODEL speaks. Unset means all of them. */
  TTS_LANGUAGES: commaSeparatedSchema.pipe(z.array(languageTagSchema)).optional(),
  /** The time that one API request may spend on model servers, retries included. */
  INFERENCE_TIMEOUT_MS: z.coerce.number().int().positive().default(55_000),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union([z.stringbool(), commaSeparatedSchema.pipe(z.array(addressRangeSchema))], {
      error: "expected true, false, or comma-separated IP addresses or CIDR ranges",
    })
    .default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(240),
});

export type Config = z.infer<typeof configSchema>;

/** Parses the settings in `environment`. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "is missing" : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
    throw new StartupError(["Invalid server settings:", ...lines].join("\n"));
  }
  return result.data;
}
