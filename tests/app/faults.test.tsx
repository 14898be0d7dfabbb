import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { ResultCard } from "@/src/lib/components/translate/result-card";
import { createSqliteConnection } from "@/tests/support/sqlite-connection";

import { backend, CHAT_PATH } from "./support/backend";
import { interceptNextRequest, loseNextResponse, setOnline } from "./support/fake-network";
import { renderApp } from "./support/render-app";
import { enterText, openTab, pressButton, translateText } from "./support/user-actions";

// The real card, which a test can make throw.
jest.mock("@/src/lib/components/translate/result-card", () => ({
  ResultCard: jest.fn(
    jest.requireActual<{ ResultCard: typeof ResultCard }>(
      "@/src/lib/components/translate/result-card",
    ).ResultCard,
  ),
}));

const TEXT = "Where is the station?";
const TRANSLATION = "स्टेशन कहाँ है?";

function answerNextTranslation(status: number, body: string) {
  interceptNextRequest("/translate", () => Promise.resolve(new Response(body, { status })));
}

describe("a failed request", () => {
  test.each<{ fault: string; arrange: () => unknown; message: string | RegExp }>([
    {
      fault: "a model that is loading",
      arrange: () => backend.model.queueResponse(CHAT_PATH, { status: 503, body: {} }),
      message: "Lehja isn't available right now. Try again in a moment.",
    },
    {
      fault: "a model that returns garbage twice",
      arrange: () => ["<<<", ">>>"].forEach((reply) => backend.model.queueChatReply(reply)),
      message: "Lehja couldn't get a reliable translation. Try again, or use simpler words.",
    },
    {
      fault: "a timeout",
      arrange: () => answerNextTranslation(504, '{"code":"inference_timeout","message":""}'),
      message: "That took too long. Try again.",
    },
    {
      fault: "a proxy's error page",
      arrange: () => answerNextTranslation(502, "<html>Bad Gateway</html>"),
      message: "Lehja isn't available right now. Try again in a moment.",
    },
    {
      fault: "a captive portal's page",
      arrange: () => answerNextTranslation(200, "<html>Log in to Wi-Fi</html>"),
      message: /^This network is blocking Lehja/,
    },
    {
      fault: "no connection",
      arrange: () => setOnline(false),
      message: "Offline — translation needs a connection.",
    },
  ])("explains $fault, and costs neither the draft nor quota", async ({ arrange, message }) => {
    const app = await renderApp();
    await arrange();

    await translateText(TEXT);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
    expect(await app.getRemainingCount()).toBe(20);
  });

  test("counts once when it is retried after a lost response", async () => {
    await renderApp();
    loseNextResponse("/translate");
    await translateText(TEXT);

    await pressButton("Retry");

    await screen.findByText(TRANSLATION);
    expect(screen.getByText("left today: 19")).toBeOnTheScreen();
  });
});

describe("Cancel", () => {
  test("stops the model's work and uses no quota", async () => {
    const app = await renderApp();
    const modelRequest = backend.model.holdNextRequest(CHAT_PATH);
    await translateText(TEXT);
    await act(() => modelRequest.received);

    await pressButton("Cancel");

    await act(() => modelRequest.closed);
    await waitFor(async () => expect(await app.getRemainingCount()).toBe(20));
  });

  test("and a second try count once when the server had already answered", async () => {
    await renderApp();
    const serverAnswer = new Promise((resolve) =>
      interceptNextRequest("/translate", (sendRequest, init) => {
        resolve(sendRequest());
        return new Promise((_resolve, reject) => init?.signal?.addEventListener("abort", reject));
      }),
    );
    await translateText(TEXT);
    await act(() => serverAnswer);
    await pressButton("Cancel");

    await pressButton("Translate");

    await screen.findByText(TRANSLATION);
    expect(screen.getByText("left today: 19")).toBeOnTheScreen();
  });

  test("keeps a late reply from replacing a newer result", async () => {
    await renderApp();
    let deliverLateReply = () => {};
    const lateBody = {
      targetText: TRANSLATION,
      detectedLang: "en",
      confidence: 1,
      flags: [],
      left: 19,
    };
    interceptNextRequest(
      "/translate",
      () => new Promise((resolve) => (deliverLateReply = () => resolve(Response.json(lateBody)))),
    );
    await translateText(TEXT);
    await pressButton("Cancel");
    await translateText("How much is this?");
    await screen.findByText("यह कितने का है?");

    await act(() => deliverLateReply());

    expect(screen.getByHintText("Explains this wording")).toHaveTextContent(/^यह कितने का है\?/);
  });
});

describe("storage", () => {
  test("the draft survives a restart", async () => {
    const app = await renderApp();
    await enterText("Text to translate", TEXT);
    await waitFor(async () => expect(await AsyncStorage.getItem("persist:draft")).toContain(TEXT));

    await app.restartApp();

    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  test("a translation still shows when the disk is full", async () => {
    const { connection } = await renderApp();
    await connection.execAsync("PRAGMA query_only = ON");

    await translateText(TEXT);

    expect(await screen.findByText(TRANSLATION)).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved to history/)).toBeOnTheScreen();
  });

  test("an invalid setting returns to its default, and the others stay", async () => {
    await renderApp({ settings: { homeLang: "not-a-language", allergies: ["peanuts"] } });

    await pressButton("Settings");

    expect(await screen.findByRole("button", { name: "Home language: English" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "My allergies: Peanuts" })).toBeOnTheScreen();
  });

  test("unreadable settings restart onboarding, and history stays", async () => {
    const app = await renderApp({ history: [{ targetText: TRANSLATION }] });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem("persist:settings")).toContain("theme"),
    );
    await AsyncStorage.setItem("persist:settings", '{"isOnboarded":"tr');

    await app.restartApp();
    await pressButton("Continue");
    await pressButton("Start translating");
    await openTab("History");

    expect(await screen.findByText(TRANSLATION)).toBeOnTheScreen();
  });

  test("a failed migration shows an error, and Retry starts the app", async () => {
    const connection = createSqliteConnection();
    await connection.execAsync("CREATE TABLE scans (conflictingColumn TEXT)");
    await renderApp({ services: { openSqlite: () => Promise.resolve(connection) } });
    expect(screen.getByRole("heading", { name: "Lehja couldn't start" })).toBeOnTheScreen();

    await connection.execAsync("DROP TABLE scans");
    await pressButton("Retry");

    expect(await screen.findByLabelText("Text to translate")).toBeOnTheScreen();
  });
});

test("a render error in one screen leaves the other tabs usable", async () => {
  jest.spyOn(console, "error").mockImplementation();
  await renderApp();
  const throwRenderError = () => {
    throw new Error("render failed");
  };

  await jest.mocked(ResultCard).withImplementation(throwRenderError, async () => {
    await translateText(TEXT);
    expect(
      await screen.findByRole("heading", { name: "This screen stopped working" }),
    ).toBeOnTheScreen();
  });

  await openTab("History");
  expect(await screen.findByText(TRANSLATION)).toBeOnTheScreen();
});
