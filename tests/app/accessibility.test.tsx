import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

import { scanMenu } from "./support/camera-actions";
import { renderApp } from "./support/render-app";
import { openTab, pickOption, pressButton, translateText } from "./support/user-actions";

const CONTROL_ROLE = /^(button|link|radio|checkbox|switch|tab)$/;

/** Returns the visible elements that handle presses or text, and that no query by role or label finds. */
function findUnnamedControls() {
  const controls = screen.container.queryAll(
    (element) =>
      !isHiddenFromAccessibility(element) &&
      (element.props.onClick !== undefined || element.type === "TextInput"),
  );
  const namedControls = [
    ...screen.queryAllByRole(CONTROL_ROLE, { name: /\S/ }),
    ...screen.queryAllByLabelText(/\S/).filter(({ type }) => type === "TextInput"),
  ];
  expect(controls).not.toHaveLength(0);
  return controls
    .filter((control) => !namedControls.includes(control))
    .map((control) => control.toJSON());
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function showResult() {
  await translateText("I am allergic to peanuts");
  await screen.findByText("Translated back");
}

async function openList(tabName: string) {
  await openTab(tabName);
  await screen.findByText("स्टेशन कहाँ है?");
}

const PRO_SCREENS = {
  "a result": showResult,
  "the explainer": async () => {
    await showResult();
    await pressButton("Explain");
    await screen.findByText("Why this wording");
  },
  "the mode sheet": () => pressButton(/^Situation/),
  "the language sheet": () => pressButton(/^Translate from/),
  Voice: () => openTab("Voice"),
  Camera: () => openTab("Camera"),
  "a scan": scanMenu,
  History: () => openList("History"),
  Phrasebook: () => openList("Phrasebook"),
  "Emergency phrases": () => pressButton("Emergency phrases"),
  "Emergency numbers": () => pressButtons("Emergency phrases", "Emergency numbers"),
  Settings: () => pressButton("Settings"),
  "My allergies": () => pressButtons("Settings", /^My allergies/),
  Account: () => pressButtons("Settings", /@lehja\.test/),
  About: () => pressButtons("Settings", /^About/),
  "the deletion dialog": () => pressButtons("Settings", "Delete my data"),
};

test.each(Object.entries(PRO_SCREENS))(
  "every control of %s has a role and a name",
  async (_name, openScreen) => {
    await renderApp({
      plan: "lifetime",
      settings: { mode: "medical" },
      history: [{ starred: true }],
    });

    await openScreen();

    expect(findUnnamedControls()).toEqual([]);
  },
);

test("every control of onboarding has a role and a name", async () => {
  await renderApp({ settings: { isOnboarded: false } });

  expect(findUnnamedControls()).toEqual([]);
});

test("every control of the paywall has a role and a name", async () => {
  await renderApp();

  await pressButton(/^Situation/);
  await pickOption(/^Medical/);
  await screen.findByText("Yearly");

  expect(findUnnamedControls()).toEqual([]);
});

test("every control of sign-in has a role and a name", async () => {
  await renderApp();

  await pressButtons("Settings", /^Sign in/);

  expect(findUnnamedControls()).toEqual([]);
});
