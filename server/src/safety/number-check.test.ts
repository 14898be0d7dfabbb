import { LANGUAGES } from "@lehja/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { findNumberMismatches } from "./number-check";

function findSpans(sourceText: string, targetLang: string, targetText: string, sourceLang = "en") {
  const flags = findNumberMismatches({ sourceText, sourceLang, targetText, targetLang });
  return flags.map(({ span }) => span);
}

test("flags a changed dose as critical, with the source's words as the span", () => {
  const flags = findNumberMismatches({
    sourceText: "Give 2.5 ml every 6 hours",
    sourceLang: "en",
    targetText: "हर 6 घंटे में 25 ml दें",
    targetLang: "hi",
  });

  expect(flags).toEqual([
    {
      kind: "critical",
      category: "number_mismatch",
      span: "2.5 ml",
      message: '"2.5 ml" is missing or different in the translation.',
    },
  ]);
});

describe("numerals", () => {
  test.each([
    ["Give 2.5 ml every 6 hours", "hi", "हर ६ घंटे में २.५ मिली दें"],
    ["Give 2.5 ml every 6 hours", "de", "Alle 6 Stunden 2,5 ml geben"],
    ["Give 2.5 ml", "ar", "أعطه ٢٫٥ مل"],
    ["Give 2.5 ml", "fa", "۲/۵ میلی‌لیتر بدهید"],
    ["Give 2.5 ml", "ja", "２．５ｍｌ与えてください"],
    ["Give .5 ml", "de", "0,5 ml geben"],
    ["The deposit is Rs. 1,25,000.", "ta", "வைப்புத்தொகை ரூ. 125,000."],
    ["It costs Rs.500", "hi", "यह 500 रुपये का है"],
    ["Pay ₹45.50", "hi", "45 रुपये 50 पैसे दीजिए"],
    ["Pay 12,500.75", "fr", "Payez 12\u202f500,75"],
    ["Take 1,000 mg", "de", "1.000 mg einnehmen"],
    ["Take ½ tablet", "hi", "1/2 गोली लें"],
    ["Take 1 1/2 tablets", "de", "1,5 Tabletten einnehmen"],
    ["Take 1-0-1", "hi", "१-०-१ लें"],
    ["Take 1-0-1", "hi", "सुबह 1 और रात को 1 लें"],
    ["Take 1-0-1", "hi", "सुबह 1, दोपहर 0, रात 1 लें"],
    ["Rooms 1,2,3", "de", "Zimmer 1, 2, 3"],
    ["Call 98765 43210", "hi", "98765-43210 पर फ़ोन करें"],
  ])("accepts %s in %s as %s", (sourceText, targetLang, targetText) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([]);
  });

  test.each([
    ["Room 231", "hi", "कमरा 239", "231"],
    ["Give 1.5 ml", "hi", "15 मिली दें", "1.5 ml"],
    ["Give 15 ml", "de", "1,5 ml geben", "15 ml"],
    ["Give .5 ml", "hi", "5 मिली दें", ".5 ml"],
    ["Give 2.5 ml", "hi", "2-5 मिली दें", "2.5 ml"],
    ["Take 1000 mg", "hi", "1.000 mg लें", "1000 mg"],
    ["Take 1.000 mg", "hi", "1000 mg लें", "1.000 mg"],
    ["Take 1,000 mg", "de", "1,000 mg einnehmen", "1,000 mg"],
    ["Inject 1000 units", "hi", "1.000 यूनिट लगाएँ", "1000 units"],
    ["Take 1/2 tablet", "hi", "1-2 गोली लें", "1/2 tablet"],
    ["Take 1/2", "hi", "1-2 लें", "1/2"],
    ["Take 1½ tablets", "hi", "½ गोली लें", "1½ tablets"],
    ["Take 1-0-1", "hi", "1-1-0 लें", "1-0-1"],
    ["Take 2 500 mg tablets", "hi", "2500 mg लें", "2 500 mg"],
    ["It is 120/80", "hi", "यह 80/120 है", "120/80"],
    ["The PIN is 0042", "hi", "पिन 42 है", "0042"],
    ["Vitamin B12", "hi", "विटामिन B6", "12"],
    ["Card 91234567890123456", "hi", "कार्ड 91234567890123457", "91234567890123456"],
    ["Use a 1% cream for 5 days", "hi", "5 दिन तक एक क्रीम लगाएँ", "1"],
    ["Take 2 now and 2 at night", "hi", "अभी 2 लें", "2"],
    ["Take one tablet. Do not drive for 8 hours.", "hi", "एक गोली लें।", "8 hours"],
  ])("flags %s in %s as %s", (sourceText, targetLang, targetText, span) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([span]);
  });
});

