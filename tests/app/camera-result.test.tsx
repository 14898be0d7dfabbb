import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import {
  createAllergenFlag,
  createBlock,
  createDoseFlag,
  createMismatchFlag,
} from "@/tests/support/test-scan-blocks";

import { loadPhoto, scanMenu } from "./support/camera-actions";
import { speaker } from "./support/fake-audio";
import { renderApp } from "./support/render-app";
import { pressButton } from "./support/user-actions";

/** Where bbox [0.5, 0.25, 0.25, 0.25] of a 1200×400 image is drawn in a 360×480 view. */
const BLOCK_RECT = { left: 180, top: 210, width: 90, height: 30 };

function getOverlay(index = 0) {
  return screen.getAllByTestId("block-overlay", { includeHiddenElements: true })[index]!;
}

describe("the overlay", () => {
  test("draws a translation over its block", async () => {
    await renderApp();

    await scanMenu();

    expect(getOverlay()).toHaveTextContent("Tantanmen ¥950");
    expect(getOverlay()).toHaveStyle(BLOCK_RECT);
  });

  test.each([
    ["a third of the real size", { width: 400, height: 133 }],
    ["the size before the EXIF rotation", { width: 400, height: 1200 }],
  ])("follows the decoded image when the camera reports %s", async (_case, reportedSize) => {
    await renderApp();

    await scanMenu({}, { ...loadPhoto(), reportedSize });

    expect(getOverlay()).toHaveStyle(BLOCK_RECT);
  });

  test("is hidden while the original is shown", async () => {
    await renderApp();
    await scanMenu();

    await pressButton("Show original photo");

    expect(getOverlay()).toBeEmptyElement();
  });

  test("does not cover a block that was not translated", async () => {
    await renderApp();

    await scanMenu({ blocks: [createBlock("担々麺", "担々麺")] });

    expect(getOverlay()).toBeEmptyElement();
    expect(screen.getByText("Not translated")).toBeOnTheScreen();
  });

  test("lets a tall photo take the place of the notes", async () => {
    await renderApp();
    await scanMenu({}, { ...loadPhoto(), size: { width: 1200, height: 1600 } });

    await pressButton("Enlarge photo");

    expect(screen.queryByText("Spicy noodle soup.")).toBeNull();
    expect(screen.getByRole("button", { name: "Shrink photo" })).toBeOnTheScreen();
  });

  test("keeps the warning of a changed number below an enlarged photo", async () => {
    const blocks = [createBlock("2.5 मिली", "25 ml", [createMismatchFlag("2.5")])];
    await renderApp();
    await scanMenu({ blocks }, { ...loadPhoto(), size: { width: 1200, height: 1600 } });

    await pressButton("Enlarge photo");

    expect(screen.getByRole("alert", { name: /“2.5” is not the same/ })).toBeOnTheScreen();
  });
});

describe("the scene panel", () => {
  test("shows a warning in red", async () => {
    await renderApp();

    await scanMenu();

    expect(screen.getByRole("button", { name: /The iron plate is hot/ })).toHaveStyle({
      backgroundColor: "#FEE4E2",
    });
  });

  test("describes a dish under its name", async () => {
    await renderApp();

    await scanMenu();

    expect(screen.getAllByTestId("scene-note").at(-1)).toHaveTextContent(
      /TantanmenSpicy noodle soup\.$/,
    );
  });

  test("puts an allergen on the user's list first, and says so", async () => {
    await renderApp({ settings: { allergies: ["peanuts"] } });

    await scanMenu();

    expect(screen.getAllByTestId("scene-note")[0]).toHaveTextContent(
      /Peanuts: on your allergy list/,
    );
  });

  test("says when an allergen is in more blocks than the one that it quotes", async () => {
    const first = createAllergenFlag("peanuts", "Peanut");
    const second = createAllergenFlag("peanuts", "Groundnut");
    const blocks = [
      createBlock("मूंगफली चाट", "Peanut chaat", [first]),
      createBlock("मूंगफली चटनी", "Groundnut chutney", [second]),
    ];
    await renderApp();

    await scanMenu({ blocks, sceneNotes: [first] });

    expect(screen.getByText("Also found elsewhere in this photo (1 more)")).toBeOnTheScreen();
  });

  test("says only that a scan can miss allergens when it finds none", async () => {
    await renderApp({ settings: { allergies: ["milk"] } });

    await scanMenu({ sceneNotes: [] });

    expect(screen.getByText("A scan can miss allergens. Ask the staff.")).toBeOnTheScreen();
    expect(screen.queryByText(/milk/i)).toBeNull();
  });

  test("does not repeat a model's claim that a food is free of an allergen", async () => {
    await renderApp();

    await scanMenu({
      sceneNotes: [{ kind: "allergen", span: "soba", message: "Safe: no gluten." }],
    });

    expect(screen.getByTestId("scene-note")).toHaveTextContent(/AllergenFound in “soba”$/);
  });

  test("reports text that was left out", async () => {
    await renderApp();

    await scanMenu({ omittedBlockCount: 3 });

    expect(screen.getByText(/the last part was left out/)).toBeOnTheScreen();
  });

  test("reports text that could not be read", async () => {
    await renderApp();

    await scanMenu({ hasUnreadText: true });

    expect(screen.getByText(/couldn't read some of the text/)).toBeOnTheScreen();
  });

  test("explains the mark for a number that was not read", async () => {
    await renderApp();

    await scanMenu({ detectedLang: "hi", blocks: [createBlock("[?] गोली", "[?] tablet")] });

    expect(screen.getByText(/marks a number that Lehja couldn't read/)).toBeOnTheScreen();
  });

  test("shows a dose in the original photo", async () => {
    const dose = createDoseFlag("1 गोली");
    const blocks = [createBlock("दवा", "Medicine"), createBlock("1 गोली", "1 tablet", [dose])];
    await renderApp();
    await scanMenu({ detectedLang: "hi", blocks, sceneNotes: [dose] });

    await pressButton(/Check this number against the photo/);

    expect(getOverlay(1)).toBeEmptyElement();
    expect(getOverlay(1)).toHaveStyle({ outlineColor: "#B42318" });
    expect(getOverlay(0)).not.toHaveStyle({ outlineStyle: "solid" });
  });
});

describe("a block", () => {
  test("opens from the photo, and is copied", async () => {
    await renderApp();
    await scanMenu();

    await fireEvent.press(getOverlay(1));
    await pressButton("Copy");

    expect(await Clipboard.getStringAsync()).toBe("Contains sesame and peanuts");
  });

  test("opens from the list", async () => {
    await renderApp();
    await scanMenu();

    await pressButton(/担々麺 ¥950/);

    expect(screen.getByRole("heading", { name: "Scanned text" })).toBeOnTheScreen();
  });

  test("is played", async () => {
    await renderApp();
    await scanMenu({ blocks: [createBlock("出口", "Exit")] });

    await pressButton("Play");

    await waitFor(() => expect(speaker.sounds).toMatchObject([{ text: "Exit" }]));
  });

  test("warns when its number changed", async () => {
    await renderApp();

    await scanMenu({ blocks: [createBlock("2.5 मिली", "25 ml", [createMismatchFlag("2.5")])] });

    expect(
      screen.getByText("“2.5” is not the same in the original and the translation."),
    ).toBeOnTheScreen();
  });
});
