export type EmergencyService =
  | "general"
  | "ambulance"
  | "ambulanceAndFire"
  | "police"
  | "fire"
  | "touristPolice"
  | "touristHelpline"
  | "women"
  | "children"
  | "railway"
  | "highway"
  | "mentalHealth";

export type Country = {
  /** ISO 3166-1 alpha-2 code. */
  code: string;
  /** The phrase language that is understood throughout the country, if there is one. */
  language?: string;
  /** In display order. */
  numbers: [service: EmergencyService, phoneNumber: string][];
  /** Other names that users search for. */
  aliases?: string[];
};

/** Each number needs two sources that agree. docs/emergency-phrases.md lists them. */
// prettier-ignore
export const COUNTRIES: readonly Country[] = [
  { code: "IN", numbers: [
    ["general", "112"], ["ambulance", "108"], ["police", "100"], ["fire", "101"],
    ["ambulance", "102"], ["women", "181"], ["children", "1098"], ["railway", "139"],
    ["highway", "1033"], ["touristHelpline", "1363"], ["mentalHealth", "14416"],
  ] },
  { code: "AE", language: "ar", numbers: [["ambulance", "998"], ["police", "999"], ["fire", "997"]], aliases: ["UAE", "Dubai", "Abu Dhabi"] },
  { code: "AT", language: "de", numbers: [["general", "112"], ["ambulance", "144"], ["police", "133"], ["fire", "122"]] },
  { code: "AU", language: "en", numbers: [["general", "000"]] },
  { code: "AZ", numbers: [["general", "112"], ["ambulance", "103"], ["police", "102"], ["fire", "101"]] },
  { code: "BD", language: "bn", numbers: [["general", "999"]] },
  { code: "BE", numbers: [["general", "112"]] },
  { code: "BH", language: "ar", numbers: [["general", "999"]] },
  { code: "BT", numbers: [["ambulance", "112"], ["police", "113"], ["fire", "110"]] },
  { code: "CA", language: "en", numbers: [["general", "911"]] },
  { code: "CH", numbers: [["general", "112"], ["ambulance", "144"], ["police", "117"], ["fire", "118"]] },
  { code: "CN", language: "zh-Hans", numbers: [["ambulance", "120"], ["police", "110"], ["fire", "119"]] },
  { code: "DE", language: "de", numbers: [["ambulanceAndFire", "112"], ["police", "110"]] },
  { code: "EG", language: "ar", numbers: [["ambulance", "123"], ["police", "122"], ["fire", "180"], ["touristPolice", "126"]] },
  { code: "ES", language: "es", numbers: [["general", "112"]] },
  { code: "FR", language: "fr", numbers: [["general", "112"], ["ambulance", "15"], ["police", "17"], ["fire", "18"]] },
  { code: "GB", language: "en", numbers: [["general", "999"]], aliases: ["UK", "Britain", "England"] },
  { code: "GE", numbers: [["general", "112"]] },
  { code: "GR", language: "el", numbers: [["general", "112"]] },
  { code: "HK", language: "zh-Hant", numbers: [["general", "999"]] },
  { code: "ID", language: "id", numbers: [["ambulance", "119"], ["ambulance", "118"], ["police", "110"], ["fire", "113"]], aliases: ["Bali"] },
  { code: "IE", language: "en", numbers: [["general", "112"]] },
  { code: "IL", language: "he", numbers: [["ambulance", "101"], ["police", "100"], ["fire", "102"]] },
  { code: "IT", language: "it", numbers: [["general", "112"], ["ambulance", "118"], ["police", "113"], ["fire", "115"]] },
  { code: "JP", language: "ja", numbers: [["ambulanceAndFire", "119"], ["police", "110"]] },
  { code: "KE", language: "sw", numbers: [["general", "999"]] },
  { code: "KH", numbers: [["ambulance", "119"], ["police", "117"], ["fire", "118"]] },
  { code: "KR", language: "ko", numbers: [["ambulanceAndFire", "119"], ["police", "112"]] },
  { code: "KW", language: "ar", numbers: [["general", "112"]] },
  { code: "KZ", language: "ru", numbers: [["general", "112"], ["ambulance", "103"], ["police", "102"], ["fire", "101"]] },
  { code: "LK", language: "si", numbers: [["ambulance", "1990"], ["police", "119"], ["ambulanceAndFire", "110"]] },
  { code: "MU", language: "fr", numbers: [["ambulance", "114"], ["police", "999"], ["fire", "115"]] },
  { code: "MV", numbers: [["general", "911"], ["ambulance", "102"], ["police", "119"], ["fire", "118"]] },
  { code: "MY", language: "ms", numbers: [["general", "999"]] },
  { code: "NL", language: "nl", numbers: [["general", "112"]], aliases: ["Holland"] },
  { code: "NP", language: "ne", numbers: [["ambulance", "102"], ["police", "100"], ["fire", "101"], ["touristPolice", "1144"]] },
  { code: "NZ", language: "en", numbers: [["general", "111"]] },
  { code: "OM", language: "ar", numbers: [["general", "9999"]] },
  { code: "PH", language: "fil", numbers: [["general", "911"]] },
  { code: "PT", language: "pt", numbers: [["general", "112"]] },
  { code: "QA", language: "ar", numbers: [["general", "999"]] },
  { code: "RU", language: "ru", numbers: [["general", "112"], ["ambulance", "103"], ["police", "102"], ["fire", "101"]] },
  { code: "SA", language: "ar", numbers: [["general", "911"], ["general", "112"], ["ambulance", "997"], ["police", "999"], ["fire", "998"]] },
  { code: "SG", language: "en", numbers: [["ambulanceAndFire", "995"], ["police", "999"]] },
  { code: "TH", language: "th", numbers: [["ambulance", "1669"], ["police", "191"], ["fire", "199"], ["touristPolice", "1155"]] },
  { code: "TR", language: "tr", numbers: [["general", "112"]], aliases: ["Turkey"] },
  { code: "TW", language: "zh-Hant", numbers: [["ambulanceAndFire", "119"], ["police", "110"]] },
  { code: "US", language: "en", numbers: [["general", "911"]], aliases: ["USA", "America"] },
  { code: "UZ", numbers: [["general", "112"], ["ambulance", "103"], ["police", "102"], ["fire", "101"]] },
  { code: "VN", language: "vi", numbers: [["ambulance", "115"], ["police", "113"], ["fire", "114"]] },
];
