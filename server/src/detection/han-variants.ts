type ByteRange = [first: number, last: number];

/** Returns the Chinese characters that `encoding` holds in the given ranges of two-byte codes. */
function decodeCharacterSet(
  encoding: string,
  [firstLead, lastLead]: ByteRange,
  [firstTrail, lastTrail]: ByteRange,
): Set<string> {
  const bytes: number[] = [];
  for (let lead = firstLead; lead <= lastLead; lead++) {
    for (let trail = firstTrail; trail <= lastTrail; trail++) {
      // The space resynchronises the decoder after an unassigned code.
      bytes.push(lead, trail, 0x20);
    }
  }
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)).match(/\p{sc=Hani}/gu));
}

// Each national encoding lists the characters of one writing system: GB 2312, Big5 and JIS X 0208.
const SIMPLIFIED_CHARACTERS = decodeCharacterSet("gbk", [0xb0, 0xf7], [0xa1, 0xfe]);
const TRADITIONAL_CHARACTERS = decodeCharacterSet("big5", [0xa4, 0xf9], [0x40, 0xfe]);
const JAPANESE_CHARACTERS = decodeCharacterSet("euc-jp", [0xb0, 0xcf], [0xa1, 0xfe]);

/** Counts the characters of `text` that only Simplified, or only Traditional, Chinese uses. */
export function countHanVariants(text: string): { Hans: number; Hant: number } {
  const counts = { Hans: 0, Hant: 0 };
  for (const character of text) {
    const isSimplified = SIMPLIFIED_CHARACTERS.has(character);
    if (isSimplified !== TRADITIONAL_CHARACTERS.has(character)) {
      counts[isSimplified ? "Hans" : "Hant"]++;
    }
  }
  return counts;
}

export function isCommonKanji(character: string): boolean {
  return JAPANESE_CHARACTERS.has(character);
}

export function isChineseCharacter(character: string): boolean {
  return SIMPLIFIED_CHARACTERS.has(character) || TRADITIONAL_CHARACTERS.has(character);
}
