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
