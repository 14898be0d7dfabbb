import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";

import Fastify, { type FastifyReply } from "fastify";

import { createCompletion, parseChatRequest, type FakeChatRequest } from "./chatProtocol";
import { createScanReply } from "./scanReply";
import { registerFakeSpeechRoutes } from "./speechRoutes";
import { createExplanationReply, createTranslationReply } from "./translationReply";

export const CHAT_PATH = "/v1/chat/completions";

const BODY_LIMIT_BYTES = 20 * 1024 * 1024;
const MAX_LOGGED_REQUEST_COUNT = 500;

type LoggedRequest = { path: string; headers: Record<string, unknown>; body: unknown };
type ScriptedResponse = { status?: number; contentType?: string; body: unknown };

/** Runs before the route. The route answers unless the interceptor has. */
type Interceptor = (reply: FastifyReply) => unknown;

type HeldRequest = {
  /** Resolves when the request arrives. */
  received: Promise<unknown>;
  /** Resolves when the response ends. Before `release`, that means the API server aborted. */
  closed: Promise<unknown>;
  /** Lets the request get its normal reply. */
  release: () => void;
};

/** Each `queue…` and `hold…` call applies to one later request on its path, in call order. */
type FakeModelServer = {
  baseUrl: string;
  /** The latest requests on every path, oldest first. */
  requests: LoggedRequest[];
  getChatRequests: () => FakeChatRequest[];
  /** Queues a chat completion whose content is `reply`, as JSON unless it is a string. */
  queueChatReply: (reply: object | string, finishReason?: string) => void;
  queueResponse: (path: string, response: ScriptedResponse) => void;
  queueConnectionReset: (path: string) => void;
  holdNextRequest: (path: string) => HeldRequest;
  /** Delays every reply, as a real model would. */
  setDelay: (delayMs: number) => void;
  /** Clears the request log, the queue and the delay. */
  reset: () => void;
  close: () => Promise<void>;
};

function createChatReply({ schemaName, data }: FakeChatRequest): object {
  switch (schemaName) {
    case "translation":
      return createTranslationReply(data);
    case "explanation":
      return createExplanationReply(data);
    case "scan":
      return createScanReply(data);
    default:
      throw new Error(`schema name "${schemaName}" has no fake reply`);
  }
}

/** Starts a loopback server that speaks the OpenAI-compatible protocol and answers with samples. */
export async function startFakeModelServer(): Promise<FakeModelServer> {
  const requests: LoggedRequest[] = [];
  const interceptorsByPath = new Map<string, Interceptor[]>();
  let replyDelayMs = 0;

  const app = Fastify({ bodyLimit: BODY_LIMIT_BYTES, forceCloseConnections: true });
  app.addHook("preHandler", async ({ url: path, headers, body }, reply) => {
    requests.push({ path, headers, body });
    if (requests.length > MAX_LOGGED_REQUEST_COUNT) {
      requests.shift();
    }
    const intercept = interceptorsByPath.get(path)?.shift();
    if (replyDelayMs > 0) {
      await setTimeout(replyDelayMs);
    }
    await intercept?.(reply);
  });
  app.post(CHAT_PATH, ({ body }) => createCompletion(createChatReply(parseChatRequest(body))));
  await registerFakeSpeechRoutes(app);
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });

  function queueInterceptor(path: string, intercept: Interceptor): void {
    interceptorsByPath.set(path, [...(interceptorsByPath.get(path) ?? []), intercept]);
  }

  function queueResponse(path: string, response: ScriptedResponse): void {
    const { status = 200, contentType = "application/json", body } = response;
    queueInterceptor(path, (reply) => reply.status(status).type(contentType).send(body));
  }

  function holdNextRequest(path: string): HeldRequest {
    const events = new EventEmitter();
    const released = once(events, "release");
    queueInterceptor(path, (reply) => {
      reply.raw.once("close", () => events.emit("close"));
      events.emit("receive");
      return released;
    });
    return {
      received: once(events, "receive"),
      closed: once(events, "close"),
      release: () => events.emit("release"),
    };
  }

  return {
    baseUrl: `${origin}/v1`,
    requests,
    getChatRequests: () =>
      requests.filter(({ path }) => path === CHAT_PATH).map(({ body }) => parseChatRequest(body)),
    queueChatReply: (reply, finishReason) =>
      queueResponse(CHAT_PATH, { body: createCompletion(reply, finishReason) }),
    queueResponse,
    queueConnectionReset: (path) =>
      queueInterceptor(path, (reply) => reply.hijack().raw.socket?.resetAndDestroy()),
    holdNextRequest,
    setDelay: (delayMs) => {
      replyDelayMs = delayMs;
    },
    reset: () => {
      requests.length = 0;
      interceptorsByPath.clear();
      replyDelayMs = 0;
    },
    close: () => app.close(),
  };
}
