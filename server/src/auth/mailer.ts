import { SIGN_IN_CODE_TTL_MINUTES } from "@lehja/contract";
import { createTransport } from "nodemailer";

import type { Config } from "../config";

/** Covers the whole exchange, from DNS lookup to acceptance. The app waits for 10 seconds. */
const SMTP_TIMEOUT_MS = 6000;

export type Mailer = { sendSignInCode: (email: string, code: string) => Promise<void> };

export function createSmtpMailer(config: Pick<Config, "SMTP_URL" | "MAIL_FROM">): Mailer {
  const transport = createTransport(config.SMTP_URL);
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: email,
        subject: `${code} is your Lehja sign-in code`,
        text: [
          `Your Lehja sign-in code is ${code}`,
          `Enter it in the app within ${SIGN_IN_CODE_TTL_MINUTES} minutes. Don't share it with anyone.`,
          "If you didn't ask for a code, you can ignore this email.",
        ].join("\n\n"),
        // Suppresses out-of-office replies (RFC 3834).
        headers: { "Auto-Submitted": "auto-generated" },
        signal: AbortSignal.timeout(SMTP_TIMEOUT_MS),
      });
    },
  };
}
