import { getEventListeners } from "node:events";

import { afterEach, expect, test, vi } from "vitest";

import { sendRequest } from "./http";

function sendHealthRequest(signal: AbortSignal) {
  return sendRequest("http://api.test", {
    method: "GET",
    path: "/health",
    timeoutMs: 1000,
    signals: [signal],
    parseBody: () => undefined,
  });
}

afterEach(() => {
  vi.restoreAllMocks();
});

test("leaves no listener on a signal that outlives the request", async () => {
  vi.spyOn(globalThis, "fetch").mockResolvedValue(new Response());
  const { signal } = new AbortController();

  await sendHealthRequest(signal);

  expect(getEventListeners(signal, "abort")).toEqual([]);
});

test("sends nothing if a signal has already aborted", async () => {
  const fetchSpy = vi.spyOn(globalThis, "fetch").mockResolvedValue(new Response());

  await expect(sendHealthRequest(AbortSignal.abort())).rejects.toMatchObject({ code: "cancelled" });

  expect(fetchSpy).not.toHaveBeenCalled();
});
