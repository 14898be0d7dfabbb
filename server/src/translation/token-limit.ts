import { countCharacters } from "@lehja/contract";

/** A tokenizer can spend three tokens on one Indic character, and the text grows in translation. */
const TOKENS_PER_CHARACTER = 8;
/** Leaves room for the prompt in a context of 16,384 tokens. vLLM refuses a limit that does not fit. */
const MAX_REPLY_TOKENS = 10_240;

/** Returns `max_tokens` for a reply that renders `text`, and has `overheadTokens` of other fields. */
export function getTokenLimit(text: string, overheadTokens: number): number {
  return Math.min(MAX_REPLY_TOKENS, overheadTokens + TOKENS_PER_CHARACTER * countCharacters(text));
}
