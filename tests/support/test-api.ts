import { startFakeModelServer } from "../../dev/fakeModel/server";
import { verifyFakeReceipt } from "../../dev/fakeReceiptVerifier";
import { getFakeSettings } from "../../dev/fakeSettings";
import { buildApp } from "../../server/src/app";
import { readConfig } from "../../server/src/config";
import { createDependencies, type Dependencies } from "../../server/src/dependencies";
import { createLogger } from "../../server/src/logger";
import { createTestDatabase } from "./test-database";

type Options = {
  /** Server settings. With `DATABASE_URL`, the instance shares that database instead of creating one. */
  settings?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
};

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/** Starts the real API on a loopback port, with its own database and fake model server. */
export async function startTestApi({ settings = {}, dependencies: overrides }: Options = {}) {
  const ownDatabase = settings.DATABASE_URL ? undefined : await createTestDatabase();
  const model = await startFakeModelServer();
  const config = readConfig({
    ...getFakeSettings(model.baseUrl),
    DATABASE_URL: ownDatabase?.url,
    RATE_LIMIT_PER_MINUTE: "1000000",
    ...settings,
  });

  const logLines: string[] = [];
  const sentCodes: { email: string; code: string }[] = [];
  /** Set `time` to stop the server's clock there, and to null to follow the system clock. */
  const clock: { time: Date | null } = { time: null };
  const dependencies: Dependencies = {
    ...(await createDependencies(config, createLogger({ write: (line) => logLines.push(line) }))),
    mailer: {
      sendSignInCode: (email, code) => {
        sentCodes.push({ email, code });
        return Promise.resolve();
      },
    },
    verifyReceipt: verifyFakeReceipt,
    getCurrentTime: () => clock.time ?? new Date(),
    ...overrides,
  };
  const app = buildApp(dependencies);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  async function close() {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    await model.close();
    await ownDatabase?.drop();
  }

  return { url, app, dependencies, model, clock, sentCodes, logLines, close };
}
