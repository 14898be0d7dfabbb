import { getScript, type Script } from "@lehja/contract";

import { getTextSize } from "../../server/src/translation/text-size";

/** The word "sample" in each script. */
const FILLER_WORDS: Record<Script, string> = {
  Arab: "نمونه",
  Armn: "նմուշ",
  Beng: "নমুনা",
  Cyrl: "пример",
  Deva: "नमूना",
  Ethi: "ናሙና",
  Geor: "ნიმუში",
  Grek: "δείγμα",
  Gujr: "નમૂનો",
  Guru: "ਨਮੂਨਾ",
  Hans: "样本",
  Hant: "樣本",
  Hebr: "דוגמה",
  Jpan: "サンプル",
  Khmr: "គំរូ",
  Knda: "ಮಾದರಿ",
  Kore: "샘플",
  Laoo: "ຕົວຢ່າງ",
  Latn: "sample",
  Mlym: "മാതൃക",
  Mtei: "ꯈꯨꯗꯝ",
  Mymr: "နမူနာ",
  Olck: "ᱱᱟᱢᱩᱱᱟ",
  Orya: "ନମୁନା",
  Sinh: "නියැදිය",
  Taml: "சாம்பிள்",
  Telu: "నమూనా",
  Thaa: "ނަމޫނާ",
  Thai: "ตัวอย่าง",
  Tibt: "དཔེ",
};

/** A dose with its unit, which is captured and kept, or a run of words, which is replaced. */
const DOSE_OR_WORDS = /(\d ?(?:mg|mcg|g|ml)\b)|[\p{L}\p{M}]+(?:[ '’]+[\p{L}\p{M}]+)*/giu;

/**
 * Returns text such as `[SAMPLE] नमूना 500 mg नमूना?`. No one takes it for a translation, yet it has
 * the script, digits, punctuation and size that the server's checks expect of one. A quantity in
 * words ("two tablets", "5 lakh") is lost, so the server adds `number_mismatch`.
 */
export function createPlaceholder(text: string, targetLang: string): string {
  const filler = FILLER_WORDS[getScript(targetLang)];
  const body = text.replace(DOSE_OR_WORDS, (words, dose?: string) => {
    const fillerCount = Math.max(1, Math.round(getTextSize(words) / getTextSize(filler)));
    return dose ?? Array<string>(fillerCount).fill(filler).join(" ");
  });
  return body.includes(filler) ? `[SAMPLE] ${body}` : `[SAMPLE] ${filler} ${body}`;
}
