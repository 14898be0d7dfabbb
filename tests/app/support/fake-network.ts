import { act } from "@testing-library/react-native";

import { backend } from "./backend";
import { collectPrivateValues } from "./log-privacy";

type NetworkListener = (state: { isConnected: boolean }) => void;
/** `sendRequest` forwards the request to the real API. */
type Interceptor = (sendRequest: () => Promise<Response>, init?: RequestInit) => Promise<Response>;

const listeners = new Set<NetworkListener>();
const interceptorsByPath = new Map<string, Interceptor>();
let isConnected = true;

/** The method and path of each request that the app has sent, such as "POST /translate". */
export const sentRequests: string[] = [];

export const expoNetworkMock = {
  getNetworkStateAsync: () => Promise.resolve({ isConnected }),
  addNetworkStateListener(listener: NetworkListener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export async function setOnline(isOnline: boolean) {
  isConnected = isOnline;
  await act(() => listeners.forEach((listener) => listener({ isConnected })));
}

/** Lets `intercept` answer the next request to `path`, as a faulty network would. */
export function interceptNextRequest(path: string, intercept: Interceptor) {
  interceptorsByPath.set(path, intercept);
}

/** The server handles the next request to `path`, but its response never arrives. */
export function loseNextResponse(path: string) {
  interceptNextRequest(path, async (sendRequest) => {
    await sendRequest();
    throw new TypeError("Network request failed");
  });
}

export async function fetchOverFakeNetwork(url: RequestInfo | URL, init?: RequestInit) {
  if (!isConnected) {
    throw new TypeError("Network request failed");
  }
  const { pathname } = new URL(url as string);
  const intercept = interceptorsByPath.get(pathname);
  const sendRequest = () => backend.fetch(url, init);
  interceptorsByPath.delete(pathname);
  collectPrivateValues(init);
  sentRequests.push(`${init?.method} ${pathname}`);
  return intercept ? intercept(sendRequest, init) : sendRequest();
}

export function resetNetwork() {
  isConnected = true;
  sentRequests.length = 0;
  interceptorsByPath.clear();
}
