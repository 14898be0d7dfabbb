import { hasQuestionMark, splitSentences } from "./sentences";

type NegationPatterns = {
  /** Matches any word that negates or questions. Matching too much only skips the check. */
  negation: RegExp;
  /** Matches the usual ways to say "not allergic", and nothing else. */
  denial?: RegExp;
};

const CHINESE_PATTERNS = {
  negation: /[不没沒无無未非否吗嗎]/,
  denial: /(?<!敏)(不|[没沒]有?)[过過]敏/,
};

const PATTERNS_BY_LANGUAGE: Record<string, NegationPatterns> = {
  en: {
    negation:
      /\b(no|non|none|nor|never|neither|nil|neg\w*|zero|den\w+|without|free|unless|if|whether|any\w*)\b|not|n['’]t|\b(do|does|is|are|ai|have|has|was)?nt\b|^\s*(are|is|do|does|r)\b/i,
    denial:
      /(\bnot|n['’]t) allergic|\b(ha(ve|s) no|do(es)?( not|n['’]t) have( an?| any)?) (\w+ )?allerg/i,
  },
  hi: { negation: /नही|नहि|बिना|कोई|क्या|(^|\s)ना?(\s|$)/, denial: /लर्जी नहीं/ },
  "hi-Latn": { negation: /\b(na|n[ae]?h?[iy]+n?|bina|koi|kya)\b/i },
  bn: { negation: /নেই|নাই|নয|ন\u09df|নই|কোন|(না|নি|কি)(?!\p{L})/u, denial: /লার্জি নেই/ },
  mr: { negation: /नाही|नाय|नस|नव्ह|कोण|का(\s|$)/, denial: /लर्जी नाही/ },
  gu: { negation: /નથી|નહ|નઈ|કોઈ|શું|\sન\s/, denial: /લર્જી નથી/ },
  pa: { negation: /ਨਹੀ|ਨਈ|ਨੀ|ਨਾ\s|ਕੋਈ/, denial: /ਲਰਜੀ ਨਹੀਂ/ },
  ur: { negation: /نہ|نھ|بغیر|کوئی|کیا/, denial: /الرجی نہیں/ },
  ta: { negation: /ல்ல|ாது|ஏதா|ஏதே/, denial: /(ஒவ்வாமை|அலர்ஜி) (இல்லை|கிடையாது)(?!\p{L})/u },
  te: { negation: /లేద|లేవ|లేక|లేన|కాద|రాద|ఉండద|ైనా/, denial: /ర్జీ(లు)? లే[దవ]ు/u },
  kn: { negation: /ಲ್ಲ|ಯಾವು/, denial: /ಅಲರ್ಜಿ( ಇ|ಯಿ)ಲ್ಲ(?!\p{L})/u },
  ml: { negation: /ല്ല|എന്തെ/, denial: /ജി( ഇ|യി)ല്ല(?![\p{L}\p{M}])/u },
  ar: {
    negation: /ليس|بدون|غير|ش(?!\p{L})|(^|\s)و?(لا|لم|لست|ما|مو|هل)/u,
    denial: /(ليست? (لد|عند)\S+|لا \Sعاني من) حساسية/,
  },
  de: {
    negation: /kein|nicht|nix|nie|nein|weder|ohne|frei|\bob\b/i,
    denial: /nicht allergisch|keine (\p{Ll}+ )?\p{L}*[Aa]llergie/u,
  },
  es: {
    negation: /\b(no|ni|sin|nunca|tampoco|ning\w+)\b/i,
    denial: /\bno (soy|es|tengo|tiene) al[eé]rgi/i,
  },
  fr: {
    negation: /\b(ne|ni|pas|sans|jamais|aucune?)\b/i,
    denial: /\b(pas (d['’])?|aucune )allergi/i,
  },
  ja: {
    negation: /ない|なく|なし|なかっ|なけれ|ません|無|か[。\s]*$/,
    denial: /アレルギー(は|が|では)(ありません|ないです|ない)(。|$)/,
  },
  th: { negation: /ไม่|ไหม|มั้ย|หรือ|เปล่า/, denial: /ไม่(ได้|มีอาการ)?แพ้/ },
  "zh-Hans": CHINESE_PATTERNS,
  "zh-Hant": CHINESE_PATTERNS,
};

/** Returns true if `sentence` has no negation and is no question. False if `lang` has no patterns. */
export function isAffirmative(sentence: string, lang: string): boolean {
  // Texts mix languages, so every language's negations count.
  return (
    lang in PATTERNS_BY_LANGUAGE &&
    !hasQuestionMark(sentence) &&
    !Object.values(PATTERNS_BY_LANGUAGE).some(({ negation }) => negation.test(sentence))
  );
}

/** Returns true if `text` says, and does not ask, that someone is not allergic. */
export function hasAllergyDenial(text: string, lang: string): boolean {
  const denial = PATTERNS_BY_LANGUAGE[lang]?.denial;
  return splitSentences(text).some(
    (sentence) => denial?.test(sentence) && !hasQuestionMark(sentence),
  );
}
