import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { backend } from "./backend";

type Name = string | RegExp;

/** Waits for the enabled control with this role and accessible name, and presses it. */
export async function pressControl(
  role: "button" | "radio" | "checkbox" | "switch" | "tab",
  name: Name,
) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: Name) => pressControl("button", name);
export const pickOption = (name: Name) => pressControl("radio", name);
export const openTab = (name: Name) => pressControl("tab", name);

export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function translateText(text: string) {
  await enterText("Text to translate", text);
  await pressButton("Translate");
}

/** On the sign-in screen, requests a code for `email` and returns the code that the server mailed. */
export async function requestCode(email: string) {
  await enterText("Email address", email);
  await pressButton("Send code");
  await screen.findByLabelText("Six-digit code");
  return backend.sentCodes.at(-1)?.code ?? "";
}

/** Completes the open sign-in screen. */
export async function signIn(email: string) {
  await enterText("Six-digit code", await requestCode(email));
}

/** Moves the app to the background or the foreground. */
export async function setAppState(status: AppStateStatus) {
  const subscriptions = jest.mocked(AppState).addEventListener.mock.calls;
  await act(() =>
    subscriptions
      .filter(([event]) => event === "change")
      .forEach(([, listener]) => listener(status)),
  );
}
