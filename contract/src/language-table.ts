/** ISO 15924 script code. */
export type Script =
  | "Arab"
  | "Armn"
  | "Beng"
  | "Cyrl"
  | "Deva"
  | "Ethi"
  | "Geor"
  | "Grek"
  | "Gujr"
  | "Guru"
  | "Hans"
  | "Hant"
  | "Hebr"
  | "Jpan"
  | "Khmr"
  | "Knda"
  | "Kore"
  | "Laoo"
  | "Latn"
  | "Mlym"
  | "Mtei"
  | "Mymr"
  | "Olck"
  | "Orya"
  | "Sinh"
  | "Taml"
  | "Telu"
  | "Thaa"
  | "Thai"
  | "Tibt";

export type Language = {
  /** BCP-47 tag. */
  tag: string;
  englishName: string;
  nativeName: string;
  script: Script;
  isIndian: boolean;
};

/** Indian languages come first, in picker order. Most names are from Unicode CLDR. */
// prettier-ignore
export const LANGUAGES: readonly Language[] = [
  { tag: "hi", englishName: "Hindi", nativeName: "हिन्दी", script: "Deva", isIndian: true },
  { tag: "bn", englishName: "Bengali", nativeName: "বাংলা", script: "Beng", isIndian: true },
  { tag: "mr", englishName: "Marathi", nativeName: "मराठी", script: "Deva", isIndian: true },
  { tag: "te", englishName: "Telugu", nativeName: "తెలుగు", script: "Telu", isIndian: true },
  { tag: "ta", englishName: "Tamil", nativeName: "தமிழ்", script: "Taml", isIndian: true },
  { tag: "gu", englishName: "Gujarati", nativeName: "ગુજરાતી", script: "Gujr", isIndian: true },
  { tag: "ur", englishName: "Urdu", nativeName: "اردو", script: "Arab", isIndian: true },
  { tag: "kn", englishName: "Kannada", nativeName: "ಕನ್ನಡ", script: "Knda", isIndian: true },
  { tag: "or", englishName: "Odia", nativeName: "ଓଡ଼ିଆ", script: "Orya", isIndian: true },
  { tag: "ml", englishName: "Malayalam", nativeName: "മലയാളം", script: "Mlym", isIndian: true },
  { tag: "pa", englishName: "Punjabi", nativeName: "ਪੰਜਾਬੀ", script: "Guru", isIndian: true },
  { tag: "as", englishName: "Assamese", nativeName: "অসমীয়া", script: "Beng", isIndian: true },
  { tag: "mai", englishName: "Maithili", nativeName: "मैथिली", script: "Deva", isIndian: true },
  { tag: "sat", englishName: "Santali", nativeName: "ᱥᱟᱱᱛᱟᱲᱤ", script: "Olck", isIndian: true },
  { tag: "ks", englishName: "Kashmiri", nativeName: "کٲشُر", script: "Arab", isIndian: true },
  { tag: "ne", englishName: "Nepali", nativeName: "नेपाली", script: "Deva", isIndian: true },
  { tag: "sd", englishName: "Sindhi", nativeName: "سنڌي", script: "Arab", isIndian: true },
  { tag: "doi", englishName: "Dogri", nativeName: "डोगरी", script: "Deva", isIndian: true },
  { tag: "kok", englishName: "Konkani", nativeName: "कोंकणी", script: "Deva", isIndian: true },
  { tag: "mni", englishName: "Manipuri", nativeName: "ꯃꯤꯇꯩꯂꯣꯟ", script: "Mtei", isIndian: true },
  { tag: "brx", englishName: "Bodo", nativeName: "बड़ो", script: "Deva", isIndian: true },
  { tag: "sa", englishName: "Sanskrit", nativeName: "संस्कृत भाषा", script: "Deva", isIndian: true },
  { tag: "bho", englishName: "Bhojpuri", nativeName: "भोजपुरी", script: "Deva", isIndian: true },
  { tag: "lus", englishName: "Mizo", nativeName: "Mizo ṭawng", script: "Latn", isIndian: true },
  { tag: "af", englishName: "Afrikaans", nativeName: "Afrikaans", script: "Latn", isIndian: false },
  { tag: "sq", englishName: "Albanian", nativeName: "Shqip", script: "Latn", isIndian: false },
  { tag: "am", englishName: "Amharic", nativeName: "አማርኛ", script: "Ethi", isIndian: false },
  { tag: "ar", englishName: "Arabic", nativeName: "العربية", script: "Arab", isIndian: false },
  { tag: "hy", englishName: "Armenian", nativeName: "Հայերեն", script: "Armn", isIndian: false },
  { tag: "az", englishName: "Azerbaijani", nativeName: "Azərbaycan", script: "Latn", isIndian: false },
  { tag: "ba", englishName: "Bashkir", nativeName: "Башҡортса", script: "Cyrl", isIndian: false },
  { tag: "eu", englishName: "Basque", nativeName: "Euskara", script: "Latn", isIndian: false },
  { tag: "be", englishName: "Belarusian", nativeName: "Беларуская", script: "Cyrl", isIndian: false },
  { tag: "bs", englishName: "Bosnian", nativeName: "Bosanski", script: "Latn", isIndian: false },
  { tag: "bg", englishName: "Bulgarian", nativeName: "Български", script: "Cyrl", isIndian: false },
  { tag: "my", englishName: "Burmese", nativeName: "မြန်မာ", script: "Mymr", isIndian: false },
  { tag: "yue", englishName: "Cantonese", nativeName: "粵語", script: "Hant", isIndian: false },
  { tag: "ca", englishName: "Catalan", nativeName: "Català", script: "Latn", isIndian: false },
  { tag: "ceb", englishName: "Cebuano", nativeName: "Cebuano", script: "Latn", isIndian: false },
  { tag: "ny", englishName: "Chichewa", nativeName: "Chichewa", script: "Latn", isIndian: false },
  { tag: "zh-Hans", englishName: "Chinese (Simplified)", nativeName: "简体中文", script: "Hans", isIndian: false },
  { tag: "zh-Hant", englishName: "Chinese (Traditional)", nativeName: "繁體中文", script: "Hant", isIndian: false },
  { tag: "hr", englishName: "Croatian", nativeName: "Hrvatski", script: "Latn", isIndian: false },
  { tag: "cs", englishName: "Czech", nativeName: "Čeština", script: "Latn", isIndian: false },
  { tag: "da", englishName: "Danish", nativeName: "Dansk", script: "Latn", isIndian: false },
  { tag: "dv", englishName: "Divehi", nativeName: "ދިވެހި", script: "Thaa", isIndian: false },
  { tag: "nl", englishName: "Dutch", nativeName: "Nederlands", script: "Latn", isIndian: false },
  { tag: "dz", englishName: "Dzongkha", nativeName: "རྫོང་ཁ", script: "Tibt", isIndian: false },
  { tag: "en", englishName: "English", nativeName: "English", script: "Latn", isIndian: false },
  { tag: "eo", englishName: "Esperanto", nativeName: "Esperanto", script: "Latn", isIndian: false },
  { tag: "et", englishName: "Estonian", nativeName: "Eesti", script: "Latn", isIndian: false },
  { tag: "ee", englishName: "Ewe", nativeName: "Eʋegbe", script: "Latn", isIndian: false },
  { tag: "fo", englishName: "Faroese", nativeName: "Føroyskt", script: "Latn", isIndian: false },
  { tag: "fj", englishName: "Fijian", nativeName: "Vosa Vakaviti", script: "Latn", isIndian: false },
  { tag: "fil", englishName: "Filipino", nativeName: "Filipino", script: "Latn", isIndian: false },
  { tag: "fi", englishName: "Finnish", nativeName: "Suomi", script: "Latn", isIndian: false },
  { tag: "fr", englishName: "French", nativeName: "Français", script: "Latn", isIndian: false },
  { tag: "fy", englishName: "Frisian", nativeName: "Frysk", script: "Latn", isIndian: false },
  { tag: "gl", englishName: "Galician", nativeName: "Galego", script: "Latn", isIndian: false },
  { tag: "ka", englishName: "Georgian", nativeName: "ქართული", script: "Geor", isIndian: false },
  { tag: "de", englishName: "German", nativeName: "Deutsch", script: "Latn", isIndian: false },
  { tag: "el", englishName: "Greek", nativeName: "Ελληνικά", script: "Grek", isIndian: false },
  { tag: "ht", englishName: "Haitian Creole", nativeName: "Kreyòl ayisyen", script: "Latn", isIndian: false },
  { tag: "ha", englishName: "Hausa", nativeName: "Hausa", script: "Latn", isIndian: false },
  { tag: "haw", englishName: "Hawaiian", nativeName: "ʻŌlelo Hawaiʻi", script: "Latn", isIndian: false },
  { tag: "he", englishName: "Hebrew", nativeName: "עברית", script: "Hebr", isIndian: false },
  { tag: "hmn", englishName: "Hmong", nativeName: "Hmoob", script: "Latn", isIndian: false },
  { tag: "hu", englishName: "Hungarian", nativeName: "Magyar", script: "Latn", isIndian: false },
  { tag: "is", englishName: "Icelandic", nativeName: "Íslenska", script: "Latn", isIndian: false },
  { tag: "ig", englishName: "Igbo", nativeName: "Igbo", script: "Latn", isIndian: false },
  { tag: "id", englishName: "Indonesian", nativeName: "Bahasa Indonesia", script: "Latn", isIndian: false },
  { tag: "ga", englishName: "Irish", nativeName: "Gaeilge", script: "Latn", isIndian: false },
  { tag: "it", englishName: "Italian", nativeName: "Italiano", script: "Latn", isIndian: false },
  { tag: "ja", englishName: "Japanese", nativeName: "日本語", script: "Jpan", isIndian: false },
  { tag: "jv", englishName: "Javanese", nativeName: "Basa Jawa", script: "Latn", isIndian: false },
  { tag: "kk", englishName: "Kazakh", nativeName: "Қазақ тілі", script: "Cyrl", isIndian: false },
  { tag: "km", englishName: "Khmer", nativeName: "ខ្មែរ", script: "Khmr", isIndian: false },
  { tag: "rw", englishName: "Kinyarwanda", nativeName: "Ikinyarwanda", script: "Latn", isIndian: false },
  { tag: "ko", englishName: "Korean", nativeName: "한국어", script: "Kore", isIndian: false },
  { tag: "ku", englishName: "Kurdish (Kurmanji)", nativeName: "Kurmancî", script: "Latn", isIndian: false },
  { tag: "ckb", englishName: "Kurdish (Sorani)", nativeName: "کوردیی ناوەندی", script: "Arab", isIndian: false },
  { tag: "ky", englishName: "Kyrgyz", nativeName: "Кыргызча", script: "Cyrl", isIndian: false },
  { tag: "lo", englishName: "Lao", nativeName: "ລາວ", script: "Laoo", isIndian: false },
  { tag: "la", englishName: "Latin", nativeName: "Latina", script: "Latn", isIndian: false },
  { tag: "lv", englishName: "Latvian", nativeName: "Latviešu", script: "Latn", isIndian: false },
  { tag: "ln", englishName: "Lingala", nativeName: "Lingála", script: "Latn", isIndian: false },
  { tag: "lt", englishName: "Lithuanian", nativeName: "Lietuvių", script: "Latn", isIndian: false },
  { tag: "lg", englishName: "Luganda", nativeName: "Luganda", script: "Latn", isIndian: false },
  { tag: "lb", englishName: "Luxembourgish", nativeName: "Lëtzebuergesch", script: "Latn", isIndian: false },
  { tag: "mk", englishName: "Macedonian", nativeName: "Македонски", script: "Cyrl", isIndian: false },
  { tag: "mg", englishName: "Malagasy", nativeName: "Malagasy", script: "Latn", isIndian: false },
  { tag: "ms", englishName: "Malay", nativeName: "Bahasa Melayu", script: "Latn", isIndian: false },
  { tag: "mt", englishName: "Maltese", nativeName: "Malti", script: "Latn", isIndian: false },
  { tag: "mi", englishName: "Māori", nativeName: "Māori", script: "Latn", isIndian: false },
  { tag: "mn", englishName: "Mongolian", nativeName: "Монгол", script: "Cyrl", isIndian: false },
  { tag: "nb", englishName: "Norwegian", nativeName: "Norsk", script: "Latn", isIndian: false },
  { tag: "om", englishName: "Oromo", nativeName: "Afaan Oromoo", script: "Latn", isIndian: false },
  { tag: "ps", englishName: "Pashto", nativeName: "پښتو", script: "Arab", isIndian: false },
  { tag: "fa", englishName: "Persian", nativeName: "فارسی", script: "Arab", isIndian: false },
  { tag: "pl", englishName: "Polish", nativeName: "Polski", script: "Latn", isIndian: false },
  { tag: "pt", englishName: "Portuguese", nativeName: "Português", script: "Latn", isIndian: false },
  { tag: "qu", englishName: "Quechua", nativeName: "Runasimi", script: "Latn", isIndian: false },
  { tag: "ro", englishName: "Romanian", nativeName: "Română", script: "Latn", isIndian: false },
  { tag: "ru", englishName: "Russian", nativeName: "Русский", script: "Cyrl", isIndian: false },
  { tag: "sm", englishName: "Samoan", nativeName: "Gagana Samoa", script: "Latn", isIndian: false },
  { tag: "gd", englishName: "Scottish Gaelic", nativeName: "Gàidhlig", script: "Latn", isIndian: false },
  { tag: "sr", englishName: "Serbian", nativeName: "Српски", script: "Cyrl", isIndian: false },
  { tag: "st", englishName: "Sesotho", nativeName: "Sesotho", script: "Latn", isIndian: false },
  { tag: "tn", englishName: "Setswana", nativeName: "Setswana", script: "Latn", isIndian: false },
  { tag: "sn", englishName: "Shona", nativeName: "ChiShona", script: "Latn", isIndian: false },
  { tag: "si", englishName: "Sinhala", nativeName: "සිංහල", script: "Sinh", isIndian: false },
  { tag: "sk", englishName: "Slovak", nativeName: "Slovenčina", script: "Latn", isIndian: false },
  { tag: "sl", englishName: "Slovenian", nativeName: "Slovenščina", script: "Latn", isIndian: false },
  { tag: "so", englishName: "Somali", nativeName: "Soomaali", script: "Latn", isIndian: false },
  { tag: "es", englishName: "Spanish", nativeName: "Español", script: "Latn", isIndian: false },
  { tag: "su", englishName: "Sundanese", nativeName: "Basa Sunda", script: "Latn", isIndian: false },
  { tag: "sw", englishName: "Swahili", nativeName: "Kiswahili", script: "Latn", isIndian: false },
  { tag: "sv", englishName: "Swedish", nativeName: "Svenska", script: "Latn", isIndian: false },
  { tag: "tg", englishName: "Tajik", nativeName: "Тоҷикӣ", script: "Cyrl", isIndian: false },
  { tag: "tt", englishName: "Tatar", nativeName: "Татар", script: "Cyrl", isIndian: false },
  { tag: "th", englishName: "Thai", nativeName: "ไทย", script: "Thai", isIndian: false },
  { tag: "bo", englishName: "Tibetan", nativeName: "བོད་སྐད་", script: "Tibt", isIndian: false },
  { tag: "ti", englishName: "Tigrinya", nativeName: "ትግርኛ", script: "Ethi", isIndian: false },
  { tag: "tr", englishName: "Turkish", nativeName: "Türkçe", script: "Latn", isIndian: false },
  { tag: "tk", englishName: "Turkmen", nativeName: "Türkmen dili", script: "Latn", isIndian: false },
  { tag: "uk", englishName: "Ukrainian", nativeName: "Українська", script: "Cyrl", isIndian: false },
  { tag: "ug", englishName: "Uyghur", nativeName: "ئۇيغۇرچە", script: "Arab", isIndian: false },
  { tag: "uz", englishName: "Uzbek", nativeName: "O‘zbek", script: "Latn", isIndian: false },
  { tag: "vi", englishName: "Vietnamese", nativeName: "Tiếng Việt", script: "Latn", isIndian: false },
  { tag: "cy", englishName: "Welsh", nativeName: "Cymraeg", script: "Latn", isIndian: false },
  { tag: "wo", englishName: "Wolof", nativeName: "Wolof", script: "Latn", isIndian: false },
  { tag: "xh", englishName: "Xhosa", nativeName: "IsiXhosa", script: "Latn", isIndian: false },
  { tag: "yi", englishName: "Yiddish", nativeName: "ייִדיש", script: "Hebr", isIndian: false },
  { tag: "yo", englishName: "Yoruba", nativeName: "Èdè Yorùbá", script: "Latn", isIndian: false },
  { tag: "zu", englishName: "Zulu", nativeName: "IsiZulu", script: "Latn", isIndian: false },
];
