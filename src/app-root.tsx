import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useCallback, useEffect, type ReactElement } from "react";
import { Provider } from "react-redux";

import { StartupFailure } from "@/src/lib/components/startup-failure";
import { ServicesContext } from "@/src/lib/contexts/services";
import { useAsyncValue } from "@/src/lib/hooks/use-async-value";
import { runInBackground } from "@/src/lib/log";
import type { Services } from "@/src/lib/services/services";
import { startApp } from "@/src/lib/store/start-app";

import { routeContext } from "./route-context";

runInBackground("keep splash screen", SplashScreen.preventAutoHideAsync());

/** The whole app. An entry point registers it with that entry's `services`. */
export function AppRoot({ services }: { services: Services }): ReactElement | null {
  const startup = useAsyncValue(useCallback(() => startApp(services), [services]));

  useEffect(() => {
    if (startup.status !== "loading") {
      SplashScreen.hide();
    }
  }, [startup.status]);

  if (startup.status === "loading") {
    return null;
  }
  if (startup.status === "failed") {
    return <StartupFailure onRetry={startup.retry} />;
  }
  return (
    <Provider store={startup.value.store}>
      <ServicesContext value={startup.value.services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    </Provider>
  );
}
