import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import type { Installation } from "../../tests/browser/preview";
import type { TestApi } from "../../tests/support/test-api";
import type { TestClient } from "../../tests/support/test-client";

/** Lets sheets and screen transitions finish. */
export const ANIMATION_DURATION_MS = 900;

export type SceneContext = {
  page: Page;
  api: TestApi;
  /** Calls the API as the page's user. */
  client: TestClient;
  /** The strings of the app language that is being captured. */
  t: TFunction;
  pressControl: (role: Parameters<Page["getByRole"]>[0], name: string | RegExp) => Promise<void>;
};

/** One screen in one state. `prepare` starts on the first screen, and navigates as a user would. */
export type Scene = Installation & {
  name: string;
  prepare?: (context: SceneContext) => Promise<unknown>;
};
