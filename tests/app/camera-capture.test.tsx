import { act, screen } from "@testing-library/react-native";
import { PermissionStatus } from "expo";
import { BackHandler, Linking } from "react-native";

import { backend, CHAT_PATH } from "./support/backend";
import {
  answerNextScan,
  capturePhoto,
  loadPhoto,
  queueScan,
  scanMenu,
} from "./support/camera-actions";
import { fakeCamera } from "./support/fake-camera";
import { loseNextResponse, sentRequests, setOnline } from "./support/fake-network";
import { cacheFiles } from "./support/fake-storage";
import { renderApp } from "./support/render-app";
import { enterText, openTab, pickOption, pressButton, setAppState } from "./support/user-actions";

const AMBER = "#FFEFC7";

async function pickLanguage(buttonName: string, language: string) {
  await pressButton(buttonName);
  await enterText("Search languages", language);
  await pickOption(new RegExp(`^${language}`));
}

async function setTargetToHindi() {
  await openTab("Camera");
  await pickLanguage("Translate to: English", "Hindi");
}

describe("through real OCR", () => {
  test("check 6: a label that says “contains peanuts” gets an amber allergen note", async () => {
    await renderApp({ plan: "pro_monthly" });
    await setTargetToHindi();
    backend.model.queueChatReply({
      detectedLang: "en",
      blocks: [{ index: 0, targetText: "इसमें मूंगफली है" }],
      sceneNotes: [],
    });

    await capturePhoto(loadPhoto("peanut-label.jpg"));

    const note = await screen.findByTestId("scene-note");
    expect(note).toHaveTextContent(/PeanutsFound in “Contains peanuts”/);
    expect(note).toHaveStyle({ backgroundColor: AMBER });
    expect(screen.getByRole("heading", { name: "English → Hindi" })).toBeOnTheScreen();
  });

  test("a label in the target language shows its allergen and is not counted", async () => {
    const app = await renderApp();

    await capturePhoto(loadPhoto("peanut-label.jpg"));

    expect(await screen.findByText("Already in English")).toBeOnTheScreen();
    expect(screen.getByText("Peanuts")).toBeOnTheScreen();
    expect(await app.getRemainingCount()).toBe(20);
  });

  test("a blank wall has no readable text and is not counted", async () => {
    const app = await renderApp();

    await capturePhoto(loadPhoto("blank-wall.jpg"));

    expect(await screen.findByText("No readable text")).toBeOnTheScreen();
    expect(await app.getRemainingCount()).toBe(20);
  });

  test("Retry recovers the day's last scan after its response was lost", async () => {
    await renderApp({ usedCount: 19 });
    await setTargetToHindi();
    loseNextResponse("/scan");
    await capturePhoto();

    await pressButton("Retry");

    expect(await screen.findByRole("heading", { name: "English → Hindi" })).toBeOnTheScreen();
  });

  test("Cancel stops the request and deletes the photo", async () => {
    await renderApp();
    await setTargetToHindi();
    const modelRequest = backend.model.holdNextRequest(CHAT_PATH);
    await capturePhoto();
    await screen.findByRole("progressbar", { name: "Reading and translating…" });
    await act(() => modelRequest.received);

    await pressButton("Cancel");

    await act(() => modelRequest.closed);
    expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
    expect(cacheFiles.size).toBe(0);
  });
});

describe("the camera", () => {
  test("stops when the user leaves the tab", async () => {
    await renderApp();
    await openTab("Camera");
    await screen.findByTestId("camera-preview");

    await openTab("Translate");

    expect(screen.queryByTestId("camera-preview", { includeHiddenElements: true })).toBeNull();
  });

  test("turns the torch on", async () => {
    await renderApp();
    await openTab("Camera");
    const preview = await screen.findByTestId("camera-preview");

    await pressButton("Turn torch on");

    expect(preview).toHaveProp("enableTorch", true);
  });

  test("offers the gallery when it cannot start", async () => {
    fakeCamera.canStart = false;
    await renderApp();

    await openTab("Camera");

    expect(await screen.findByText("The camera didn't start")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeOnTheScreen();
  });

  test("reports a failed capture", async () => {
    await renderApp();
    await openTab("Camera");

    await pressButton("Take photo");

    expect(await screen.findByText("Couldn't get that photo. Try again.")).toBeOnTheScreen();
  });

  test("returns on Android's Back", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp();
    await scanMenu();

    await act(addListener.mock.lastCall?.[1] as () => boolean);

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
  });
});

