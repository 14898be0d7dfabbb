import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { speaker } from "./support/fake-audio";
import { sentRequests, setOnline } from "./support/fake-network";
import { savedImages } from "./support/fake-storage";
import {
  attachScan,
  expectRows,
  findRow,
  listRows,
  runRowAction,
  scrollToRow,
  signOut,
} from "./support/history-actions";
import { renderApp } from "./support/render-app";
import {
  enterText,
  openTab,
  pickOption,
  pressButton,
  pressControl,
  setAppState,
} from "./support/user-actions";

function getTimeDaysAgo(dayCount: number) {
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() - dayCount).toISOString();
}

const STATION = "Where is the station?";
const SCAN_ID = randomUUID();
const HISTORY = [
  { sourceText: STATION, starred: true, createdAt: getTimeDaysAgo(0) },
  {
    sourceText: "Two teas",
    targetText: "दो चाय",
    mode: "restaurant",
    createdAt: getTimeDaysAgo(1),
  },
  {
    id: SCAN_ID,
    sourceText: "No entry",
    targetText: "प्रवेश निषेध",
    inputType: "camera",
    createdAt: new Date(2025, 2, 1).toISOString(),
  },
] as const;

async function openHistory(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ history: [...HISTORY], ...options });
  await openTab("History");
  await screen.findByLabelText("Search history");
  return app;
}

test("check 7: searches the history offline, while Translate shows the offline notice", async () => {
  await openHistory();
  await setOnline(false);

  await enterText("Search history", "station");

  await expectRows([STATION]);
  await openTab("Translate");
  expect(await screen.findByText("Offline — translation needs a connection.")).toBeOnTheScreen();
});

test("groups the rows by day, newest first", async () => {
  await openHistory();

  const headings = screen.getAllByRole("heading").flatMap((heading) => heading.children);

  expect(headings).toEqual(["History", "Today", "Yesterday", "1 Mar 2025"]);
});

test("filters by situation", async () => {
  await openHistory();

  await pressButton("Filter: All situations");
  await pickOption("Restaurant");

  await expectRows(["Two teas"]);
});

test("filters by input type", async () => {
  await openHistory();

  await pressButton("Camera");

  await expectRows(["No entry"]);
});

test("offers the whole list when nothing matches", async () => {
  await openHistory();
  await enterText("Search history", "elephant");

  await pressButton("Show all");

  await expectRows([STATION, "Two teas", "No entry"]);
});

test("reopens a Pro situation's row on Free, without a request", async () => {
  await openHistory();

  await fireEvent.press(await findRow("Two teas"));

  expect(await screen.findByLabelText("Text to translate")).toHaveDisplayValue("Two teas");
  expect(screen.getByText("दो चाय")).toBeOnTheScreen();
  expect(sentRequests).not.toContain("POST /translate");
});

test("plays a row", async () => {
  await openHistory({ history: [{}] });

  await pressButton("Play");

  await waitFor(() => expect(speaker.sounds).toMatchObject([{ text: "स्टेशन कहाँ है?" }]));
});

test("warns of a lost allergy in its row", async () => {
  await openHistory({
    history: [
      { flags: [{ kind: "critical", category: "term_missing", span: "peanuts", message: "" }] },
    ],
  });

  expect(screen.getByText(/^The translation may have lost “peanuts”/)).toBeOnTheScreen();
});

test("keeps the loaded pages when a row far down the list changes", async () => {
  const history = Array.from({ length: 70 }, (_, index) => ({
    sourceText: `Phrase ${index}`,
    createdAt: new Date(2025, 2, 1, 12, -index).toISOString(),
  }));
  await openHistory({ history });
  await scrollToRow(40);
  await scrollToRow(60);

  await runRowAction("Phrase 62", "Add to phrasebook");

  await screen.findByLabelText(/^Phrase 62.*In your phrasebook/);
  expect(listRows()).not.toContain("Phrase 0");
});

