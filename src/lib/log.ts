const MAX_LINE_COUNT = 200;
const MAX_STACK_FRAME_COUNT = 5;

const lines: string[] = [];

/** Appends `event` to the log that users can share. `event` must hold no user text. */
export function recordEvent(event: string): void {
  lines.push(`${new Date().toISOString()} ${event}`);
  lines.splice(0, lines.length - MAX_LINE_COUNT);
}

/** Logs the type, code and stack of `error`. Its message is omitted, since it can quote user text. */
export function recordError(operation: string, error: unknown): void {
  if (!(error instanceof Error)) {
    recordEvent(`${operation} failed`);
    return;
  }
  const code = "code" in error ? ` (${String(error.code)})` : "";
  const frames = error.stack?.replace(error.message, "").match(/^ +at .*$/gm) ?? [];
  recordEvent(
    [`${operation} failed: ${error.name}${code}`, ...frames.slice(0, MAX_STACK_FRAME_COUNT)].join(
      "\n",
    ),
  );
}

/** Lets `task` run without awaiting it, and logs a rejection. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => recordError(operation, error));
}

export function getLogText(): string {
  return lines.join("\n");
}
