// A worker thread does not inherit the main thread's TypeScript loader on Node 20 or under Vitest.
import { register } from "tsx/esm/api";

register();

export const { runOcrTask } = await import("./run-ocr-task.ts");
