import { tokensSchema, type Tokens } from "@lehja/contract";

import { recordError } from "@/src/lib/log";
import type { TokenStorage } from "@/src/lib/services/token-storage";

import { createJsonParser, sendRequest, type HttpRequest } from "./http";
import { toFailure, type Failure } from "./request-error";

const REFRESH_TIMEOUT_MS = 10_000;

type Options = {
  apiUrl: string;
  deviceId: string;
  tokenStorage: TokenStorage;
  /** Called for each failed request, before its caller sees the error. */
  onFailure: (failure: Failure) => void;
};

/** Sends requests as this device and its signed-in user, and refreshes the user's tokens. */
export class Session {
  private readonly options: Options;
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private lastQueuedRequest: Promise<unknown> = Promise.resolve();
  /** Aborts when the user changes, so that no response reaches another user's state. */
  private controller = new AbortController();

  constructor(options: Options) {
    this.options = options;
  }

  get hasTokens(): boolean {
    return this.tokens !== null;
  }

  /** Loads the stored tokens. A restored backup can hold tokens that this phone cannot decrypt. */
  async loadTokens(): Promise<void> {
    try {
      this.tokens = await this.options.tokenStorage.loadTokens();
    } catch (error) {
      recordError("load tokens", error);
    }
  }

  /** Switches to the user of `tokens`, or to a guest, and cancels the requests in flight. */
  async replaceTokens(tokens: Tokens | null): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    await this.storeTokens(tokens);
  }

  async sendRequest<Result>(request: HttpRequest<Result>): Promise<Result> {
    try {
      return await this.sendWithRefresh({
        ...request,
        signals: [this.controller.signal, ...(request.signals ?? [])],
      });
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code !== "cancelled") {
        recordError(`${request.method} ${request.path}`, error);
        this.options.onFailure(failure);
      }
      throw error;
    }
  }

  /** Sends `request` once every earlier queued request has ended. A change of user cancels it too. */
  enqueueRequest<Result>(request: Omit<HttpRequest<Result>, "signals">): Promise<Result> {
    const signals = [this.controller.signal];
    const result = this.lastQueuedRequest.then(() => this.sendRequest({ ...request, signals }));
    this.lastQueuedRequest = Promise.allSettled([result]);
    return result;
  }

  /** Sends `request` once with the current tokens. A change of user does not cancel it. */
  sendOnce<Result>(request: HttpRequest<Result>): Promise<Result> {
    const { apiUrl, deviceId } = this.options;
    const authorization = this.tokens && { Authorization: `Bearer ${this.tokens.sessionToken}` };
    return sendRequest(apiUrl, {
      ...request,
      headers: { ...request.headers, "X-Device-Id": deviceId, ...authorization },
    });
  }

  private async sendWithRefresh<Result>(request: HttpRequest<Result>): Promise<Result> {
    const sentTokens = this.tokens;
    try {
      return await this.sendOnce(request);
    } catch (error) {
      if (sentTokens === null || toFailure(error).code !== "unauthorized") {
        throw error;
      }
    }
    // A parallel request may have refreshed the tokens already, or be refreshing them.
    if (this.tokens === sentTokens) {
      this.pendingRefresh ??= this.refreshTokens(sentTokens);
    }
    await this.pendingRefresh;
    return this.sendOnce(request);
  }

  private async refreshTokens({ refreshToken }: Tokens): Promise<void> {
    try {
      const tokens = await this.sendOnce({
        method: "POST",
        path: "/auth/refresh",
        json: { refreshToken },
        timeoutMs: REFRESH_TIMEOUT_MS,
        signals: [this.controller.signal],
        parseBody: createJsonParser(tokensSchema),
      });
      await this.storeTokens(tokens);
    } finally {
      this.pendingRefresh = null;
    }
  }

  private async storeTokens(tokens: Tokens | null): Promise<void> {
    const { tokenStorage } = this.options;
    this.tokens = tokens;
    try {
      await (tokens ? tokenStorage.saveTokens(tokens) : tokenStorage.clearTokens());
    } catch (error) {
      // The session continues from memory until the app restarts.
      recordError("store tokens", error);
    }
  }
}
