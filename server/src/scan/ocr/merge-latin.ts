import { alignReadings } from "./align-readings";
import { getConfidence, joinTokens, type Token } from "./tokens";
import { disputeDigits, hasAsciiDigit } from "./uncertain-numbers";
import { restoreZeros } from "./zeros";

/** Tesseract's accents are reliable from this word confidence. */
const MIN_ACCENT_CONFIDENCE = 0.3;
/** Tesseract's letters are reliable from this word confidence. */
const MIN_LETTER_CONFIDENCE = 0.75;
const CERTAIN_SPACE_PROBABILITY = 0.3;
const POSSIBLE_SPACE_PROBABILITY = 0.002;
const NON_ASCII_LETTER = /[^\P{L}\p{ASCII}]/u;
const SINGLE_DIGIT = /^\d$/;
/** The Latin models are confident of "¥" for ₹, "pg" for μg and "14" for ½, which PaddleOCR reads as 1/2. */
const UNKNOWN_TO_TESSERACT = /[₹μ]|\/\d/;

/** A space needs one recognizer to be sure of it, or both to see it. */
function hasAgreedSpace(paddle: Token, tesseract: Token): boolean {
  if (tesseract.spaceProbability === 0) {
    return paddle.spaceProbability >= CERTAIN_SPACE_PROBABILITY;
  }
  return (
    paddle.spaceProbability >= POSSIBLE_SPACE_PROBABILITY ||
    tesseract.confidence >= MIN_LETTER_CONFIDENCE
  );
}

function mergeSameLetter(paddle: Token, tesseract: Token): Token {
  return {
    ...(tesseract.confidence >= MIN_ACCENT_CONFIDENCE ? tesseract : paddle),
    confidence: Math.max(paddle.confidence, tesseract.confidence),
    spaceProbability: hasAgreedSpace(paddle, tesseract) ? 1 : 0,
  };
}

/** Chooses between two different readings of the same part of a line. Either may be empty. */
function resolveConflict(paddle: Token[], tesseract: Token[]): Token[] {
  if (UNKNOWN_TO_TESSERACT.test(joinTokens(paddle))) {
    return paddle;
  }
  const confidence = getConfidence(tesseract);
  // PaddleOCR is confident of "B" for "ß", since it has no better letter.
  const isTesseractBetter =
    confidence > getConfidence(paddle) || NON_ASCII_LETTER.test(joinTokens(tesseract));
  if (confidence < MIN_LETTER_CONFIDENCE || !isTesseractBetter) {
    return paddle;
  }
  // A digit where PaddleOCR read nothing may be a sign that Tesseract lacks: "220" for ₹20.
  const isInsertedDigit = paddle.length === 0 && SINGLE_DIGIT.test(joinTokens(tesseract));
  return isInsertedDigit || paddle.some(hasAsciiDigit) ? disputeDigits(tesseract) : tesseract;
}

/**
 * Merges two readings of a Latin line. PaddleOCR reads the letters of a photo more reliably, and
 * Tesseract supplies the accents and spaces that PaddleOCR drops.
 */
export function mergeLatinReadings(paddleCharacters: Token[], tesseractWords: Token[]): Token[] {
  const segments = alignReadings(restoreZeros(paddleCharacters, tesseractWords), tesseractWords);
  const merged: Token[] = [];
  let followsInsertion = false;
  for (const { isMatch, paddle, tesseract } of segments) {
    if (isMatch) {
      // PaddleOCR's space may belong before the letters that it missed, so Tesseract decides.
      const spaceProbability = followsInsertion
        ? POSSIBLE_SPACE_PROBABILITY
        : paddle.spaceProbability;
      merged.push(mergeSameLetter({ ...paddle, spaceProbability }, tesseract));
      followsInsertion = false;
    } else {
      const tokens = resolveConflict(paddle, tesseract);
      merged.push(...tokens);
      followsInsertion = paddle.length === 0 && tokens.length > 0;
    }
  }
  return merged;
}
