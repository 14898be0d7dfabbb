import { act, screen, waitFor } from "@testing-library/react-native";

import { backend, CHAT_PATH } from "./support/backend";
import { setOnline } from "./support/fake-network";
import { renderApp } from "./support/render-app";
import {
  enterText,
  openTab,
  pickOption,
  pressButton,
  requestCode,
  setAppState,
  signIn,
  translateText,
} from "./support/user-actions";

const SAVED_TEXT = "दवा की दुकान कहाँ है?";
const history = [{ sourceText: "Where is the pharmacy?", targetText: SAVED_TEXT, starred: true }];
const GUEST_CARD = "Sign in, Free plan · no account";

async function openSignIn() {
  await pressButton("Settings");
  await pressButton(GUEST_CARD);
}

/** Leaves the app on Settings. */
async function signOut() {
  await pressButton("Settings");
  await pressButton(/@lehja\.test/);
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await screen.findByRole("button", { name: GUEST_CARD });
}

async function openDeletion() {
  await pressButton("Settings");
  await pressButton("Delete my data");
}

async function confirmDeletion() {
  await enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");
}

describe("sign-in", () => {
  test("accepts an untidy address and a code pasted with a space", async () => {
    await renderApp();
    await openSignIn();

    const code = await requestCode(" User@Example.COM ");
    await enterText("Six-digit code", `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(
      await screen.findByRole("button", { name: "user@example.com, Free plan" }),
    ).toBeOnTheScreen();
  });

  test("names an invalid address", async () => {
    await renderApp();
    await openSignIn();

    await enterText("Email address", "asha@");
    await pressButton("Send code");

    expect(screen.getByText("Enter an email address like name@example.com.")).toBeOnTheScreen();
  });

  test("reports a wrong code, and offers to resend", async () => {
    await renderApp();
    await openSignIn();
    const code = await requestCode("wrong-code@lehja.test");

    await enterText("Six-digit code", code === "000000" ? "111111" : "000000");

    expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Send a new code/ })).toBeOnTheScreen();
  });

  test("sends a new code after the countdown", async () => {
    await renderApp();
    await openSignIn();
    await requestCode("resend@lehja.test");
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30_000);

    await pressButton("Send a new code");

    await waitFor(() =>
      expect(backend.sentCodes.filter(({ email }) => email === "resend@lehja.test")).toHaveLength(
        2,
      ),
    );
  });

  test("reports an unreachable server", async () => {
    await renderApp();
    await openSignIn();
    await setOnline(false);

    await enterText("Email address", "offline@lehja.test");
    await pressButton("Send code");

    expect(await screen.findByText("Couldn't sign in, try again")).toBeOnTheScreen();
  });

  test("adopts the guest's history", async () => {
    const { email, userId } = await backend.createAccount({ plan: "free" });
    const { database } = await renderApp({ history });
    await openSignIn();

    await signIn(email);

    await screen.findByRole("button", { name: `${email}, Free plan` });
    expect(await database.selectRows("SELECT ownerId FROM translations")).toEqual([
      { ownerId: userId },
    ]);
  });
});

describe("a session", () => {
  test("refreshes its expired token unnoticed", async () => {
    await renderApp({ plan: "pro_yearly", settings: { mode: "business" } });
    backend.clock.time = new Date(Date.now() + 2 * 60 * 60 * 1000);

    await translateText("How much is this?");

    expect(await screen.findByText("इसकी कीमत क्या है?")).toBeOnTheScreen();
  });

  test.each([
    ["is empty", () => Promise.resolve(null)],
    ["throws", () => Promise.reject(new Error("could not decrypt the value"))],
  ])("whose token store %s offers sign-in and keeps the history", async (_state, loadTokens) => {
    const tokenStorage = { loadTokens, saveTokens: jest.fn(), clearTokens: jest.fn() };
    await renderApp({ plan: "free", history, services: { tokenStorage } });
    expect(screen.getByRole("button", { name: "Sign in again" })).toBeOnTheScreen();

    await openTab("History");

    expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  test("saves a new home language to the account", async () => {
    const { client } = await renderApp({ plan: "free" });
    await pressButton("Settings");
    await pressButton("Home language: English");

    await pickOption("Tamil, தமிழ்");

    await waitFor(async () =>
      expect((await client.get("/me")).body.user).toMatchObject({ homeLang: "ta" }),
    );
  });
});

describe("sign-out", () => {
  test("hides the account's records from the next account", async () => {
    await renderApp({ plan: "free", history });
    await signOut();

    await pressButton(GUEST_CARD);
    await signIn("next-user@lehja.test");
    await screen.findByRole("button", { name: /^next-user@/ });
    await pressButton("Back");
    await openTab("Phrasebook");

    expect(await screen.findByText("Star a translation to keep it here.")).toBeOnTheScreen();
  });

  test("keeps the account's records for its next sign-in", async () => {
    const { email } = await renderApp({ plan: "free", history });
    await signOut();

    await pressButton(GUEST_CARD);
    await signIn(email);
    await screen.findByRole("button", { name: `${email}, Free plan` });
    await pressButton("Back");
    await openTab("Phrasebook");

    expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  test("discards a translation in flight", async () => {
    const { database } = await renderApp({ plan: "free" });
    const modelRequest = backend.model.holdNextRequest(CHAT_PATH);
    await translateText("Where is the station?");
    await act(() => modelRequest.received);

    await signOut();

    await act(() => modelRequest.closed);
    expect(await database.selectRows("SELECT id FROM translations")).toEqual([]);
  });
});

describe("Delete my data", () => {
  test("check 11: empties the database and signs the user out", async () => {
    const { database, client } = await renderApp({ plan: "free", history });
    await openDeletion();

    await confirmDeletion();
    await pressButton("Continue");
    await pressButton("Start translating");
    await pressButton("Settings");

    expect(await screen.findByRole("button", { name: GUEST_CARD })).toBeOnTheScreen();
    expect(await database.selectRows("SELECT id FROM translations")).toEqual([]);
    expect((await client.get("/me")).body.code).toBe("account_deleted");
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
    await pressButton("Continue");
    await pressButton("Start translating");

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
