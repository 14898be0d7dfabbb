import { randomUUID } from "node:crypto";

type RequestOptions = { headers?: Record<string, string>; signal?: AbortSignal };
type Identity = { deviceId?: string; sessionToken?: string };

export type TestClient = ReturnType<typeof createTestClient>;

/** Returns a JSON client for one device. Without a `sessionToken` it calls as a guest. */
export function createTestClient(
  api: { url: string },
  { deviceId = randomUUID(), sessionToken }: Identity = {},
) {
  const headers: Record<string, string> = { "X-Device-Id": deviceId };
  if (sessionToken !== undefined) {
    headers.Authorization = `Bearer ${sessionToken}`;
  }

  async function sendRequest<Body = Record<string, unknown>>(
    method: string,
    path: string,
    body?: unknown,
    options: RequestOptions = {},
  ) {
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(api.url + path, {
      method,
      headers: {
        ...headers,
        ...(isJson && { "Content-Type": "application/json" }),
        ...options.headers,
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
      signal: options.signal,
    });
    const text = await response.text();
    return { status: response.status, body: (text === "" ? {} : JSON.parse(text)) as Body };
  }

  return {
    deviceId,
    headers,
    sendRequest,
    get: <Body = Record<string, unknown>>(path: string) => sendRequest<Body>("GET", path),
    /** Sends `body` as JSON, or a `Uint8Array` as it is. */
    post: <Body = Record<string, unknown>>(
      path: string,
      body?: unknown,
      options?: RequestOptions,
    ) => sendRequest<Body>("POST", path, body, options),
  };
}