describe("with the permission denied", () => {
  beforeEach(async () => {
    fakeCamera.dialogAnswer = PermissionStatus.DENIED;
    await renderApp();
    await openTab("Camera");
    await screen.findByText("Camera access is off");
  });

  test("a gallery photo is translated", async () => {
    fakeCamera.photo = loadPhoto();
    void queueScan();

    await pressButton("Choose from gallery");

    expect(await screen.findByText("Tantanmen ¥950")).toBeOnTheScreen();
  });

  test("closing the gallery sends nothing", async () => {
    await pressButton("Choose from gallery");

    expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeEnabled();
    expect(sentRequests).not.toContain("POST /scan");
  });

  test("a link opens the system's settings", async () => {
    await pressButton("Open Settings");

    expect(jest.mocked(Linking).openSettings.mock.calls).toHaveLength(1);
  });

  test("the preview starts once the user has allowed it in the system's settings", async () => {
    await setAppState("background");
    fakeCamera.permission = PermissionStatus.GRANTED;
    await setAppState("active");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
  });
});

describe("the request", () => {
  test("compresses a detailed photo to about 500 KB, and leaves no temporary file", async () => {
    await renderApp();
    const encodeJpeg = (quality: number) => new Uint8Array(quality * 800_000);

    const request = await scanMenu({}, { encodeJpeg, size: { width: 8192, height: 6144 } });

    expect(request.byteCount).toBe(480_000);
    expect(cacheFiles.size).toBe(0);
  });

  test("hints at the Translate tab's other language", async () => {
    await renderApp({ settings: { homeLang: "hi" }, pair: { sourceLang: "ta", targetLang: "en" } });
    const fetchSpy = jest.spyOn(globalThis, "fetch");

    await scanMenu();

    expect(fetchSpy).toHaveBeenCalledWith(
      `${backend.url}/scan?sourceLang=detect&targetLang=en&mode=casual&homeLang=hi&hintLang=ta`,
      expect.anything(),
    );
  });

  test("is not sent for a file that is no image", async () => {
    await renderApp();

    await capturePhoto({ ...loadPhoto(), size: null });

    expect(await screen.findByText(/^Lehja can't open this image/)).toBeOnTheScreen();
    expect(sentRequests).not.toContain("POST /scan");
    expect(cacheFiles.size).toBe(0);
  });

  test("is retried for a photo that was taken offline", async () => {
    await renderApp();
    await setOnline(false);
    await capturePhoto();
    await screen.findByRole("button", { name: "Retry" });
    expect(screen.getByText("Offline — translation needs a connection.")).toBeOnTheScreen();

    await setOnline(true);
    void queueScan();
    await pressButton("Retry");

    expect(await screen.findByText("Tantanmen ¥950")).toBeOnTheScreen();
  });

  test("names a source language that cannot be read from a photo", async () => {
    await renderApp();
    await openTab("Camera");
    await pickLanguage("Translate from: Detect", "Amharic");

    await capturePhoto();

    expect(await screen.findByText(/^Lehja can't read Amharic from a photo/)).toBeOnTheScreen();
  });

  test("gets a new idempotency key when the same photo goes to another language", async () => {
    await renderApp();
    const firstRequest = await scanMenu({ detectedLang: "en", isSameLanguage: true });

    const secondRequest = queueScan({ detectedLang: "en" });
    await pickLanguage("Translate to…", "Hindi");

    expect(await screen.findByRole("heading", { name: "English → Hindi" })).toBeOnTheScreen();
    expect((await secondRequest).idempotencyKey).not.toBe(firstRequest.idempotencyKey);
  });
});

describe("the quota", () => {
  test("shows the count that a scan leaves", async () => {
    await renderApp();
    await scanMenu({ left: 7 });

    await pressButton("Back");

    expect(await screen.findByText("left today: 7")).toBeOnTheScreen();
  });

  test("opens the paywall instead of taking a photo when it is spent", async () => {
    await renderApp({ usedCount: 20 });

    await capturePhoto();

    expect(await screen.findByRole("heading", { name: "Lehja Pro" })).toBeOnTheScreen();
    expect(sentRequests).not.toContain("POST /scan");
  });

  test("opens the paywall when the server refuses the scan", async () => {
    await renderApp();
    void answerNextScan(429, { code: "quota_exceeded", message: "the quota is spent", left: 0 });

    await capturePhoto();

    expect(await screen.findByRole("heading", { name: "Lehja Pro" })).toBeOnTheScreen();
  });
});
