import { isInScript } from "../../detection/scripts";
import { alignReadings } from "./align-readings";
import { ASCII_TEXT } from "./merge-mixed-scripts";
import { getConfidence, hasLowConfidence, joinTokens, type Token } from "./tokens";
import { disputeDigits, hasAsciiDigit } from "./uncertain-numbers";

const MIN_PADDLE_CONFIDENCE = 0.8;

function isHan({ text }: Token): boolean {
  return isInScript(text, "Hans");
}

function mergeSameCharacter(paddle: Token, tesseract: Token): Token {
  return {
    ...tesseract,
    confidence: Math.max(tesseract.confidence, getConfidence([paddle, tesseract])),
    // Tesseract takes wide letter spacing for spaces, which would split a word such as 蛋白質.
    spaceProbability: tesseract.spaceProbability * (isHan(paddle) ? paddle.spaceProbability : 1),
  };
}

function resolveConflict(paddle: Token[], tesseractReading: Token[]): Token[] {
  const tesseract = paddle.some(hasAsciiDigit) ? disputeDigits(tesseractReading) : tesseractReading;
  const isAscii = ASCII_TEXT.test(joinTokens([...paddle, ...tesseract]));
  if (isAscii && getConfidence(paddle) >= MIN_PADDLE_CONFIDENCE) {
    return paddle;
  }
  const lowConfidenceTokens = tesseract.filter((token) => isHan(token) && hasLowConfidence(token));
  const substitutes = paddle.filter(
    (token) => isHan(token) && token.confidence >= MIN_PADDLE_CONFIDENCE,
  );
  // PaddleOCR skips a character that it does not know, so only equal counts can be paired.
  if (substitutes.length !== lowConfidenceTokens.length) {
    return tesseract;
  }
  return tesseract.map((token) => substitutes[lowConfidenceTokens.indexOf(token)] ?? token);
}

/**
 * Merges two readings of a Japanese or Traditional Chinese line. Only Tesseract knows all of its
 * characters, and PaddleOCR reads numbers, and the dense characters that it knows, more reliably.
 */
export function mergeHanReadings(paddleCharacters: Token[], tesseractWords: Token[]): Token[] {
  return alignReadings(paddleCharacters, tesseractWords).flatMap(
    ({ isMatch, paddle, tesseract }) =>
      isMatch ? mergeSameCharacter(paddle, tesseract) : resolveConflict(paddle, tesseract),
  );
}
