import { expect, test } from "vitest";

import { createTone } from "../../../dev/fakeModel/speechRoutes";
import { readAudioFixture } from "../../../tests/support/test-speech";
import { parseRecording } from "./recording";

test("accepts audio of exactly 65 s", async () => {
  await expect(parseRecording(createTone(65, 8000))).resolves.toHaveProperty("size", 1_040_044);
});

test("reports audio without samples as no speech", async () => {
  await expect(parseRecording(createTone(0))).rejects.toMatchObject({ code: "no_speech" });
});

test.each([
  ["a missing body", undefined],
  ["an empty body", Buffer.alloc(0)],
  ["a video", readAudioFixture("video.mp4")],
  ["a truncated m4a file", readAudioFixture("speech.m4a").subarray(0, 3000)],
])("refuses %s as unsupported media", async (_description, body) => {
  await expect(parseRecording(body)).rejects.toMatchObject({ code: "unsupported_media" });
});
