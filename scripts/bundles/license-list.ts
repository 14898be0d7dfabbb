import { compress, ripAll, type Options, type ResolvedPackage } from "license-ripper";

type LicenseList = {
  libraries: { name: string; license: string; textIndexes: number[] }[];
  /** Each distinct text, once. */
  texts: string[];
};

export const LICENSE_LIST_PATH = "assets/licenses/generated.json";

const META_LICENSE = {
  licenseExpression: "MIT",
  licenses: [{ file: "node_modules/react-native/LICENSE" }],
};
const REACT_NAVIGATION_TEXT = { file: "assets/licenses/react-navigation.txt" };

/** These packages ship no license file. Without an override, license-ripper asks GitHub for one. */
const OVERRIDES: Options["overrides"] = {
  "@react-native/asset-utils": META_LICENSE,
  "@react-native/js-polyfills": META_LICENSE,
  "@react-native/normalize-colors": META_LICENSE,
  "@react-native/virtualized-lists": META_LICENSE,
  "metro-runtime": META_LICENSE,
  // expo-router contains a fork of React Navigation.
  "expo-router": {
    licenseExpression: "MIT",
    licenses: [{ file: "node_modules/expo/LICENSE" }, REACT_NAVIGATION_TEXT],
  },
  "standard-navigation": { licenseExpression: "MIT", licenses: [REACT_NAVIGATION_TEXT] },
};

/** Bundled works that are not npm packages. */
const OTHER_WORKS: Options["append"] = [
  {
    name: "Material Design Icons",
    licenseExpression: "Apache-2.0",
    licenses: [
      { text: "Lehja's icon font is Material Design Icons, by the Pictogrammers." },
      { file: "assets/licenses/apache-2.0.txt" },
    ],
  },
  {
    name: "Unicode CLDR",
    licenseExpression: "Unicode-3.0",
    licenses: [
      { text: "Lehja uses names from the Unicode Common Locale Data Repository (CLDR)." },
      { file: "assets/licenses/unicode-3.0.txt" },
    ],
  },
];

/** Joins the hard-wrapped lines of each paragraph, so that `text` reflows on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

function normalizeTexts(library: ResolvedPackage): ResolvedPackage {
  // Beside a license file, a README's section only repeats the license's name.
  const files = library.licenses.filter(({ source }) => source !== "readme");
  if (files.length === 0) {
    throw new Error(`package ${library.name} has no license file; add it to OVERRIDES`);
  }
  return {
    ...library,
    licenses: files.map((file) => ({ ...file, text: unwrapParagraphs(file.text) })),
  };
}

/** Returns the data of the license screens, for `packageNames` and the other bundled works. */
export async function createLicenseList(packageNames: string[]): Promise<LicenseList> {
  const { resolved } = await ripAll(".", {
    include: packageNames,
    includeDev: true,
    overrides: OVERRIDES,
    append: OTHER_WORKS,
  });
  // A package that is installed in two versions is listed once.
  const librariesByName = new Map(resolved.map((library) => [library.name, library]));
  const { packages, licenseText } = compress(
    [...librariesByName.values()]
      .map(normalizeTexts)
      .sort((a, b) => a.name.localeCompare(b.name, "en")),
  );

  return {
    libraries: packages.map(({ name, licenseExpression, licenses }) => ({
      name,
      license: licenseExpression,
      textIndexes: licenses.map(({ text }) => text),
    })),
    texts: licenseText,
  };
}
