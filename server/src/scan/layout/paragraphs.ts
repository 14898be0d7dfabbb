import { findMainScript, splitWords } from "../../detection/scripts";
import { getSum } from "../../statistics";
import { getAspectRatio, isBodyText, type TextLine } from "../ocr/line-region";
import { findOffset, type Row } from "./rows";

/** The distance between the middles of a paragraph's lines, in line heights. */
const MAX_LINE_PITCH = 1.4;
/** The detector gives long lines less height. */
const MAX_BODY_LINE_PITCH = 1.9;
/** The text limit omits whole blocks, so a longer paragraph is split. */
const MAX_PARAGRAPH_LENGTH = 600;
/** A line wraps onto the next if it is this long and fills this share of its paragraph's width. */
const MIN_WRAPPED_ASPECT_RATIO = 8;
const MIN_WRAPPED_WIDTH_SHARE = 0.8;

const ENDS_WITH_PRICE = /\p{Nd} ?[\p{Sc}円元원]?$/u;
const ENDS_WITH_BROKEN_WORD = /\p{L}-$/u;
const ENDS_IN_UNSPACED_SCRIPT = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}]$/u;

function isLatin({ text }: TextLine): boolean {
  return findMainScript(splitWords(text)) === "Latn";
}

function continuesParagraph(paragraph: Row[], line: Row): boolean {
  const lastLine = paragraph.at(-1);
  const offset = lastLine && findOffset(lastLine.region, line.region);
  if (!offset || lastLine.isTableRow || line.isTableRow) {
    return false;
  }
  const meanHeight = (lastLine.region.height + line.region.height) / 2;
  const maxPitch = isBodyText(lastLine.region) ? MAX_BODY_LINE_PITCH : MAX_LINE_PITCH;
  return (
    offset.y > 0 &&
    offset.y <= maxPitch * meanHeight &&
    Math.abs(offset.x) < Math.max(lastLine.region.length, line.region.length) / 2 &&
    isLatin(lastLine) === isLatin(line) &&
    getSum(paragraph.map(({ text }) => text.length)) < MAX_PARAGRAPH_LENGTH
  );
}

/** Groups each line with the one directly above it. `lines` is sorted from the top. */
export function groupParagraphs(lines: Row[]): Row[][] {
  const paragraphs: Row[][] = [];
  for (const line of lines) {
    const paragraph = paragraphs.findLast((candidate) => continuesParagraph(candidate, line));
    if (paragraph) {
      paragraph.push(line);
    } else {
      paragraphs.push([line]);
    }
  }
  return paragraphs;
}

function appendSeparator({ text, region }: TextLine, paragraphWidth: number): string {
  if (ENDS_WITH_BROKEN_WORD.test(text)) {
    return text.slice(0, -1);
  }
  const isWrapped =
    getAspectRatio(region) >= MIN_WRAPPED_ASPECT_RATIO &&
    region.length >= MIN_WRAPPED_WIDTH_SHARE * paragraphWidth &&
    !ENDS_WITH_PRICE.test(text);
  if (!isWrapped) {
    return `${text}\n`;
  }
  return ENDS_IN_UNSPACED_SCRIPT.test(text) ? text : `${text} `;
}

/** Rejoins wrapped lines, so that an allergen split by one is found. A list keeps its line breaks. */
export function joinParagraph(paragraph: TextLine[]): string {
  const width = Math.max(...paragraph.map(({ region }) => region.length));
  return paragraph
    .map((line, index) => (index < paragraph.length - 1 ? appendSeparator(line, width) : line.text))
    .join("");
}
