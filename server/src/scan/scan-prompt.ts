import { NUMBER_MASK, ALLERGENS, type Mode } from "@lehja/contract";

import { STYLE_GUIDES, TRANSLATION_RULES } from "../translation/style-guides";
import { MAX_NOTE_COUNT } from "./scan-reply";

const SCAN_RULES = `Rules for photographed text
- The blocks come from one photo, such as a menu, a sign or a label. Use all of them as context, but translate each by itself, and move no text between blocks.
- Keep the style of print. A heading stays a heading, and a notice stays a notice.
- OCR may have misread some letters. Translate the word that was evidently printed, but never guess a number, an ingredient or a missing line.
- ${NUMBER_MASK} stands for a number that OCR could not read. Keep it, unless the attached photo shows that number clearly.
- Repeat a block unchanged if it is already in targetLanguage, has no words or is unreadable.`;

const SCAN_FORMAT = `The user message is JSON, and may come with the photo:
- blocks: what OCR read, in reading order. Each has index and text.
- sourceLanguage: their main language, or null if you must identify it. Some blocks may be in another.
- targetLanguage: the language and script to translate into.
- homeLanguage: the user's own language.
- corrections (optional): what was wrong with your previous reply to this request. Fix each one.

Reply with one JSON object on one line, with these fields in this order:
- detectedLang: the BCP-47 tag of the blocks' main language, such as en, hi, kok or zh-Hant, or und if you are not sure. Name targetLanguage only if every block is in it.
- blocks: one for each block of the message, in the same order. Each has index, then text (only if the photo is attached: the block as the photo shows it, with OCR's mistakes corrected), then targetText (the translation alone, with no note or romanisation).
- sceneNotes: at most ${MAX_NOTE_COUNT} notes, the most important first, or [] if there is nothing to note. Each has kind, span (the words that it is about, copied exactly from a targetText) and message (one short sentence in homeLanguage). The kinds are:
  - "warning": a danger or a prohibition. The message says what to beware of.
  - "allergen": a food allergen that the text names. It also has category, one of ${ALLERGENS.join(", ")}.
  - "dish": a dish on a menu. The span is its name, and the message says what it usually is.
Never say that anything is safe or free of allergens, and give no medical advice.`;

/** The prompt depends on `mode` alone, so the model server can cache it. */
export function getScanPrompt(mode: Mode): string {
  return [
    "You are a professional translator of printed text. Follow this style guide.",
    TRANSLATION_RULES,
    STYLE_GUIDES[mode],
    SCAN_RULES,
    SCAN_FORMAT,
  ].join("\n\n");
}
