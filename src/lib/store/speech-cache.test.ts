import { expect, test } from "vitest";

import { SpeechCache } from "./speech-cache";

const REQUEST = { text: "pain", lang: "en", voice: "standard" } as const;

test("evicts the oldest audio beyond 16 MiB", () => {
  const cache = new SpeechCache();
  const requests = ["first", "second", "third"].map((text) => ({ ...REQUEST, text }));

  requests.forEach((request) => cache.addAudio(request, new Uint8Array(6 * 1024 * 1024)));

  const cachedRequests = requests.filter((request) => cache.findAudio(request));
  expect(cachedRequests.map(({ text }) => text)).toEqual(["second", "third"]);
});

test.each([{ lang: "fr" }, { voice: "premium" as const }])(
  "has no audio for the same text with %o",
  (difference) => {
    const cache = new SpeechCache();

    cache.addAudio(REQUEST, new Uint8Array(1));

    expect(cache.findAudio({ ...REQUEST, ...difference })).toBeUndefined();
  },
);
