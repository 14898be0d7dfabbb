import closeWithGrace from "close-with-grace";

import { scheduleDailyPurge } from "./account/purge";
import type { Dependencies } from "./dependencies";
import type { App } from "./http/app-type";

const SHUTDOWN_MARGIN_MS = 5000;

/** Listens and runs the daily purge. On SIGTERM or SIGINT, finishes requests in flight and exits. */
export async function serveApp(app: App, dependencies: Dependencies): Promise<void> {
  const { config, logger } = dependencies;
  await app.listen({ host: config.HOST, port: config.PORT });
  const purgeJob = scheduleDailyPurge(dependencies);

  closeWithGrace(
    { delay: config.INFERENCE_TIMEOUT_MS + SHUTDOWN_MARGIN_MS, logger: false },
    async ({ err }) => {
      if (err) {
        logger.fatal({ err }, "uncaught error");
      }
      purgeJob.stop();
      await app.close();
    },
  );
}