test("renders no row again on a keystroke in Translate", async () => {
  await openHistory();
  await openTab("Translate");
  // Each render of a row formats its time.
  const formatTime = jest.spyOn(Date.prototype, "toLocaleTimeString");

  await enterText("Text to translate", "Good morning");

  expect(formatTime).not.toHaveBeenCalled();
});

describe("the ad banner", () => {
  test("shows on Free", async () => {
    await openHistory();

    expect(screen.getByText("Sample ad")).toBeOnTheScreen();
  });

  test("does not show on Pro", async () => {
    await openHistory({ plan: "lifetime" });

    expect(screen.queryByText("Sample ad")).not.toBeOnTheScreen();
  });

  test("does not keep running behind Voice", async () => {
    await openHistory();

    await openTab("Voice");

    expect(screen.queryByText("Sample ad", { includeHiddenElements: true })).toBeNull();
  });
});

describe("deleting a row", () => {
  test("Undo keeps the row and its image", async () => {
    const { database } = await openHistory();
    await attachScan(database, SCAN_ID);
    await runRowAction("No entry", "Delete");
    await expectRows([STATION, "Two teas"]);

    await pressButton("Undo");
    await setAppState("background");

    await expectRows([STATION, "Two teas", "No entry"]);
    expect(savedImages.size).toBe(1);
  });

  test("writes the tombstone and deletes the image when Undo expires", async () => {
    const { database } = await openHistory();
    await attachScan(database, SCAN_ID);

    await runRowAction("No entry", "Delete");

    await waitFor(() => expect(savedImages.size).toBe(0));
    expect(await database.selectRows("SELECT id FROM tombstones")).toEqual([{ id: SCAN_ID }]);
  });

  test("writes the tombstone at once when the app goes to the background", async () => {
    const { database } = await openHistory();
    await runRowAction("No entry", "Delete");

    await setAppState("background");

    expect(await database.selectRows("SELECT id FROM tombstones")).toEqual([{ id: SCAN_ID }]);
  });

  test("writes the tombstone for the account that signs out before Undo expires", async () => {
    const { database, userId, email } = await openHistory({ plan: "free" });
    await runRowAction("No entry", "Delete");

    await signOut(email);

    expect(await database.selectRows("SELECT ownerId FROM tombstones")).toEqual([
      { ownerId: userId },
    ]);
  });

  test("shows the row again, and says so, when the write fails", async () => {
    const { database } = await openHistory();
    await database.runScript("PRAGMA query_only = ON");

    await runRowAction("No entry", "Delete");
    await setAppState("background");

    expect(await screen.findByText(/^Couldn't delete/)).toBeOnTheScreen();
    await expectRows([STATION, "Two teas", "No entry"]);
  });

  test("hides it in the phrasebook too", async () => {
    await openHistory();

    await runRowAction(STATION, "Delete");
    await openTab("Phrasebook");

    expect(screen.getByText("Star a translation to keep it here.")).toBeOnTheScreen();
  });

  test("hides it in the suggestions too", async () => {
    await openHistory({ history: [{ sourceText: "Two teas" }, { sourceText: "Two coffees" }] });

    await runRowAction("Two teas", "Delete");
    await openTab("Translate");
    await enterText("Text to translate", "two");

    expect(listRows()).toEqual(["Two coffees"]);
  });
});

describe("Clear all", () => {
  test("keeps the phrasebook", async () => {
    await openHistory();

    await pressButton("Clear all");
    await pressButton("Clear history");

    await expectRows([STATION]);
  });

  test("deletes the phrasebook too when the box is ticked", async () => {
    await openHistory();

    await pressButton("Clear all");
    await pressControl("checkbox", "Also delete my phrasebook (1)");
    await pressButton("Clear history");

    expect(await screen.findByText("No translations yet")).toBeOnTheScreen();
  });

  test("deletes a scan's image", async () => {
    const { database } = await openHistory();
    await attachScan(database, SCAN_ID);

    await pressButton("Clear all");
    await pressButton("Clear history");

    await waitFor(() => expect(savedImages.size).toBe(0));
  });
});
