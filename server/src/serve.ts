import closeWithGrace from "close-with-grace";

import { scheduleDailyPurge } from "./account/purge";
import type { Dependencies } from "./dependencies";
import type { App } from "./http/app-type";
import { StartupError } from "./startup-error";

const SHUTDOWN_MARGIN_MS = 5000;
const IDLE_CHECK_INTERVAL_MS = 100;
/**
 * A listener for one of these hangs the process. V8 also relies on SIGSEGV to turn an out-of-bounds
 * access in WebAssembly, which detection and OCR use, into an exception.
 */
const FAULT_SIGNALS: closeWithGrace.Signals[] = ["SIGSEGV", "SIGBUS", "SIGFPE", "SIGILL"];

async function closeApp(app: App): Promise<void> {
  // A connection that is busy now stays open after its response, and `close` would wait for it.
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(timer);
}

/**
 * Listens, schedules the daily purge, and returns the server's URL. On SIGTERM or SIGINT, the process
 * finishes its requests in flight and exits.
 */
export async function serveApp(app: App, dependencies: Dependencies): Promise<string> {
  const { config, logger } = dependencies;
  await app.ready();
  const url = await app.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new StartupError(`Cannot listen (${error.message}). Set another PORT or HOST.`);
  });
  const purgeJob = scheduleDailyPurge(dependencies);

  const delay = config.INFERENCE_TIMEOUT_MS + SHUTDOWN_MARGIN_MS;
  closeWithGrace({ delay, logger: false, skip: FAULT_SIGNALS }, async ({ err }) => {
    if (err) {
      logger.fatal({ err }, "uncaught error");
    }
    purgeJob.stop();
    await closeApp(app);
  });
  return url;
}
