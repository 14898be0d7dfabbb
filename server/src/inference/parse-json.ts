/** Returns undefined if `text` is not JSON, so that the caller's schema rejects it like any other value. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
