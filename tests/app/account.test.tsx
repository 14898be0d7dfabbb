import { act, screen, waitFor } from "@testing-library/react-native";

import { backend, CHAT_PATH } from "./support/backend";
import { capturePhoto } from "./support/camera-actions";
import { setOnline } from "./support/fake-network";
import { cacheFiles } from "./support/fake-storage";
import { openAccount, signOut } from "./support/history-actions";
import { renderApp } from "./support/render-app";
import {
  enterText,
  openTab,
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

describe("sign-in", () => {
  test("accepts an address with whitespace and capitals, and a code pasted with a space", async () => {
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

  test("reports an expired code", async () => {
    await renderApp();
    await openSignIn();
    const code = await requestCode("expired-code@lehja.test");
    backend.clock.time = new Date(Date.now() + 11 * 60 * 1000);

    await enterText("Six-digit code", code);

    expect(await screen.findByText(/^That code no longer works/)).toBeOnTheScreen();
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

  test("assigns the guest's history to the account", async () => {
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
  test("refreshes its expired token without an error", async () => {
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

  test("that has expired passes none of its records to the next account", async () => {
    const nextAccount = await backend.createAccount({ plan: "lifetime" });
    const { client } = await renderApp({ plan: "lifetime", history });
    await setAppState("background");
    await act(() => client.sendRequest("POST", "/auth/sign-out"));
    await setAppState("active");

    await pressButton("Sign in again");
    await signIn(nextAccount.email);
    await openAccount(nextAccount.email);
    await screen.findByText("Up to date");

    const { body } = await act(() => nextAccount.client.post("/sync", { cursor: 0, changes: [] }));
    expect(body.changes).toEqual([]);
  });

  test("is not resumed from the tokens that an uninstalled copy left in the keychain", async () => {
    await renderApp({ plan: "lifetime", cachedAccount: { user: null } });

    expect(await screen.findByText("left today: 20")).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  async function openPhrasebookAs(email: string) {
    await pressButton(GUEST_CARD);
    await signIn(email);
    await screen.findByRole("button", { name: `${email}, Free plan` });
    await pressButton("Back");
    await openTab("Phrasebook");
  }

  test("hides the account's records from the next account", async () => {
    const { email } = await renderApp({ plan: "free", history });
    await signOut(email);

    await openPhrasebookAs("next-user@lehja.test");

    expect(await screen.findByText("Star a translation to keep it here.")).toBeOnTheScreen();
  });

  test("keeps the account's records for its next sign-in", async () => {
    const { email } = await renderApp({ plan: "free", history });
    await signOut(email);

    await openPhrasebookAs(email);

    expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  test("discards a translation in flight", async () => {
    const { database, email } = await renderApp({ plan: "free" });
    const modelRequest = backend.model.holdNextRequest(CHAT_PATH);
    await translateText("Where is the station?");
    await act(() => modelRequest.received);

    await signOut(email);

    await act(() => modelRequest.closed);
    expect(await database.selectRows("SELECT id FROM translations")).toEqual([]);
  });

  test("discards a photo that waits for Retry", async () => {
    const { email } = await renderApp({ plan: "free" });
    await setOnline(false);
    await capturePhoto();
    await screen.findByRole("button", { name: "Retry" });

    await signOut(email);
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  });

  test("deletes the account's exported history from the cache", async () => {
    const { email } = await renderApp({ plan: "free" });
    cacheFiles.set("file:///cache/lehja-history.csv", new Uint8Array());

    await signOut(email);

    expect(cacheFiles.size).toBe(0);
  });
});