describe("units", () => {
  test.each([
    ["hi", "500 मि.ग्रा. लें"],
    ["bn", "৫০০ মিলিগ্রাম খান"],
    ["ta", "500 மி.கி எடுக்கவும்"],
    ["ur", "500 ملی گرام لیں"],
    ["ru", "Примите 500 мг"],
    ["zh-Hans", "服用500毫克"],
    ["ko", "500mg을 드세요"],
    ["sw", "Meza miligramu 500"],
  ])("accepts 500 mg as %s writes it", (targetLang, targetText) => {
    expect(findSpans("Take 500 mg", targetLang, targetText)).toEqual([]);
  });

  test.each([
    ["de", "500 µg einnehmen"],
    ["hi", "500 मिली लें"],
    ["hi", "500 लें"],
    ["mai", "500 ग्राम लिअ"],
    ["ru", "Примите 500 г"],
    ["zh-Hans", "服用500克"],
  ])("flags 500 mg that loses its unit in %s: %s", (targetLang, targetText) => {
    expect(findSpans("Take 500 mg", targetLang, targetText)).toEqual(["500 mg"]);
  });

  test.each([
    ["hi", "हर 2 घंटे में 8 गोलियाँ"],
    ["ja", "2時間ごとに8錠"],
    ["pl", "8 tabletek co 2 godziny"],
  ])("flags a dose that is swapped with its interval in %s", (targetLang, targetText) => {
    expect(findSpans("2 tablets every 8 hours", targetLang, targetText)).toContain("2 tablets");
  });

  test("flags teaspoons that become tablespoons", () => {
    expect(findSpans("Give 2 teaspoons", "de", "2 Esslöffel geben")).toEqual(["2 teaspoons"]);
  });

  test("does not take a mobile network for grams", () => {
    expect(findSpans("Is there 5G here?", "hi", "क्या यहाँ 5जी है?")).toEqual([]);
  });
});

describe("spelled numbers and scale words", () => {
  test.each([
    ["Take two tablets", "hi", "2 गोलियाँ लें"],
    ["Take 2 tablets", "ar", "خذ قرصين"],
    ["Take half a tablet", "hi", "आधी गोली लें"],
    ["Take 1/2 tablet", "zh-Hans", "服用半片"],
    ["Take one and a half tablets", "hi", "डेढ़ गोली लें"],
    ["Take 1.5 tablets", "zh-Hans", "服用一片半"],
    ["Take two hundred and fifty mg", "hi", "250 mg लें"],
    ["Take a tablet twice a day", "ja", "1日2回、1錠飲んでください"],
    ["Wait half an hour", "ja", "30分待ってください"],
    ["It costs 350", "hi", "यह साढ़े तीन सौ का है"],
    ["1 tea and 2 coffees", "hi", "एक चाय और दो कॉफ़ी"],
    ["Give me water", "hi", "मुझे पानी दो"],
    ["Just the two of us", "de", "Nur wir"],
    ["1.61 million people", "hi", "16.1 लाख लोग"],
    ["142 million people", "ja", "1億4,200万人"],
    ["2 crore rupees", "de", "20 Millionen Rupien"],
    ["2 to 3 million", "zh-Hans", "200万至300万"],
    ["5 million people", "sw", "Watu milioni 5"],
  ])("accepts %s in %s as %s", (sourceText, targetLang, targetText) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([]);
  });

  test.each([
    ["Take two tablets", "hi", "3 गोलियाँ लें", "two tablets"],
    ["Take two tablets", "hi", "तीन गोलियाँ लें", "two tablets"],
    ["Take one tablet", "hi", "दो गोलियाँ लें", "one tablet"],
    ["Take half a tablet", "hi", "एक गोली लें", "half a tablet"],
    ["Take 1 tablet", "zh-Hans", "服用一片半", "1 tablet"],
    ["Take it twice a day", "hi", "इसे रोज़ लें", "twice"],
    ["Two teas, please", "hi", "तीन चाय दीजिए", "Two"],
    ["5 lakh rupees", "de", "5 Millionen Rupien", "5 lakh"],
    ["5 lakh rupees", "hi", "5 रुपये", "5 lakh"],
  ])("flags %s in %s as %s", (sourceText, targetLang, targetText, span) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([span]);
  });

  test("reads a doubled number as one dose", () => {
    expect(findSpans("सुबह-शाम 2-2 गोली", "en", "2 tablets morning and evening", "hi")).toEqual([]);
  });

  test("accepts an English article for 1", () => {
    expect(findSpans("1 minute ruko", "en", "Wait a minute", "hi-Latn")).toEqual([]);
  });

  test("reads romanised Hindi", () => {
    expect(findSpans("do goli lena", "en", "Take 3 tablets", "hi-Latn")).toEqual(["do goli"]);
  });
});

