import { sanitizeText } from "@lehja/contract";

import { ApiError } from "../http/api-error";
import type { Transcription } from "../inference/transcriber";

/**
 * Whisper invents text such as "Thanks for watching" for silence. Its own threshold is 0.6, but only
 * for text of low probability. This one applies to any text, so it is higher.
 */
const NO_SPEECH_THRESHOLD = 0.8;

const UNCLEAR_WORD_MARKER = /[[(](?:inaudible|unintelligible)[\])]/gi;
/** Such as "[BLANK_AUDIO]", anywhere in a segment. */
const SOUND_MARKER = /\[[^[\]]*\]|[♪♫]/g;
/** Such as "(wind blowing)" or "*coughs*". Inside a sentence, parentheses may hold spoken words. */
const CAPTION_ONLY_SEGMENT = /^(?:\([^()]*\)|\*[^*]+\*|[\s.])+$/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function removeMarkers(segmentText: string): string {
  // A missed word stays visible: "Take [inaudible] tablets" must not become "Take tablets".
  const text = segmentText.replace(UNCLEAR_WORD_MARKER, "…").replace(SOUND_MARKER, " ");
  return CAPTION_ONLY_SEGMENT.test(text) ? "" : text;
}

/**
 * Returns the spoken words of `transcription` as one line. Throws `no_speech` if there are none, or
 * if the model only repeated its `prompt`, as it may for silence.
 */
export function extractSpokenText(transcription: Transcription, prompt?: string): string {
  const { text, segments } = transcription;
  const segmentTexts = segments?.length
    ? segments
        .filter((segment) => (segment.no_speech_prob ?? 0) < NO_SPEECH_THRESHOLD)
        .map((segment) => segment.text)
    : [text];
  const spokenText = sanitizeText(segmentTexts.map(removeMarkers).join(" ").replace(/\s+/g, " "));
  if (!LETTER_OR_DIGIT.test(spokenText) || spokenText === prompt) {
    throw new ApiError("no_speech", "the recording has no speech");
  }
  return spokenText;
}
