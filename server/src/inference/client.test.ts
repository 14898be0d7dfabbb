import Fastify from "fastify";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";

import { startFakeModelServer } from "../../../dev/fakeModel/server";
import { createModelClient } from "./client";

const model = await startFakeModelServer();
afterAll(() => model.close());
beforeEach(() => model.reset());

function postSpeech(baseUrl: string, apiKey?: string) {
  return createModelClient(baseUrl, apiKey).post("/audio/speech", {}, new AbortController().signal);
}

test("sends the API key as a bearer token", async () => {
  await postSpeech(model.baseUrl, "secret");

  expect(model.requests[0]?.headers).toHaveProperty("authorization", "Bearer secret");
});

test("sends no Authorization header without an API key", async () => {
  await postSpeech(model.baseUrl);

  expect(model.requests[0]?.headers).not.toHaveProperty("authorization");
});

test("accepts a base URL that ends with a slash", async () => {
  await postSpeech(`${model.baseUrl}/`);

  expect(model.requests[0]?.path).toBe("/v1/audio/speech");
});

test("does not follow a redirect", async () => {
  const redirectingServer = Fastify().post("/audio/speech", (_request, reply) =>
    reply.redirect(`${model.baseUrl}/audio/speech`, 307),
  );
  onTestFinished(() => redirectingServer.close());

  const response = postSpeech(await redirectingServer.listen({ host: "127.0.0.1", port: 0 }));

  await expect(response).rejects.toThrow("the model server responded with status 307");
});
