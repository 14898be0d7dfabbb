import { act, screen, waitFor } from "@testing-library/react-native";

import { insertTranslation } from "@/src/lib/data/translations";
import { createTestTranslation } from "@/tests/support/test-records";

import { loseNextResponse, setOnline } from "./support/fake-network";
import { savedImages } from "./support/fake-storage";
import { attachScan, expectRows } from "./support/history-actions";
import { renderApp } from "./support/render-app";
import { enterText, openTab, pressButton, setAppState } from "./support/user-actions";

const record = createTestTranslation({ starred: true });
const history = [record];

async function openDeletion() {
  await pressButton("Settings");
  await pressButton("Delete my data");
}

async function confirmDeletion() {
  await enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");
}

async function finishOnboarding() {
  await pressButton("Continue");
  await pressButton("Start translating");
}

describe("Delete my data", () => {
  test("check 11: empties the database and signs the user out", async () => {
    const { database, client } = await renderApp({ plan: "free", history });
    await openDeletion();

    await confirmDeletion();
    await finishOnboarding();
    await pressButton("Settings");

    expect(await screen.findByRole("button", { name: /^Sign in/ })).toBeOnTheScreen();
    expect(await database.selectRows("SELECT id FROM translations")).toEqual([]);
    expect((await client.get("/me")).body.code).toBe("account_deleted");
  });

  test("check 11: leaves both lists empty", async () => {
    await renderApp({ plan: "lifetime", history });
    await openTab("History");
    await expectRows(["Where is the station?"]);
    await openDeletion();

    await confirmDeletion();
    await finishOnboarding();

    await openTab("History");
    expect(await screen.findByText("No translations yet")).toBeOnTheScreen();
    await openTab("Phrasebook");
    expect(await screen.findByText("Star a translation to keep it here.")).toBeOnTheScreen();
  });

  test("deletes a scan's image", async () => {
    const { database } = await renderApp({ history });
    await attachScan(database, record.id);
    await openDeletion();

    await confirmDeletion();

    await screen.findByText("Which language is yours?");
    expect(savedImages.size).toBe(0);
  });

  test("works on a disk that stays full until the images are deleted", async () => {
    const { connection, database } = await renderApp({ history });
    await attachScan(database, record.id);
    const { runAsync } = connection;
    connection.runAsync = (...statement) =>
      savedImages.size > 0
        ? Promise.reject(new Error("database or disk is full"))
        : runAsync(...statement);
    await openDeletion();

    await confirmDeletion();

    expect(await screen.findByText("Your data has been deleted.")).toBeOnTheScreen();
  });

  test("finishes on the second try after the server's response was lost", async () => {
    await renderApp({ plan: "free" });
    await openDeletion();
    loseNextResponse("/me");
    await confirmDeletion();
    await screen.findByText(/^Can't reach Lehja/);

    await pressButton("Delete everything");

    expect(await screen.findByText("Your data has been deleted.")).toBeOnTheScreen();
  });

  test("waits for the word DELETE", async () => {
    await renderApp();
    await openDeletion();

    await enterText("Type DELETE to confirm", "DELET");

    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  test("does not refill a guest's quota", async () => {
    await renderApp({ usedCount: 3 });
    await openDeletion();

    await confirmDeletion();
    await finishOnboarding();

    expect(await screen.findByText("left today: 17")).toBeOnTheScreen();
  });

  test("changes nothing when the server is unreachable", async () => {
    const { database } = await renderApp({ plan: "free", history });
    await setOnline(false);
    await openDeletion();

    await confirmDeletion();

    expect(
      await screen.findByText("Can't reach Lehja, so nothing was deleted. Try again."),
    ).toBeOnTheScreen();
    expect(await database.selectRows("SELECT id FROM translations")).toHaveLength(1);
  });

  test("warns a Lifetime user", async () => {
    await renderApp({ plan: "lifetime" });

    await openDeletion();

    expect(
      await screen.findByText("You will lose Pro Lifetime with this account."),
    ).toBeOnTheScreen();
  });

  test("warns that it includes another account's records", async () => {
    const { database } = await renderApp();
    await insertTranslation(database, "other user", record);

    await openDeletion();

    expect(await screen.findByText(/^Another account's history/)).toBeOnTheScreen();
  });

  test("on another phone erases the account's records on this one", async () => {
    const { client, database } = await renderApp({ plan: "free", history });
    await setAppState("background");
    await act(() => client.sendRequest("DELETE", "/me"));

    await setAppState("active");

    await waitFor(async () =>
      expect(await database.selectRows("SELECT id FROM translations")).toEqual([]),
    );
  });
});
