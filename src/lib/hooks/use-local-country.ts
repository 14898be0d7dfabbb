import { getCalendars } from "expo-localization";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { findCountryByTimeZone } from "@/src/lib/data/emergency/countries";
import type { Country } from "@/src/lib/data/emergency/country-table";

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

// `useCalendars` misses a change of time zone on Android, where it observes only the configuration.
function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/**
 * Returns the country of the phone's time zone, if it is in `COUNTRIES`. The region setting is no
 * fallback, since it still names the home country while the user is abroad.
 */
export function useLocalCountry(): Country | undefined {
  return findCountryByTimeZone(useSyncExternalStore(subscribeToAppState, getTimeZone));
}
