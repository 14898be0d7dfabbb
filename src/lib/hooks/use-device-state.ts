import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";

import { runInBackground } from "@/src/lib/log";
import { deviceStateChanged } from "@/src/lib/store/device";

import { useAppDispatch } from "./use-store";

const CLOCK_INTERVAL_MS = 60_000;

/** Mirrors the network state, the app's life cycle and the clock into the store. */
export function useDeviceState(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    function reportNetwork({ isConnected }: NetworkState): void {
      dispatch(deviceStateChanged({ isOnline: isConnected !== false }));
    }
    function reportForeground(isInForeground: boolean): void {
      dispatch(deviceStateChanged({ isInForeground, currentTime: Date.now() }));
      if (isInForeground) {
        // A suspended app misses network events.
        runInBackground("read network state", getNetworkStateAsync().then(reportNetwork));
      }
    }

    reportForeground(true);
    const networkSubscription = addNetworkStateListener(reportNetwork);
    const appStateSubscription = AppState.addEventListener("change", (status) =>
      reportForeground(status !== "background"),
    );
    const timer = setInterval(
      () => dispatch(deviceStateChanged({ currentTime: Date.now() })),
      CLOCK_INTERVAL_MS,
    );

    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
      clearInterval(timer);
      reportForeground(false);
    };
  }, [dispatch]);
}
