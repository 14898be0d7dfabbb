import { StartupError } from "../server/src/startup-error";

type Environment = Record<string, string | undefined>;

const MODEL_SERVER_PREFIXES = ["LLM", "STT", "TTS"];

/** Returns server settings that point every model client at the fake server at `baseUrl`. */
export function getFakeSettings(baseUrl: string): Record<string, string> {
  return {
    AUTH_SECRET: "development-only-secret",
    // Required by the config, and unused while a fake mailer is handed in.
    SMTP_URL: "smtp://127.0.0.1:0",
    MAIL_FROM: "Lehja <sign-in@lehja.test>",
    LLM_BASE_URL: baseUrl,
    LLM_MODEL: "fake",
    STT_BASE_URL: baseUrl,
    STT_MODEL: "fake",
    TTS_BASE_URL: baseUrl,
    TTS_MODEL: "fake",
  };
}

/** Returns the fake settings, each overridden by a variable of `environment` that is not empty. */
export function getDevSettings(fakeBaseUrl: string, environment: Environment): Environment {
  for (const prefix of MODEL_SERVER_PREFIXES) {
    if (environment[`${prefix}_BASE_URL`] && !environment[`${prefix}_MODEL`]) {
      throw new StartupError(
        `${prefix}_BASE_URL is set without ${prefix}_MODEL. Set ${prefix}_MODEL to that server's name for the model, or unset ${prefix}_BASE_URL to use the fake server.`,
      );
    }
  }
  const variables = Object.entries(environment).filter(([, value]) => value);
  return { ...getFakeSettings(fakeBaseUrl), ...Object.fromEntries(variables) };
}
