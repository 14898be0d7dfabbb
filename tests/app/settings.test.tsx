import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "./support/render-app";
import {
  openTab,
  pickOption,
  pressButton,
  pressControl,
  translateText,
} from "./support/user-actions";

describe("onboarding", () => {
  test("makes Hindi the first target of an English speaker", async () => {
    await renderApp({ settings: { isOnboarded: false } });

    await pressButton("Continue");
    await pressButton("Start translating");

    expect(await screen.findByRole("button", { name: "Translate to: Hindi" })).toBeOnTheScreen();
  });

  test("makes English the first target of everyone else", async () => {
    await renderApp({ settings: { isOnboarded: false } });

    await pickOption("ગુજરાતી, Gujarati");
    await pressButton("Continue");
    await pressButton("Start translating");

    expect(await screen.findByRole("button", { name: "Translate to: English" })).toBeOnTheScreen();
  });

  test("switches to a language as soon as it is picked", async () => {
    await renderApp({ settings: { isOnboarded: false } });

    await pickOption("हिन्दी, Hindi");

    expect(await screen.findByRole("button", { name: "आगे बढ़ें" })).toBeOnTheScreen();
  });

  test("shows seven of the eight modes locked", async () => {
    await renderApp({ settings: { isOnboarded: false } });

    await pressButton("Continue");

    expect(await screen.findAllByRole("radio", { name: /needs Pro/ })).toHaveLength(7);
  });
});

describe("a new home language", () => {
  async function setHomeLanguageToTamil() {
    await pressButton("Settings");
    await pressButton("Home language: English");
    await pickOption("Tamil, தமிழ்");
    await pressButton("Back");
  }

  test("is saved to the account", async () => {
    const { client } = await renderApp({ plan: "free" });

    await setHomeLanguageToTamil();

    await waitFor(async () =>
      expect((await client.get("/me")).body.user).toMatchObject({ homeLang: "ta" }),
    );
  });

  test("becomes the Camera tab's target", async () => {
    await renderApp();
    await openTab("Camera");

    await setHomeLanguageToTamil();

    expect(await screen.findByRole("button", { name: "Translate to: Tamil" })).toBeOnTheScreen();
  });

  test("leaves a Camera target that the user picked", async () => {
    await renderApp();
    await openTab("Camera");
    await pressButton("Translate to: English");
    await pickOption(/^Bengali/);

    await setHomeLanguageToTamil();

    expect(await screen.findByRole("button", { name: "Translate to: Bengali" })).toBeOnTheScreen();
  });
});

test("the speaker's gender from Settings reaches the model", async () => {
  await renderApp();
  await pressButton("Settings");
  await pressButton("I speak as: Not set");
  await pickOption("Woman");
  await pressButton("Back");

  await translateText("I don't eat meat or fish");

  expect(await screen.findByText("मैं मांस या मछली नहीं खाती।")).toBeOnTheScreen();
});

test("the dark theme applies at once", async () => {
  await renderApp();
  await pressButton("Settings");
  await pressButton("Theme: System");

  await pickOption("Dark");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#E6EAED" });
});

test("consent personalises the ad banner", async () => {
  await renderApp();
  await openTab("History");
  await pressButton("Settings");

  await pressControl("switch", "Personalised ads");
  await pressButton("Back");

  expect(await screen.findByText("Sample ad (personalised)")).toBeOnTheScreen();
});
