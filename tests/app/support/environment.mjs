import ExpoEnvironment from "jest-expo/src/preset/nativeEnvironment.js";
import { register } from "tsx/esm/api";

// The server needs Node's own module system and globals, so it loads outside Jest's sandbox.
const loader = register({ namespace: "backend" });

/** Starts the real API for each test file, and exposes it as the global `backend`. */
export default class BackendEnvironment extends ExpoEnvironment {
  async setup() {
    await super.setup();
    const { startBackend } = await loader.import("./start-backend.ts", import.meta.url);
    this.global.backend = await startBackend();
  }

  async teardown() {
    await this.global.backend?.close();
    await super.teardown();
  }
}
