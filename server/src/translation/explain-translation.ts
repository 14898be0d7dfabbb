import {
  countCharacters,
  nonEmptyTextSchema,
  textSchema,
  type Alternative,
  type ExplainRequest,
  type Explanation,
} from "@lehja/contract";
import { z } from "zod";

import type { LanguageModel } from "../inference/language-model";
import { describeLanguage } from "../inference/prompt-language";
import { defineReplyFormat } from "../inference/reply-format";
import { isFatal, type Problem, type Review } from "../inference/reply-review";
import { isInTargetScript } from "../safety/script-check";
import { collectFlags } from "./flags";
import { getExplanationPrompt } from "./prompts";
import { reviewText } from "./text-review";
import { getTokenLimit } from "./token-limit";

const MAX_ALTERNATIVE_COUNT = 3;
const MAX_NOTE_COUNT = 3;
/** Each alternative repeats the whole text, so a longer source gets only one. */
const MAX_LENGTH_FOR_SEVERAL_ALTERNATIVES = 200;
/** For the rationale, the notes and a short text's further alternatives. */
const OVERHEAD_TOKENS = 2560;

const replySchema = z.object({
  rationale: nonEmptyTextSchema,
  alternatives: z
    .array(z.object({ text: nonEmptyTextSchema, register: nonEmptyTextSchema }))
    .min(1)
    .max(MAX_ALTERNATIVE_COUNT),
  culturalNotes: z.array(textSchema).max(MAX_NOTE_COUNT),
});
type ExplanationReply = z.infer<typeof replySchema>;

const EXPLANATION_FORMAT = defineReplyFormat("explanation", replySchema);

const NO_VALID_ALTERNATIVE: Problem = {
  code: "no_valid_alternative",
  severity: "fatal",
  correction:
    "No alternative was usable. Each must be a translation of all of sourceText, in the script of targetLanguage, with no commentary.",
};
const WRONG_RATIONALE_SCRIPT: Problem = {
  code: "wrong_rationale_script",
  severity: "minor",
  correction: "The explanation was not in homeLanguage. Write it in that language and its script.",
};

/** Removes repeats of the translation and of each other, unless the text has no other wording. */
function removeRepeats(
  alternatives: ExplanationReply["alternatives"],
  targetText: string,
): ExplanationReply["alternatives"] {
  const texts = alternatives.map(({ text }) => text);
  const distinct = alternatives.filter(
    ({ text }, index) => text !== targetText && texts.indexOf(text) === index,
  );
  return distinct.length > 0 ? distinct : alternatives.slice(0, 1);
}

/** An alternative can become a saved translation, so it gets the same checks and flags as one. */
function reviewAlternative(
  request: ExplainRequest,
  { text, register }: Omit<Alternative, "flags">,
): Review<Alternative> {
  const pair = { ...request, targetText: text };
  const { result: mismatchFlags, problems } = reviewText(pair, request.mode);
  const flags = collectFlags(pair, request.mode, mismatchFlags);
  return { result: { text, register, flags }, problems };
}

function isInHomeScript(request: ExplainRequest, rationale: string): boolean {
  return isInTargetScript({
    // A rationale quotes words from both texts.
    sourceText: `${request.sourceText}\n${request.targetText}`,
    sourceLang: request.sourceLang,
    targetText: rationale,
    targetLang: request.homeLang,
  });
}

function reviewExplanation(request: ExplainRequest, reply: ExplanationReply): Review<Explanation> {
  const usableReviews = removeRepeats(reply.alternatives, request.targetText)
    .map((alternative) => reviewAlternative(request, alternative))
    .filter(({ problems }) => !problems.some(isFatal));

  // An alternative may well turn a question into a request, so its minor problems cause no retry.
  const problems = usableReviews
    .flatMap((review) => review.problems)
    .filter(({ severity }) => severity === "major");
  if (usableReviews.length === 0) {
    problems.push(NO_VALID_ALTERNATIVE);
  }
  if (!isInHomeScript(request, reply.rationale)) {
    problems.push(WRONG_RATIONALE_SCRIPT);
  }
  const result = {
    rationale: reply.rationale,
    alternatives: usableReviews.map((review) => review.result),
    culturalNotes: reply.culturalNotes.filter((note) => note !== ""),
  };
  return { result, problems };
}

/** Asks the model, in the user's home language, why a translation reads as it does. */
export function explainTranslation(
  languageModel: LanguageModel,
  request: ExplainRequest,
  signal: AbortSignal,
): Promise<Explanation> {
  const { sourceText, targetText, mode } = request;
  const isShort = countCharacters(sourceText) <= MAX_LENGTH_FOR_SEVERAL_ALTERNATIVES;
  return languageModel.requestReply(
    {
      systemPrompt: getExplanationPrompt(mode),
      data: {
        situation: mode,
        sourceLanguage: describeLanguage(request.sourceLang),
        targetLanguage: describeLanguage(request.targetLang),
        homeLanguage: describeLanguage(request.homeLang),
        maxAlternativeCount: isShort ? MAX_ALTERNATIVE_COUNT : 1,
        sourceText,
        targetText,
      },
      format: EXPLANATION_FORMAT,
      maxTokens: getTokenLimit(sourceText, OVERHEAD_TOKENS),
      signal,
    },
    (reply) => reviewExplanation(request, reply),
  );
}
