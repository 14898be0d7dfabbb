import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";

import { renderApp } from "./support/render-app";
import { openTab, pressButton } from "./support/user-actions";

function listButtonLabels() {
  return screen.getAllByRole("button").map(({ props }) => String(props.accessibilityLabel));
}

describe("sheets", () => {
  test("hide the screen behind them from screen readers", async () => {
    await renderApp();

    await pressButton("Situation: Casual");

    expect(listButtonLabels()).toEqual(["Close"]);
  });

  test("hide the sheet behind them from screen readers", async () => {
    await renderApp();
    await pressButton("Emergency phrases");
    await pressButton("Emergency numbers");

    await pressButton(/country/i);

    expect(listButtonLabels()).toEqual(["Close"]);
  });

  test("dismiss the keyboard of their search field when they close", async () => {
    await renderApp();
    await pressButton(/^Translate from/);
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await pressButton("Close");

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

test("the keyboard follows the app's theme on a phone with a light theme", async () => {
  await renderApp({ settings: { theme: "dark" } });

  expect(screen.getByLabelText("Text to translate")).toHaveProp("keyboardAppearance", "dark");
});

test("only iOS, which has no live regions, announces a warning and then its translation", async () => {
  const flag = {
    kind: "critical",
    category: "number_mismatch",
    span: "2.5 ml",
    message: "",
  } as const;
  await renderApp({
    history: [{ sourceText: "Give 2.5 ml", targetText: "25 ml दें", flags: [flag] }],
  });
  await openTab("History");

  await pressButton(/^Give 2.5 ml/);
  await screen.findByRole("alert");

  const { calls } = jest.mocked(AccessibilityInfo).announceForAccessibilityWithOptions.mock;
  const iosAnnouncements = [
    "Check before you use this",
    "“2.5 ml” is not the same in the original and the translation.",
    "25 ml दें",
  ];
  expect(calls.map(([text]) => text)).toEqual(Platform.OS === "ios" ? iosAnnouncements : []);
});
