import type { Mailer } from "../server/src/auth/mailer";

/** Prints each sign-in code instead of mailing it. */
export const fakeMailer: Mailer = {
  sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};