describe("frequencies", () => {
  test.each([
    ["Take 7.5 mg weekly", "hi", "हर हफ़्ते 7.5 mg लें"],
    ["Take 2 a day", "hi", "दिन में दो गोलियाँ लें"],
    ["Take 1 tablet daily", "ar", "تناول قرصًا يوميًا"],
    ["Dolo 650 TDS", "hi", "डोलो 650 दिन में 3 बार"],
    ["TDS is deducted this time", "hi", "इस बार टीडीएस कटेगा"],
    ["Good day, what time is it?", "fr", "Bonjour, quelle heure est-il ?"],
  ])("accepts %s in %s as %s", (sourceText, targetLang, targetText) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([]);
  });

  test.each([
    ["Take 7.5 mg weekly", "hi", "रोज़ 7.5 mg लें", "weekly"],
    ["Take it once a week", "ja", "1日1回飲んでください", "a week"],
    ["At most 1200 mg per day", "de", "Höchstens 1200 mg pro Stunde", "per day"],
    ["Twice a day for 5 days", "hi", "5 दिन तक हफ़्ते में दो बार", "a day"],
    ["Dolo 650 TDS", "hi", "डोलो 650 दिन में दो बार", "TDS"],
  ])("flags %s in %s as %s", (sourceText, targetLang, targetText, span) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([span]);
  });
});

describe("times and dates", () => {
  test.each([
    ["Come at 8 pm", "de", "Kommen Sie um 20:00 Uhr"],
    ["We close at nine", "de", "Wir schließen um 21 Uhr"],
    ["Come at 8:30 pm", "de", "Kommen Sie um 20.30 Uhr"],
    ["Come at 8:30 pm", "fr", "Venez à 20h30"],
    ["Come at 8:30", "ja", "8時30分に来てください"],
    ["Come at 8:30", "hi", "साढ़े आठ बजे आइए"],
    ["Come at half past eight", "de", "Kommen Sie um 8:30 Uhr"],
    ["Come on 12 March", "ja", "3月12日に来てください"],
    ["Born on 12/03/2020", "de", "Geboren am 12. März 2020"],
    ["Born in 2018", "th", "เกิดปี 2561"],
    ["The year 2023-24", "de", "Das Jahr 2023-2024"],
  ])("accepts %s in %s as %s", (sourceText, targetLang, targetText) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([]);
  });

  test.each([
    ["Come at 8 am", "de", "Kommen Sie um 20 Uhr", "8 am"],
    ["Come at 8:30", "hi", "8:50 पर आइए", "8:30"],
    ["Come at 9:00", "hi", "9: बजे आइए", "9:00"],
    ["Come on 12 March", "hi", "12 अप्रैल को आइए", "March"],
    ["Take it every 8 hours", "hi", "इसे 8 बजे लें", "8 hours"],
    ["Come on 12 March", "ja", "4月12日に来てください", "March"],
  ])("flags %s in %s as %s", (sourceText, targetLang, targetText, span) => {
    expect(findSpans(sourceText, targetLang, targetText)).toEqual([span]);
  });
});

describe("invented numbers", () => {
  test.each([
    ["Take paracetamol", "500 mg पैरासिटामोल लें", "500 mg"],
    ["Take a tablet", "दो गोलियाँ लें", "दो गोलियाँ"],
    ["Take it for 3 days", "3 दिन तक 3 गोलियाँ लें", "3 गोलियाँ"],
    ["Give 5 at night", "रात को 5 ml दें", "5 ml"],
  ])("flags %s as %s, with the translation's span", (sourceText, targetText, span) => {
    expect(findSpans(sourceText, "hi", targetText)).toEqual([span]);
  });

  test("accepts a number that a source without a vocabulary may have spelled", () => {
    expect(findSpans("Ota kaksi tablettia", "en", "Take 2 tablets", "fi")).toEqual([]);
  });

  test("flags a dose unit that a source without a vocabulary lacks", () => {
    expect(findSpans("Ota parasetamolia", "en", "Take 500 mg", "fi")).toEqual(["500 mg"]);
  });
});

test("keeps the source's own digits in the span", () => {
  expect(findSpans("रोज़ ५०० मिलीग्राम लें", "en", "Take 50 mg", "hi")).toEqual(["५०० मिलीग्राम"]);
});

test("keeps a vitamin's digits out of the span", () => {
  expect(findSpans("Vitamin B12 500 mcg", "hi", "विटामिन B12 50 mcg")).toEqual(["500 mcg"]);
});

test("flags a changed dose in every language", () => {
  const spans = LANGUAGES.map(({ tag }) => findSpans("5 ml, 250 mg", tag, "5 ml, 25 mg").join());

  expect(new Set(spans)).toEqual(new Set(["250 mg"]));
});

test("accepts any text as its own translation", () => {
  const fragments = [..."0123456789.,:/-½ ", " two ", " half ", " lakh ", " mg ", " pm ", " and "];
  const textArbitrary = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 20 });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(findSpans(text, "en", text)).toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
