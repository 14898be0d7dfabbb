import { z } from "zod";

import { parseJson } from "./parse-json";
import type { Problem } from "./reply-review";

export type ReplyFormat<Reply> = {
  name: string;
  schema: z.ZodType<Reply>;
  jsonSchema: Record<string, unknown>;
};

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

const TRUNCATED_REPLY: Problem = {
  severity: "fatal",
  code: "truncated",
  correction: "The reply ran past the length limit. Write each field once, and repeat nothing.",
};
const MALFORMED_REPLY: Problem = {
  severity: "fatal",
  code: "malformed",
  correction: "The reply was not the JSON object described. Reply with that object only.",
};

/**
 * Defines the JSON that a model must reply with.
 *
 * llama.cpp does not show the schema to the model, so the prompt must describe the fields. It drops
 * the grammar for a `maxLength` of 2,000 or more or a `\d` in a pattern, and ignores ranges on `number`.
 */
export function defineReplyFormat<Reply>(
  name: string,
  schema: z.ZodType<Reply>,
): ReplyFormat<Reply> {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema);
  return { name, schema, jsonSchema };
}

/** Parses the JSON object in `content`, ignoring reasoning, a preamble or a code fence around it. */
function parseJsonObject(content: string): unknown {
  const answer = content.replace(/^\s*<think>.*?(<\/think>|$)/s, "");
  return parseJson(answer.slice(answer.indexOf("{"), answer.lastIndexOf("}") + 1));
}

/** Returns the reply in the `body` of a chat completion response, or why there is none. */
export function parseCompletion<Reply>(
  body: string,
  format: ReplyFormat<Reply>,
): { reply: Reply } | { problem: Problem } {
  const choice = completionSchema.safeParse(parseJson(body)).data?.choices[0];
  if (choice?.finish_reason === "length") {
    return { problem: TRUNCATED_REPLY };
  }
  const parsed = format.schema.safeParse(parseJsonObject(choice?.message.content ?? ""));
  return parsed.success ? { reply: parsed.data } : { problem: MALFORMED_REPLY };
}
