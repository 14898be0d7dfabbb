import { translationSchema } from "@lehja/contract";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";

import { fromRow, type TranslationRow } from "@/src/lib/data/translation-rows";
import { phoneImageStorage, type ImageStorage } from "@/src/lib/services/image-storage";
import { createDoseFlag } from "@/tests/support/test-scan-blocks";

import { scanMenu, waitForScan } from "./support/camera-actions";
import { setOnline } from "./support/fake-network";
import { cacheFiles, savedImages } from "./support/fake-storage";
import { renderApp } from "./support/render-app";
import { openTab, pressButton } from "./support/user-actions";

type App = Awaited<ReturnType<typeof renderApp>>;

async function listTranslations({ database }: App) {
  return (
    await database.selectRows<TranslationRow>("SELECT * FROM translations ORDER BY rowid")
  ).map(fromRow);
}

function getShownImage() {
  const photo = within(screen.getByRole("img", { name: "Scanned photo" }));
  return photo.getByTestId("scan-image", { includeHiddenElements: true });
}

async function starFirstBlock() {
  await fireEvent.press(screen.getAllByRole("button", { name: "Add to phrasebook" })[0]!);
}

async function openStoredScan() {
  await openTab("History");
  await pressButton(/Tantanmen/);
  await pressButton("Open the full scan");
  await waitForScan();
}

async function clearHistory() {
  await openTab("History");
  await pressButton("Clear all");
  await pressButton("Clear history");
}

describe("the history item", () => {
  test("holds the joined blocks, in a form that syncs", async () => {
    const app = await renderApp();

    await scanMenu();

    expect(translationSchema.array().parse(await listTranslations(app))).toMatchObject([
      {
        sourceText: "担々麺 ¥950\nごま・落花生使用",
        sourceLang: "ja",
        targetText: "Tantanmen ¥950\nContains sesame and peanuts",
        inputType: "camera",
      },
    ]);
  });

  test.each([{ hasUnreadText: true }, { omittedBlockCount: 1 }])(
    "warns of missing text after a scan with %j",
    async (response) => {
      await renderApp();
      await scanMenu(response);

      await openTab("History");

      expect(await screen.findByText(/Part of the original may be missing/)).toBeOnTheScreen();
    },
  );

  test("does not pass its missing-text warning on to a starred block", async () => {
    await renderApp();
    await scanMenu({ hasUnreadText: true });
    await starFirstBlock();

    await openTab("Phrasebook");
    await screen.findByRole("button", { name: /Tantanmen/ });

    expect(screen.queryByText(/Part of the original may be missing/)).toBeNull();
  });

  test("opens its full scan offline after a restart", async () => {
    const app = await renderApp();
    await scanMenu();
    await setOnline(false);
    await app.restartApp();

    await openStoredScan();

    expect(screen.getByText("Spicy noodle soup.")).toBeOnTheScreen();
  });

  test("from another phone has no thumbnail, and still asks to check a dose", async () => {
    await renderApp({
      history: [
        { inputType: "camera", sourceText: "1 tablet", flags: [createDoseFlag("1 tablet")] },
      ],
    });

    await openTab("History");
    await pressButton(/1\stablet/);

    expect(await screen.findByText("Check this number against the photo")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Open the full scan" })).toBeNull();
  });

  test("takes the shown scan with it when it is deleted", async () => {
    await renderApp();
    await scanMenu();

    await clearHistory();
    await openTab("Camera");

    expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  });

  test("is not created for a scan in the target language", async () => {
    const app = await renderApp();

    await scanMenu({ detectedLang: "en", isSameLanguage: true });

    expect(await listTranslations(app)).toEqual([]);
    expect(savedImages.size).toBe(0);
  });
});

describe("saving a block", () => {
  test("stars it as its own translation", async () => {
    const app = await renderApp();
    await scanMenu();

    await starFirstBlock();

    await screen.findByRole("button", { name: "Remove from phrasebook" });
    expect(await listTranslations(app)).toMatchObject([
      { starred: false },
      { sourceText: "担々麺 ¥950", targetText: "Tantanmen ¥950", starred: true },
    ]);
  });

  test("again after removing it adds no second copy", async () => {
    const app = await renderApp();
    await scanMenu();
    await starFirstBlock();
    await pressButton("Remove from phrasebook");

    await starFirstBlock();

    await screen.findByRole("button", { name: "Remove from phrasebook" });
    expect(await listTranslations(app)).toHaveLength(2);
  });
});

describe("with full storage", () => {
  test("the result shows, and says that it was not saved", async () => {
    const app = await renderApp();
    await app.database.runScript("PRAGMA query_only = ON");

    await scanMenu();

    expect(screen.getByText("Tantanmen ¥950")).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved to history/)).toBeOnTheScreen();
  });

  test("saving a block reports the failure", async () => {
    const app = await renderApp();
    await scanMenu();
    await app.database.runScript("PRAGMA query_only = ON");

    await starFirstBlock();

    expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
  });

  test("the text is kept when the image does not fit", async () => {
    const saveImage = () => Promise.reject(new Error("no space left on device"));
    const app = await renderApp({
      services: { imageStorage: { ...phoneImageStorage, saveImage } },
    });

    await scanMenu();

    expect(screen.getByText(/^Saved to history without the photo/)).toBeOnTheScreen();
    expect(await listTranslations(app)).toHaveLength(1);
    expect(await app.database.selectRows("SELECT * FROM scans")).toEqual([]);
  });
});

test("the image is kept out of the image cache", async () => {
  await renderApp();

  await scanMenu();

  expect(getShownImage()).toHaveProp("cachePolicy", "none");
});

test("the photo of a scan that was killed is deleted at the next start", async () => {
  const app = await renderApp();
  cacheFiles.set("file:///cache/photo.jpg", new Uint8Array());

  await app.restartApp();

  expect(cacheFiles.size).toBe(0);
});

describe("after the document directory moves", () => {
  const movedDirectory = new Directory("file:///mock/updated-document/");
  const imageStorage: ImageStorage = {
    ...phoneImageStorage,
    // The fake camera writes to `cacheFiles`, so its file is first put into expo-file-system's mock.
    async saveImage(id, sourceUri) {
      const file = new File(sourceUri);
      file.create({ intermediates: true });
      await file.write(cacheFiles.get(sourceUri)!);
      await phoneImageStorage.saveImage(id, sourceUri);
    },
  };

  function listImageUris() {
    return new Directory(movedDirectory, "scans").list().map(({ uri }) => uri);
  }

  beforeEach(async () => {
    const app = await renderApp({ services: { imageStorage } });
    await scanMenu();
    movedDirectory.create({ intermediates: true });
    await new Directory(Paths.document, "scans").move(movedDirectory);
    jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory);
    await app.restartApp();
  });

  afterEach(() => movedDirectory.delete());

  test("the scan's image still loads", async () => {
    await openStoredScan();

    expect(getShownImage()).toHaveProp("source", [{ uri: listImageUris()[0] }]);
  });

  test("the scan's image is still deleted", async () => {
    expect(listImageUris()).toHaveLength(1);

    await clearHistory();

    await waitFor(() => expect(listImageUris()).toEqual([]));
  });
});
