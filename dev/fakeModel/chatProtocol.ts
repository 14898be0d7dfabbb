type ContentPart = { type: string; text?: string; image_url?: { url: string } };

type ChatBody = {
  messages: [{ content: string }, { content: string | ContentPart[] }];
  response_format: { json_schema: { name: string } };
  max_tokens: number;
};

export type FakeChatRequest = {
  schemaName: string;
  systemPrompt: string;
  /** The JSON of the user message. */
  data: Record<string, unknown>;
  imageUrl: string | undefined;
  maxTokens: number;
};

/** Reads the body of a chat completion request that the API server sent. */
export function parseChatRequest(body: unknown): FakeChatRequest {
  const { messages, response_format, max_tokens } = body as ChatBody;
  const [system, { content }] = messages;
  const parts: ContentPart[] =
    typeof content === "string" ? [{ type: "text", text: content }] : content;
  return {
    schemaName: response_format.json_schema.name,
    systemPrompt: system.content,
    data: JSON.parse(parts.map(({ text }) => text ?? "").join("")) as Record<string, unknown>,
    imageUrl: parts.find(({ image_url }) => image_url)?.image_url?.url,
    maxTokens: max_tokens,
  };
}

/** Returns the body of a chat completion response. An object `reply` is sent as JSON. */
export function createCompletion(reply: object | string, finishReason = "stop"): object {
  const content = typeof reply === "string" ? reply : JSON.stringify(reply);
  return {
    object: "chat.completion",
    choices: [{ index: 0, finish_reason: finishReason, message: { role: "assistant", content } }],
  };
}
