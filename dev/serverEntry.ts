import cors from "@fastify/cors";

import { buildApp } from "../server/src/app";
import { readConfig, type Config } from "../server/src/config";
import { createDependencies } from "../server/src/dependencies";
import { createLogger } from "../server/src/logger";
import { serveApp } from "../server/src/serve";
import { exitWithError } from "../server/src/startup-error";
import { DEV_DATABASE_URL, ensureDevDatabase } from "./databaseServer";
import { fakeMailer } from "./fakeMailer";
import { startFakeModelServer } from "./fakeModel/server";
import { verifyFakeReceipt } from "./fakeReceiptVerifier";
import { getDevSettings } from "./fakeSettings";
import { seedTestLogins, TEST_LOGINS } from "./testLogins";

function printSummary(apiUrl: string, config: Config, fakeBaseUrl: string): void {
  const describeServer = (url?: string): string =>
    url === fakeBaseUrl ? "FAKE: sample answers only" : `real, at ${url}`;
  console.log(`
Lehja API on port ${new URL(apiUrl).port}
  Translation (LLM_BASE_URL, LLM_MODEL)     ${describeServer(config.LLM_BASE_URL)}
  Speech to text (STT_BASE_URL, STT_MODEL)  ${describeServer(config.STT_BASE_URL)}
  Server voice (TTS_BASE_URL, TTS_MODEL)    ${describeServer(config.TTS_BASE_URL)}
  Email                                     FAKE: sign-in codes are printed here
  Billing and ads                           FAKE
  Test logins                               ${TEST_LOGINS.map(({ email }) => email).join(", ")}
`);
}

async function startDevServer(): Promise<void> {
  await ensureDevDatabase();
  const fakeModel = await startFakeModelServer();
  const config = readConfig({
    ...getDevSettings(fakeModel.baseUrl, process.env),
    DATABASE_URL: DEV_DATABASE_URL,
  });
  const dependencies = {
    // Request lines would push Metro's QR code and the sign-in codes off the screen.
    ...(await createDependencies(config, createLogger().child({}, { level: "warn" }))),
    mailer: fakeMailer,
    verifyReceipt: verifyFakeReceipt,
  };
  await seedTestLogins(dependencies.database);

  const app = buildApp(dependencies);
  // The browser preview is served from Metro's port.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ["GET", "POST", "PATCH", "DELETE"],
  });
  const apiUrl = await serveApp(app, dependencies);
  printSummary(apiUrl, config, fakeModel.baseUrl);
}

await startDevServer().catch(exitWithError);
