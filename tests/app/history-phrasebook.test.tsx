import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { GUEST_OWNER_ID } from "@/src/lib/data/owners";
import { deleteAllTranslations } from "@/src/lib/data/translations";

import { sentRequests, setOnline } from "./support/fake-network";
import { cacheFiles } from "./support/fake-storage";
import { expectRows, findRow, listRows, runRowAction } from "./support/history-actions";
import { renderApp } from "./support/render-app";
import { enterText, openTab, pressButton, translateText } from "./support/user-actions";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const STATION = "Where is the station?";
const EMPTY_MESSAGE = "Star a translation to keep it here.";

async function openPhrasebook(note?: string) {
  const app = await renderApp({ history: [{ starred: true, note }, { sourceText: "Two teas" }] });
  await openTab("Phrasebook");
  return app;
}

async function readSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri = ""] = jest.mocked(shareAsync).mock.lastCall ?? [];
  return { uri, text: Buffer.from(cacheFiles.get(uri) ?? []).toString() };
}

test("check 8: a starred row enters the phrasebook, and stays in the history when it leaves", async () => {
  await renderApp({ history: [{}] });

  await openTab("History");
  await runRowAction(STATION, "Add to phrasebook");
  await openTab("Phrasebook");
  await expectRows([STATION]);
  await pressButton("More actions");
  await pressButton("Remove from phrasebook");

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  await openTab("History");
  await expectRows([STATION]);
});

test("Undo restores a removed entry with its note", async () => {
  await openPhrasebook("Ask at the gate");
  await runRowAction(STATION, "Remove from phrasebook");
  await screen.findByText(EMPTY_MESSAGE);

  await pressButton("Undo");

  expect(await screen.findByText("Ask at the gate")).toBeOnTheScreen();
});

test("searches only the starred translations", async () => {
  await openPhrasebook();

  await enterText("Search phrasebook", "teas");

  expect(await screen.findByText("No matches")).toBeOnTheScreen();
});

describe("a note", () => {
  async function typeNote(note: string) {
    const app = await openPhrasebook();
    await runRowAction(STATION, "Add note");
    await enterText("Your note", note);
    return app;
  }

  test("shows in its row once it is saved", async () => {
    await typeNote("Ask at the gate");

    await pressButton("Save");

    expect(await screen.findByText("Ask at the gate")).toBeOnTheScreen();
  });

  test("is kept when the user declines to discard it", async () => {
    await typeNote("Ask at the gate");
    await pressButton("Cancel");
    await screen.findByText("Discard your changes?");

    await pressButton("Cancel");

    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Ask at the gate");
  });

  test("is saved even if its entry was deleted while it was typed", async () => {
    const { database } = await typeNote("Ask at the gate");
    await deleteAllTranslations(database, GUEST_OWNER_ID, { includesStarred: true }, new Date());

    await pressButton("Save");

    expect(await screen.findByText("Ask at the gate")).toBeOnTheScreen();
  });

  test("is refused above 500 characters", async () => {
    await typeNote("a".repeat(501));

    expect(screen.getByText("This note is too long: 501 / 500 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("stays in the field when the save fails", async () => {
    const { database } = await typeNote("Ask at the gate");
    await database.runScript("PRAGMA query_only = ON");

    await pressButton("Save");

    expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Ask at the gate");
  });
});

describe("sharing", () => {
  test("sends one entry as text", async () => {
    const share = jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "sharedAction", activityType: undefined });
    await openPhrasebook();

    await runRowAction(STATION, "Share");

    expect(share).toHaveBeenCalledWith({ message: "Where is the station? → स्टेशन कहाँ है? (Casual)" });
  });

  test("sends the phrasebook as a text file", async () => {
    await openPhrasebook();

    await pressButton("Share phrasebook");
    await pressButton("Share as text");

    expect(await readSharedFile()).toEqual({
      uri: "file:///cache/lehja-phrasebook.txt",
      text: "Where is the station? → स्टेशन कहाँ है? (Casual)\n\n",
    });
  });

  test("exports the rows that match a search as CSV", async () => {
    await openPhrasebook();
    await openTab("History");
    await enterText("Search history", "teas");

    await pressButton("Share history");
    await pressButton("Export as a spreadsheet (CSV)");

    expect((await readSharedFile()).text).toMatch(/^\uFEFFOriginal,.*\r\nTwo teas,.*\r\n$/);
  });

  test("says when the file cannot be shared", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("the file is unreadable"));
    await openPhrasebook();

    await pressButton("Share phrasebook");
    await pressButton("Share as text");

    expect(await screen.findByText(/^Couldn't share the file/)).toBeOnTheScreen();
  });
});

describe("a suggestion on Translate", () => {
  test("shows its situation and languages", async () => {
    await renderApp({ history: [{ mode: "travel" }] });

    await enterText("Text to translate", "where is");

    expect(await screen.findByText("Travel · English → Hindi")).toBeOnTheScreen();
  });

  test.each([true, false])("opens without a request when isOnline is %s", async (isOnline) => {
    await renderApp({ history: [{}] });
    await setOnline(isOnline);
    await enterText("Text to translate", "where is");

    await fireEvent.press(await findRow(STATION));

    expect(await screen.findByText("English (detected) → Hindi")).toBeOnTheScreen();
    expect(sentRequests).not.toContain("POST /translate");
  });

  test("is hidden once the draft is translated", async () => {
    await renderApp({ history: [{ sourceText: "Thank you very much" }] });

    await translateText("Thank you");

    await screen.findByRole("button", { name: "Copy" });
    expect(listRows()).toEqual([]);
  });
});
