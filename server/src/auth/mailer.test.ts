import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";

import { createTestEmail } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { createSmtpMailer, type Mailer } from "./mailer";

const APP_TIMEOUT_MS = 10_000;
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: "service_unavailable" } };
const REJECTING_OPTIONS: SMTPServerOptions = {
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} is unknown`)),
};

let api: TestApi;
let email: string;
let smtpMailer: Mailer;

beforeAll(async () => {
  const mailer: Mailer = { sendSignInCode: (...args) => smtpMailer.sendSignInCode(...args) };
  api = await startTestApi({ dependencies: { mailer } });
});
beforeEach(() => {
  email = createTestEmail();
});
afterAll(() => api.close());

/** Starts an SMTP server on a loopback port, and points the API's mailer at it. */
async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, _session, callback) {
      void text(stream).then((message) => {
        messages.push(message);
        callback();
      });
    },
    ...options,
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  const close = () => new Promise<void>((resolve) => smtpServer.close(() => resolve()));
  onTestFinished(close);

  const { port } = smtpServer.server.address() as AddressInfo;
  smtpMailer = createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: "Lehja <sign-in@lehja.test>",
  });
  return { messages, close };
}

function requestCode() {
  const signal = AbortSignal.timeout(APP_TIMEOUT_MS);
  return createTestClient(api).post("/auth/code", { email }, { signal });
}

function verifyMailedCode(message = "") {
  const code = /sign-in code is ([0-9]{6})/.exec(message)?.[1];
  return createTestClient(api).post("/auth/verify", { email, code });
}

test("signs in with a code that arrives over SMTP", async () => {
  const { messages } = await startSmtpServer();

  await requestCode();

  expect((await verifyMailedCode(messages[0])).status).toBe(200);
});

test("sets the sender, the recipient and a subject that shows the code", async () => {
  const { messages } = await startSmtpServer();

  await requestCode();

  expect(messages[0]).toContain("From: Lehja <sign-in@lehja.test>\r\n");
  expect(messages[0]).toContain(`To: ${email}\r\n`);
  expect(messages[0]).toMatch(/^Subject: [0-9]{6} is your Lehja sign-in code$/m);
});

test("answers 503 when the SMTP server is down", async () => {
  const smtpServer = await startSmtpServer();
  await smtpServer.close();

  expect(await requestCode()).toMatchObject(UNAVAILABLE_RESPONSE);
});

test("answers 503 when the SMTP server rejects the message", async () => {
  await startSmtpServer(REJECTING_OPTIONS);

  expect(await requestCode()).toMatchObject(UNAVAILABLE_RESPONSE);
});

test("answers 503 before the app's timeout when the SMTP server hangs", async () => {
  await startSmtpServer({ onMailFrom: () => {} });

  expect(await requestCode()).toMatchObject(UNAVAILABLE_RESPONSE);
});

test("does not count failed sends against the address", async () => {
  await startSmtpServer(REJECTING_OPTIONS);
  await Promise.all([requestCode(), requestCode(), requestCode()]);
  await startSmtpServer();

  expect((await requestCode()).status).toBe(204);
});

test("keeps the delivered code valid when a resend fails", async () => {
  const smtpServer = await startSmtpServer();
  await requestCode();
  await smtpServer.close();
  await requestCode();

  expect((await verifyMailedCode(smtpServer.messages[0])).status).toBe(200);
});

test("logs a rejection without the address", async () => {
  await startSmtpServer(REJECTING_OPTIONS);
  api.logLines.length = 0;

  await requestCode();

  expect(api.logLines.join()).toContain("EENVELOPE");
  expect(api.logLines.join()).not.toContain(email);
});
