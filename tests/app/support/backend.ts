import type { Backend } from "./start-backend";

/** The real API, its PostgreSQL database and the fake model server of this test file. */
export const { backend } = globalThis as unknown as { backend: Backend };

export const CHAT_PATH = "/v1/chat/completions";

/** Makes the model answer its next translation request with `targetText`. */
export function queueTranslation(targetText: string) {
  backend.model.queueChatReply({ targetText });
}
