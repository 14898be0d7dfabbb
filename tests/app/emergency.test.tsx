import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { speaker } from "./support/fake-audio";
import { sentRequests, setOnline } from "./support/fake-network";
import { renderApp } from "./support/render-app";
import {
  enterText,
  pickOption,
  pressButton,
  pressControl,
  setAppState,
} from "./support/user-actions";

const JAPANESE_AMBULANCE_PHRASE = "救急車を呼んでください。";
const TO_JAPANESE = { sourceLang: "detect", targetLang: "ja" };

let mockTimeZone: string;
jest.mock("expo-localization", () => ({
  ...jest.requireActual<object>("expo-localization"),
  getCalendars: () => [{ timeZone: mockTimeZone }],
}));

beforeEach(() => {
  mockTimeZone = "Asia/Kolkata";
});

async function openPhrases(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton("Emergency phrases");
  return app;
}

async function openNumbers() {
  await openPhrases();
  await pressButton("Emergency numbers");
}

async function pickJapanese() {
  await pressButton("Translate to: Hindi");
  await pickOption("Japanese, 日本語");
}

async function playFirstPhrase() {
  await fireEvent.press((await screen.findAllByRole("button", { name: "Play" }))[0]!);
  await waitFor(() => expect(speaker.sounds).toHaveLength(1));
}

describe("links", () => {
  test("shows the ambulance phrase full screen in Japanese in four taps, offline and without quota", async () => {
    await setOnline(false);
    await renderApp({ usedCount: 20 });
    expect(screen.getByText("left today: 0")).toBeOnTheScreen();

    await pressButton("Emergency phrases");
    await pressButton("Translate to: Hindi");
    await pickOption("Japanese, 日本語");
    await pressButton(/Please call an ambulance/);

    expect(
      await screen.findByRole("heading", { name: JAPANESE_AMBULANCE_PHRASE }),
    ).toBeOnTheScreen();
  });

  test("opens from the paywall", async () => {
    await renderApp();
    await pressButton("Situation: Casual");
    await pickOption("Emergency, needs Pro");

    await pressButton("Need help now? Emergency phrases are free");

    expect(await screen.findByText("Please call an ambulance.")).toBeOnTheScreen();
  });

  test("opens from the offline notice", async () => {
    await setOnline(false);
    await renderApp();

    await pressButton("Open emergency phrases");

    expect(await screen.findByText("Please call an ambulance.")).toBeOnTheScreen();
  });
});

describe("phrases", () => {
  test("are labelled as machine-translated", async () => {
    await openPhrases();

    expect(await screen.findByText(/^Machine-translated/)).toBeOnTheScreen();
  });

  test("open in Tamil and Japanese for a Tamil speaker in Japan", async () => {
    mockTimeZone = "Asia/Tokyo";

    await openPhrases({ settings: { homeLang: "ta" } });

    expect(await screen.findByText(JAPANESE_AMBULANCE_PHRASE)).toBeOnTheScreen();
    expect(screen.getByText("தயவுசெய்து ஆம்புலன்ஸை அழையுங்கள்.")).toBeOnTheScreen();
  });

  test("offer the local language when the pair lacks it", async () => {
    mockTimeZone = "Asia/Tokyo";
    await openPhrases({ pair: { sourceLang: "detect", targetLang: "th" } });

    await pressButton("Show in Japanese");

    expect(await screen.findByText(JAPANESE_AMBULANCE_PHRASE)).toBeOnTheScreen();
  });

  test("keep the picked pair after a restart", async () => {
    const app = await openPhrases();
    await pickJapanese();

    await app.restartApp();
    await pressButton("Emergency phrases");

    expect(await screen.findByText(JAPANESE_AMBULANCE_PHRASE)).toBeOnTheScreen();
  });

  test("leave the Translate pair unchanged", async () => {
    await openPhrases();
    await pickJapanese();

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Translate to: Hindi" })).toBeOnTheScreen();
  });

  test("play offline in the phone's voice", async () => {
    await setOnline(false);
    await openPhrases({ pair: TO_JAPANESE });

    await playFirstPhrase();

    expect(speaker.sounds).toMatchObject([
      { source: "phone", text: JAPANESE_AMBULANCE_PHRASE, language: "ja" },
    ]);
  });

  test("send no request, and so use no quota", async () => {
    const { getRemainingCount } = await renderApp();
    await waitFor(() => expect(sentRequests).toEqual(["GET /me"]));

    await pressButton("Emergency phrases");
    await pickJapanese();
    await playFirstPhrase();
    await pressButton(/Please call an ambulance/);

    expect(sentRequests).toEqual(["GET /me"]);
    expect(await getRemainingCount()).toBe(20);
  });
});

