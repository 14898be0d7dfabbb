import "./setup-cleanup";
import "@shopify/flash-list/jestSetup";
import "./setup-audio";
import "./setup-camera";
import "./setup-sheet";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import type * as RouterTesting from "expo-router/internal/testing";
import { Animated } from "react-native";

import { backend } from "./backend";
import { fetchOverFakeNetwork, resetNetwork, type expoNetworkMock } from "./fake-network";
import { findLoggedPrivateValues } from "./log-privacy";

jest.mock("react-native-worklets", () =>
  jest.requireActual<object>("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => jest.requireActual<object>("node:crypto"));
jest.mock(
  "expo-network",
  () =>
    jest.requireActual<{ expoNetworkMock: typeof expoNetworkMock }>("./fake-network")
      .expoNetworkMock,
);
jest.mock("expo-clipboard", () => {
  let clipboardText = "";
  return {
    getStringAsync: () => Promise.resolve(clipboardText),
    setStringAsync(text: string) {
      clipboardText = text;
      return Promise.resolve(true);
    },
  };
});
// `require.context` exists only in Metro. This context loads the same route files.
jest.mock("@/src/route-context", () => ({
  routeContext: jest
    .requireActual<typeof RouterTesting>("expo-router/internal/testing")
    .requireContext(`${process.cwd()}/src/app`),
}));

globalThis.fetch = fetchOverFakeNetwork;
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // The toast's spring would keep re-rendering outside `act`.
  jest.spyOn(Animated, "spring").mockReturnValue(Animated.sequence([]));
  resetNetwork();
  backend.model.reset();
  backend.clock.time = null;
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.restoreAllMocks();
});

// Every app test, and so every acceptance check, also checks the logs.
afterEach(() => {
  expect(findLoggedPrivateValues()).toEqual([]);
});
