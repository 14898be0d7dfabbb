import type { Config } from "../config";
import { ApiError } from "../http/api-error";
import { createModelClient } from "./client";
import { parseCompletion, type ReplyFormat } from "./reply-format";
import { getPenalty, isFatal, type Problem, type Review } from "./reply-review";

export type ChatRequest<Reply> = {
  /** Constant across requests, so that the model server can cache it. It holds no user text. */
  systemPrompt: string;
  /** Sent as JSON in the user message. The retry adds `corrections`, a list of strings. */
  data: object;
  /** Sent only with LLM_ACCEPTS_IMAGES. */
  image?: { mediaType: string; content: Buffer };
  format: ReplyFormat<Reply>;
  maxTokens: number;
  signal: AbortSignal;
};

export type LanguageModel = {
  /**
   * Returns the result of `reviewReply` for the model's reply. A reply with any problem is retried
   * once, and the better of the two is kept. Throws `inference_failed` if both have a fatal problem.
   */
  requestReply: <Reply, Result>(
    request: ChatRequest<Reply>,
    reviewReply: (reply: Reply) => Review<Result>,
  ) => Promise<Result>;
};

/** A reply with a fatal problem has no result. */
type Attempt<Result> = Review<Result> | { problems: Problem[] };

/** The first attempt decodes greedily. The retry samples, so that it does not repeat the mistake. */
const RETRY_TEMPERATURE = 0.3;

function createCompletionBody(
  config: Config,
  { systemPrompt, data, image, format, maxTokens }: ChatRequest<unknown>,
  corrections?: string[],
): object {
  const text = JSON.stringify({ ...data, corrections });
  let content: string | object[] = text;
  if (image && config.LLM_ACCEPTS_IMAGES) {
    // Ollama accepts an image only as base64.
    const url = `data:${image.mediaType};base64,${image.content.toString("base64")}`;
    content = [
      { type: "image_url", image_url: { url } },
      { type: "text", text },
    ];
  }
  return {
    model: config.LLM_MODEL,
    messages: [
      { role: "system", content: systemPrompt },
      { role: "user", content },
    ],
    response_format: {
      type: "json_schema",
      json_schema: { name: format.name, schema: format.jsonSchema, strict: true },
    },
    max_tokens: maxTokens,
    temperature: corrections ? RETRY_TEMPERATURE : 0,
    reasoning_effort: "none",
  };
}

async function retryOnce<Result>(
  runAttempt: (corrections?: string[]) => Promise<Attempt<Result>>,
): Promise<Result> {
  const first = await runAttempt();
  const corrections = [...new Set(first.problems.map(({ correction }) => correction))];

  if (!("result" in first)) {
    const retry = await runAttempt(corrections);
    if ("result" in retry) {
      return retry.result;
    }
    const codes = [first, retry].map(({ problems }) => problems.find(isFatal)?.code);
    throw new ApiError("inference_failed", `both model replies were rejected: ${codes.join(", ")}`);
  }
  if (corrections.length === 0) {
    return first.result;
  }
  // The first reply is usable, so it is returned if the retry fails or is no better.
  const retry = await runAttempt(corrections).catch(() => first);
  const isRetryBetter = getPenalty(retry.problems) < getPenalty(first.problems);
  return "result" in retry && isRetryBetter ? retry.result : first.result;
}

export function createLanguageModel(config: Config): LanguageModel {
  const client = createModelClient(config.LLM_BASE_URL, config.LLM_API_KEY);

  return {
    requestReply: (request, reviewReply) =>
      retryOnce(async (corrections) => {
        const { format, signal } = request;
        const body = createCompletionBody(config, request, corrections);
        const { content } = await client.post("/chat/completions", body, signal);
        const parsed = parseCompletion(content.toString(), format);
        if ("problem" in parsed) {
          return { problems: [parsed.problem] };
        }
        const review = reviewReply(parsed.reply);
        return review.problems.some(isFatal) ? { problems: review.problems } : review;
      }),
  };
}
