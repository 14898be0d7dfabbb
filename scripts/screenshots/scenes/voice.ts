import { CHAT_PATH } from "../../../dev/fakeModel/server";
import { SPEECH_PATH } from "../../../dev/fakeModel/speechRoutes";
import { queueTranscription } from "../../../tests/support/test-speech";
import type { Scene, SceneContext } from "../scene";

const MEDICAL = {
  plan: "pro_yearly",
  settings: { mode: "medical" },
  pair: { sourceLang: "en", targetLang: "hi" },
} as const;

async function startRecording({ page, t, pressControl }: SceneContext): Promise<void> {
  await pressControl("button", t("voice.start"));
  // Chromium's fake microphone beeps at intervals, so a shorter recording may count as silence.
  await page.getByText(/^0:0[3-9] /).waitFor();
}

async function speakTurn(context: SceneContext): Promise<void> {
  const { page, t, pressControl } = context;
  await startRecording(context);
  await pressControl("button", t("voice.finish"));
  await page.getByRole("button", { name: t("actions.cancel") }).waitFor({ state: "hidden" });
}

/** Each `prepare` starts on the Voice tab. */
const SCENES: Scene[] = [
  { name: "voice-empty" },
  {
    name: "voice-conversation",
    pair: { sourceLang: "hi", targetLang: "ta" },
    async prepare(context) {
      await context.pressControl("switch", context.t("voice.conversation"));
      await speakTurn(context);
      await speakTurn(context);
      await startRecording(context);
    },
  },
  {
    name: "voice-medical",
    ...MEDICAL,
    async prepare(context) {
      queueTranscription(context.api, { text: "I am allergic to peanuts" });
      await speakTurn(context);
    },
  },
  {
    name: "voice-mismatch",
    ...MEDICAL,
    async prepare(context) {
      const targetText = "हर 6 घंटे में 25 ml दें।";
      const reply = {
        detectedLang: "en",
        confidence: 100,
        targetText,
        pronunciation: "",
        flags: [],
      };
      await speakTurn(context);
      queueTranscription(context.api, { text: "Give 2.5 ml every 6 hours" });
      context.api.model.queueChatReply(reply);
      context.api.model.queueChatReply(reply);
      await speakTurn(context);
    },
  },
  {
    name: "voice-failure",
    async prepare(context) {
      context.api.model.queueResponse(CHAT_PATH, { status: 503, body: {} });
      await speakTurn(context);
    },
  },
  {
    name: "voice-uncertain",
    async prepare(context) {
      queueTranscription(context.api, {
        text: "சரி",
        language_probabilities: { ta: 0.4, ml: 0.3 },
      });
      await speakTurn(context);
    },
  },
  {
    name: "voice-same-language",
    pair: { sourceLang: "detect", targetLang: "en" },
    prepare: speakTurn,
  },
  {
    name: "voice-missing-voice",
    pair: { sourceLang: "en", targetLang: "or" },
    async prepare(context) {
      context.api.model.queueResponse(SPEECH_PATH, { status: 503, body: {} });
      await speakTurn(context);
    },
  },
  {
    name: "voice-denied",
    async prepare({ page, t, pressControl }) {
      await page.context().clearPermissions();
      await pressControl("button", t("voice.start"));
    },
  },
  { name: "voice-unsupported", pair: { sourceLang: "or", targetLang: "hi" } },
  { name: "voice-offline", prepare: ({ page }) => page.context().setOffline(true) },
];

export const VOICE_SCENES = SCENES.map<Scene>((scene) => ({
  ...scene,
  async prepare(context) {
    await context.pressControl("tab", context.t("tabs.voice"));
    await scene.prepare?.(context);
  },
}));
