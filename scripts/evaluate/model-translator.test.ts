import { afterAll, expect, test } from "vitest";

import { startFakeModelServer } from "../../dev/fakeModel/server";
import { createModelTranslator } from "./model-translator";

const model = await startFakeModelServer();
const environment = { LLM_BASE_URL: model.baseUrl, LLM_MODEL: "any" };

afterAll(() => model.close());

function createScriptedTranslator() {
  model.queueChatReply({ targetText: "Im Winter hat die Bibliothek lange geöffnet." });
  return createModelTranslator(environment);
}

test("refuses to measure the fake model", async () => {
  await expect(createModelTranslator(environment)).rejects.toThrow("is the fake model server");
});

test("returns the model's translation", async () => {
  const translate = await createScriptedTranslator();
  model.queueChatReply({ targetText: "कृपया यहाँ बैठिए" });

  expect(await translate("Please sit here", "hi", "business")).toBe("कृपया यहाँ बैठिए");
});

test("returns an empty output if the server's checks reject both replies", async () => {
  const translate = await createScriptedTranslator();
  model.queueChatReply({ targetText: "OK" });
  model.queueChatReply({ targetText: "OK" });

  expect(await translate("Please sit here", "hi", "business")).toBe("");
});
