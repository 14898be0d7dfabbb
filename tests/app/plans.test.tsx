import { act, screen } from "@testing-library/react-native";

import { createFakeBilling } from "@/dev/fakeBilling";
import { createFakePurchase, createFakeReceipt } from "@/dev/fakeReceipt";
import { unavailableBilling } from "@/src/lib/services/billing";

import { backend } from "./support/backend";
import { interceptNextRequest, loseNextResponse, setOnline } from "./support/fake-network";
import { renderApp } from "./support/render-app";
import {
  enterText,
  pickOption,
  pressButton,
  setAppState,
  signIn,
  translateText,
} from "./support/user-actions";

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

async function openPaywall() {
  await pressButton("Situation: Casual");
  await pickOption("Medical, needs Pro");
}

function findMode(name: string) {
  return screen.findByRole("button", { name: `Situation: ${name}` });
}

async function renderSubscriber() {
  await renderApp({ plan: "free" });
  await openPaywall();
  await pressButton("Buy Yearly for ₹1,499");
  await findMode("Medical");
  await pressButton("Settings");
}

describe("the paywall", () => {
  test("lists the three products with the store's prices", async () => {
    await renderApp();

    await openPaywall();

    expect(await screen.findByRole("radio", { name: /^Monthly, ₹199/ })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Yearly, ₹1,499/ })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Lifetime, ₹3,999/ })).toBeOnTheScreen();
  });

  test("carries a guest through sign-in and purchase, back to the draft", async () => {
    await renderApp();
    await enterText("Text to translate", "I have a fever");
    await openPaywall();
    await pickOption(/^Lifetime/);

    await pressButton("Sign in to continue");
    await signIn("buyer@lehja.test");
    await pressButton("Buy Lifetime for ₹3,999");

    expect(await findMode("Medical")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("I have a fever")).toBeOnTheScreen();
  });

  test("closes when a guest signs in to a Pro account through Restore", async () => {
    const { email } = await backend.createAccount({ plan: "lifetime" });
    await renderApp();
    await openPaywall();

    await pressButton("Restore");
    await signIn(email);

    expect(await findMode("Medical")).toBeOnTheScreen();
  });

  test("stays open without an error when the buyer cancels", async () => {
    await renderApp({ plan: "free", services: createFakeBilling(() => Promise.resolve("Cancel")) });
    await openPaywall();

    await pressButton(/^Buy Yearly/);

    expect(
      await screen.findByRole("button", { name: /^Buy Yearly/, busy: false }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("reports a failed purchase", async () => {
    await renderApp({ plan: "free", services: createFakeBilling(() => Promise.resolve("Fail")) });
    await openPaywall();

    await pressButton(/^Buy Yearly/);

    expect(await screen.findByText(/^The purchase didn't finish/)).toBeOnTheScreen();
  });

  test("restores a purchase that never reached the server", async () => {
    await renderApp({ plan: "free" });
    await openPaywall();
    interceptNextRequest("/purchases", () =>
      Promise.reject(new TypeError("Network request failed")),
    );
    await pressButton(/^Buy Yearly/);
    await screen.findByText(/^The purchase didn't finish/);

    await pressButton("Restore");

    expect(await findMode("Medical")).toBeOnTheScreen();
  });

  test("opens when the server refuses a mode that the cached plan allows", async () => {
    const { userId } = await renderApp({ plan: "lifetime", settings: { mode: "business" } });
    await translateText("How much is this?");
    await screen.findByText("इसकी कीमत क्या है?");
    await act(() => backend.grantPlan(userId, "free"));
    loseNextResponse("/me");

    await pressButton("Translate");

    expect(await screen.findByRole("button", { name: /^Buy Yearly/ })).toBeOnTheScreen();
  });

  test("says when there is nothing to restore", async () => {
    await renderApp({ plan: "free" });
    await openPaywall();

    await pressButton("Restore");

    expect(await screen.findByText("No purchase was found for this account.")).toBeOnTheScreen();
  });

  test("says that purchases are unavailable with the release billing", async () => {
    await renderApp({ services: { billing: unavailableBilling } });

    await openPaywall();

    expect(await screen.findByText(/^Purchases aren't available/)).toBeOnTheScreen();
  });
});

describe("a renewing subscription", () => {
  test("shows its renewal date", async () => {
    await renderSubscriber();

    expect(await screen.findByText(/^Pro Yearly · renews \d+ \w+ \d{4}$/)).toBeOnTheScreen();
  });

  test("keeps the saved mode when only the store knows of its renewal", async () => {
    const purchase = createFakePurchase("monthly", new Date(Date.now() - 31 * DAY_MS));
    const renewal = { ...purchase, purchasedAt: new Date().toISOString() };
    const getEntitlement = () =>
      Promise.resolve({ productId: renewal.productId, receipt: createFakeReceipt(renewal) });
    await setOnline(false);
    const { client } = await renderApp({
      plan: "free",
      settings: { mode: "travel" },
      services: { billing: { ...unavailableBilling, getEntitlement } },
    });
    await client.post("/purchases", { productId: "monthly", receipt: createFakeReceipt(purchase) });

    await setOnline(true);

    expect(await findMode("Travel")).toBeOnTheScreen();
  });

  test("blocks deletion until it is cancelled", async () => {
    await renderSubscriber();
    await pressButton("Delete my data");
    expect(await screen.findByText(/^Your subscription still renews/)).toBeOnTheScreen();

    await pressButton("Manage subscription");
    await screen.findByText(/^Pro Yearly · ends/);
    await pressButton("Delete my data");

    expect(await screen.findByLabelText("Type DELETE to confirm")).toBeOnTheScreen();
  });
});

describe("the cached plan", () => {
  async function renderOffline(plan: "pro_yearly" | "lifetime", cacheAgeHours: number) {
    await setOnline(false);
    await renderApp({
      plan,
      settings: { mode: "travel" },
      cachedAccount: { checkedAt: Date.now() - cacheAgeHours * HOUR_MS },
    });
  }

  test.each([
    ["pro_yearly", 71.9, "Travel"],
    ["pro_yearly", 72, "Casual"],
    ["lifetime", 10_000, "Travel"],
  ] as const)(
    "%s, after %d hours offline, uses the mode %s",
    async (plan, cacheAgeHours, expectedMode) => {
      await renderOffline(plan, cacheAgeHours);

      expect(await findMode(expectedMode)).toBeOnTheScreen();
    },
  );

  test("returns to the saved mode once a stale cache is rechecked", async () => {
    await renderOffline("pro_yearly", 100);

    await setOnline(true);

    expect(await findMode("Travel")).toBeOnTheScreen();
  });

  test("is Pro when the server says so, although the phone's clock is past its end", async () => {
    jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + 365 * DAY_MS);

    await renderApp({ plan: "pro_monthly", settings: { mode: "business" } });
    await translateText("How much is this?");

    expect(await screen.findByText("इसकी कीमत क्या है?")).toBeOnTheScreen();
    expect(await findMode("Business")).toBeOnTheScreen();
  });

  test("resets the saved mode on a confirmed downgrade", async () => {
    const { userId } = await renderApp({ plan: "pro_yearly", settings: { mode: "travel" } });
    async function changePlan(plan: "free" | "lifetime") {
      await setAppState("background");
      await act(() => backend.grantPlan(userId, plan));
      await setAppState("active");
    }
    await pressButton("Settings");

    await changePlan("free");
    await screen.findByText("Free plan");
    await changePlan("lifetime");
    await screen.findByText("Pro Lifetime");

    expect(screen.getByRole("button", { name: "Default situation: Casual" })).toBeOnTheScreen();
  });
});
