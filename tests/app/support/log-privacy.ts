import { getLogText } from "@/src/lib/log";

import { backend } from "./backend";

const PRIVATE_FIELDS = [
  "text",
  "sourceText",
  "targetText",
  "note",
  "email",
  "code",
  "refreshToken",
];
/** A shorter text, such as "pain", can occur in a stack trace by chance. */
const MIN_VALUE_LENGTH = 6;

const privateValues = new Set<string>();

/** Remembers the user text, email, code and tokens of a request that the app sends. */
export function collectPrivateValues({ body, headers }: RequestInit = {}) {
  const { Authorization = "" } = headers as Record<string, string>;
  privateValues.add(Authorization.replace("Bearer ", ""));
  if (typeof body === "string") {
    JSON.parse(body, (field, value: unknown) => {
      if (PRIVATE_FIELDS.includes(field) && typeof value === "string") {
        privateValues.add(value);
      }
      return value;
    });
  }
}

/** Returns each remembered value that the server's log or the app's log contains. */
export function findLoggedPrivateValues() {
  // A six-digit code can occur in a timestamp or a process id by chance.
  const serverLog = backend.logLines.join("").replace(/"(time|pid)":\d+/g, "");
  const logs = serverLog + getLogText();
  return [...privateValues].filter(
    (value) => value.length >= MIN_VALUE_LENGTH && logs.includes(value),
  );
}
