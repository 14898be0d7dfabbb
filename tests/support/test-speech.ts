import { readFileSync } from "node:fs";

import { TRANSCRIPTION_PATH, type TranscriptionFields } from "../../dev/fakeModel/speechRoutes";
import type { TestApi } from "./test-api";
import type { TestClient } from "./test-client";

type RecordingOptions = { audio?: Uint8Array; contentType?: string; signal?: AbortSignal };

export function readAudioFixture(fileName: string) {
  return readFileSync(`${import.meta.dirname}/../fixtures/audio/${fileName}`);
}

/** Calls `POST /transcribe`, by default with the fixture speech.m4a. */
export function postRecording(
  client: TestClient,
  query: Record<string, string>,
  {
    audio = readAudioFixture("speech.m4a"),
    contentType = "audio/mp4",
    signal,
  }: RecordingOptions = {},
) {
  const path = `/transcribe?${new URLSearchParams(query).toString()}`;
  return client.post(path, audio, { headers: { "Content-Type": contentType }, signal });
}

/** Calls `POST /speak`, and returns the response as bytes. */
export async function fetchSpeech(api: TestApi, client: TestClient, body: object) {
  const response = await fetch(`${api.url}/speak`, {
    method: "POST",
    headers: { ...client.headers, "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  return {
    status: response.status,
    contentType: response.headers.get("Content-Type"),
    audio: Buffer.from(await response.arrayBuffer()),
  };
}

export function queueTranscription(api: TestApi, body: object) {
  api.model.queueResponse(TRANSCRIPTION_PATH, { body });
}

/** Returns the form fields of each request that reached the transcription server. */
export function getTranscriptionRequests(api: TestApi) {
  return api.model.requests
    .filter(({ path }) => path === TRANSCRIPTION_PATH)
    .map(({ body }) => body as TranscriptionFields);
}

/** Makes the app's three calls for one turn from Detect into Hindi. */
export async function runVoiceTurn(api: TestApi, client: TestClient, options?: RecordingOptions) {
  const transcript = await postRecording(client, { sourceLang: "detect", hintLang: "hi" }, options);
  const translation = await client.post("/translate", {
    text: transcript.body.text,
    sourceLang: transcript.body.detectedLang,
    targetLang: "hi",
    mode: "casual",
    includeExplanation: false,
  });
  const text = translation.body.targetText;
  const speech = await fetchSpeech(api, client, { text, lang: "hi", voice: "standard" });
  return { transcript, translation, speech };
}
