// Must come first. On a phone, it sets `location` to the address of Metro.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { AppRoot } from "@/src/app-root";
import { createPhoneServices } from "@/src/lib/services/phone-services";
import type { Services } from "@/src/lib/services/services";

import { browserServices } from "./browserServices";
import { fakeAds } from "./fakeAds";
import { createFakeBilling } from "./fakeBilling";
import { FakeStorePrompt, type StorePrompt } from "./fakeStorePrompt";

const API_PORT = 3000;
const isBrowser = Platform.OS === "web";

/** The dev API runs on the machine that serves this bundle. */
function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  return configuredUrl ?? `http://${location.hostname}:${API_PORT}`;
}

function createDevServices(setPrompt: (prompt: StorePrompt | null) => void): Services {
  const fakeBilling = createFakeBilling(async (title, choices) => {
    const choice = await new Promise<string>((onChoose) => setPrompt({ title, choices, onChoose }));
    setPrompt(null);
    return choice;
  });
  return {
    ...createPhoneServices(getApiUrl()),
    ...(isBrowser && browserServices),
    ...fakeBilling,
    ads: fakeAds,
  };
}

function DevApp(): ReactElement {
  const [prompt, setPrompt] = useState<StorePrompt | null>(null);
  const [services] = useState(() => createDevServices(setPrompt));
  return (
    <>
      <AppRoot services={services} />
      {prompt && <FakeStorePrompt {...prompt} />}
    </>
  );
}

registerRootComponent(DevApp);
