import { registerAccountRoutes } from "./account/routes";
import { registerCallerHook } from "./auth/caller";
import { registerAuthRoutes } from "./auth/routes";
import type { Dependencies } from "./dependencies";
import type { App } from "./http/app-type";
import { registerHealthRoutes } from "./http/health-routes";
import { registerRateLimits } from "./http/rate-limits";
import { registerScanRoutes } from "./scan/routes";
import { registerSpeechRoutes } from "./speech/routes";
import { registerSyncRoutes } from "./sync/routes";
import { registerTranslationRoutes } from "./translation/routes";

export function registerRoutes(app: App, dependencies: Dependencies): void {
  registerHealthRoutes(app, dependencies);
  app.register(async (deviceScope: App) => {
    await registerRateLimits(deviceScope, dependencies.config.RATE_LIMIT_PER_MINUTE);
    // Outside the caller scope, so that an expired session token cannot block a sign-in or refresh.
    registerAuthRoutes(deviceScope, dependencies);

    deviceScope.register((callerScope: App, _options, done) => {
      registerCallerHook(callerScope, dependencies);
      registerAccountRoutes(callerScope, dependencies);
      registerTranslationRoutes(callerScope, dependencies);
      registerSpeechRoutes(callerScope, dependencies);
      registerScanRoutes(callerScope, dependencies);
      registerSyncRoutes(callerScope, dependencies);
      done();
    });
  });
}
