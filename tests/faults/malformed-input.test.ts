import fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";

import { listErrorCodes, OPERATIONS } from "../../scripts/openapi/operations";
import { createTestAccount } from "../support/test-accounts";
import { startTestApi } from "../support/test-api";
import { createTestClient } from "../support/test-client";
import { ENDPOINTS, sendSampleRequest, type Endpoint } from "./endpoints";

const PROPERTY_OPTIONS = { seed: 20_300_301, numRuns: 30 };
const OVERSIZED_BODY_BYTES = 100_000_000;

const api = await startTestApi();
afterAll(() => api.close());

// prettier-ignore
const FRAGMENTS = [
  "\0", "\ud800", "\udfff", "\u200b", "\u202e", "\u0301", "\r\n", " ", "'", '"', "\\", "%", "$1", "<think>",
  "__proto__", "constructor", "1/0", "9".repeat(400), "2.5 mg", "allergic to", "दो गोली", "駅", "👍",
];
const textArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.string({ unit: fc.constantFrom(...FRAGMENTS) }) },
  fc.string({ unit: "binary" }),
  fc.constant("a".repeat(13_000)),
);

const JSON_ENDPOINTS = ENDPOINTS.filter(({ json }) => json);
const UPLOAD_ENDPOINTS = ENDPOINTS.filter(({ bytes }) => bytes);
const BODY_ENDPOINTS = ENDPOINTS.filter(({ method }) => method !== "GET");

/** Asserts that each variant of the request gets a success, or an error that the API documents for it. */
async function assertDocumentedResponses(
  endpoint: Endpoint,
  variants: fc.Arbitrary<Partial<Endpoint>>,
) {
  const { client } = await createTestAccount(api, { plan: "lifetime" });
  const errorCodes = listErrorCodes(endpoint.method, endpoint.path);
  const expectedCodes = errorCodes.filter(
    (code) => !["internal_error", "service_unavailable"].includes(code),
  );

  await fc.assert(
    fc.asyncProperty(variants, async (variant) => {
      const { body } = await sendSampleRequest(api, client, { ...endpoint, ...variant });
      expect(["success", ...expectedCodes]).toContain(body ? body.code : "success");
    }),
    PROPERTY_OPTIONS,
  );
}

/** Generates copies of `fields` with one value replaced. */
function replaceOneField<Value>(fields: Record<string, Value> = {}, values: fc.Arbitrary<Value>) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(fields)), values)
    .map(([name, value]) => ({ ...fields, [name]: value }));
}

test("every endpoint has a sample request", () => {
  const names = ENDPOINTS.map(({ method, path }) => `${method} ${path}`);

  expect(names.toSorted()).toEqual(Object.keys(OPERATIONS).toSorted());
});

describe("the response is a success or a documented error", () => {
  test.each(JSON_ENDPOINTS)("for any value in a field of $method $path", async (endpoint) => {
    const values = fc.oneof(textArbitrary, fc.jsonValue(), fc.constant(undefined));

    await assertDocumentedResponses(
      endpoint,
      fc.record({ json: replaceOneField(endpoint.json, values) }),
    );
  });

  test.each(["detect", "en", "hi", "ja"])(
    "for any text to translate from %s",
    async (sourceLang) => {
      const json = textArbitrary.map((text) => ({
        text,
        sourceLang,
        targetLang: "ta",
        mode: "emergency",
      }));

      await assertDocumentedResponses({ method: "POST", path: "/translate" }, fc.record({ json }));
    },
  );

  test.each(UPLOAD_ENDPOINTS)("for any text in the query of $path", async (endpoint) => {
    await assertDocumentedResponses(
      endpoint,
      fc.record({ query: replaceOneField(endpoint.query, textArbitrary) }),
    );
  });

  test.each(BODY_ENDPOINTS)("for any body of $method $path", async (endpoint) => {
    const texts = fc.oneof(fc.json(), fc.constantFrom("", '{"text":', '{"__proto__":{}}'));
    const bytes = fc.oneof(
      fc.uint8Array(),
      texts.map((text) => Buffer.from(text)),
    );

    await assertDocumentedResponses({ json: {}, ...endpoint }, fc.record({ bytes }));
  });

  test.each(UPLOAD_ENDPOINTS)("for a file sent to $path whose end is corrupt", async (endpoint) => {
    const { bytes: file = new Uint8Array() } = endpoint;
    const bytes = fc
      .tuple(fc.nat(file.length), fc.uint8Array())
      .map(([length, suffix]) => Buffer.concat([file.subarray(0, length), suffix]));

    await assertDocumentedResponses(endpoint, fc.record({ bytes }));
  });

  test.each(ENDPOINTS)("for any text in a header of $method $path", async (endpoint) => {
    const names = fc.constantFrom(
      "X-Device-Id",
      "Authorization",
      "Idempotency-Key",
      "Content-Type",
    );
    const headers = fc
      .tuple(names, fc.string())
      .map(([name, value]) => ({ ...endpoint.headers, [name]: value }));

    await assertDocumentedResponses(endpoint, fc.record({ headers }));
  });
});

test.each(BODY_ENDPOINTS)(
  "$method $path refuses an oversized body by its Content-Length",
  async (endpoint) => {
    const { client } = await createTestAccount(api, { plan: "lifetime" });

    const response = await api.app.inject({
      method: endpoint.method,
      url: endpoint.path,
      headers: {
        ...client.headers,
        "Content-Type": "application/json",
        "Content-Length": OVERSIZED_BODY_BYTES,
        ...endpoint.headers,
      },
    });

    expect(response.json()).toMatchObject({ code: "payload_too_large" });
  },
);

test.each([
  ["/translations", 404, "not_found"],
  ["/me%zz", 400, "invalid_request"],
])("the path %s gets %i %s", async (path, status, code) => {
  expect(await createTestClient(api).get(path)).toMatchObject({ status, body: { code } });
});