describe("allergy card", () => {
  test("appears once the user adds an allergy", async () => {
    await openPhrases({ pair: TO_JAPANESE });

    await pressButton("Add my allergies");
    await pressControl("checkbox", "Peanuts");
    await pressButton("Close");

    expect(await screen.findByText("I have a severe allergy: peanuts")).toBeOnTheScreen();
    expect(screen.getByText("重いアレルギーがあります：落花生（ピーナッツ）")).toBeOnTheScreen();
  });

  test("disappears once the user removes the last allergy", async () => {
    await openPhrases({ settings: { allergies: ["peanuts"] } });

    await pressButton("Edit my allergies");
    await pressControl("checkbox", "Peanuts");
    await pressButton("Close");

    expect(screen.queryByText(/I have a severe allergy/)).not.toBeOnTheScreen();
  });

  test("adds the request to avoid the ingredients in full screen", async () => {
    await openPhrases({ pair: TO_JAPANESE, settings: { allergies: ["peanuts"] } });

    await pressButton(/I have a severe allergy: peanuts/);

    expect(
      await screen.findByRole("heading", {
        name: /落花生.*これらを含む食べ物や薬は出さないでください/s,
      }),
    ).toBeOnTheScreen();
  });
});

describe("numbers", () => {
  test("open the dialler", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
    await openNumbers();

    await pressButton("Call 108: Ambulance");

    expect(openUrl).toHaveBeenCalledWith("tel:108");
  });

  test("say what to dial when the dialler does not open", async () => {
    jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("no handler for tel:"));
    await openNumbers();

    await pressButton("Call 112: All emergencies");

    expect(
      await screen.findByText("The call didn't start. Dial 112 on any phone."),
    ).toBeOnTheScreen();
  });

  test("follow a time zone that changed while the app was in the background", async () => {
    await openNumbers();

    await setAppState("background");
    mockTimeZone = "Asia/Tokyo";
    await setAppState("active");

    expect(await screen.findByRole("button", { name: "Country: Japan" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call 119: Ambulance and fire" })).toBeOnTheScreen();
  });

  test("change with the picked country", async () => {
    await openNumbers();

    await pressButton("Country: India");
    await enterText("Search countries", "dubai");
    await pickOption("United Arab Emirates");

    expect(await screen.findByRole("button", { name: "Call 998: Ambulance" })).toBeOnTheScreen();
  });

  test("return to the local country on the next visit", async () => {
    await openNumbers();
    await pressButton("Country: India");
    await pickOption("Japan");
    await pressButton("Close");
    await pressButton("Back");

    await pressButton("Emergency phrases");
    await pressButton("Emergency numbers");

    expect(await screen.findByRole("button", { name: "Country: India" })).toBeOnTheScreen();
  });

  test("are limited to 112 when the time zone matches no listed country", async () => {
    mockTimeZone = "America/Lima";

    await openNumbers();

    expect(await screen.findByRole("button", { name: "Pick a country" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Call \d/ })).toHaveAccessibleName(
      "Call 112: All emergencies",
    );
  });

  test("say so when the searched country is not listed", async () => {
    await openNumbers();
    await pressButton("Country: India");

    await enterText("Search countries", "Peru");

    expect(await screen.findByText("Lehja has no numbers for that country")).toBeOnTheScreen();
  });
});
