import { expect, test } from "vitest";

import { findForbiddenSources, getPackageNames } from "./sources";

test.each([
  "/dev/fakeBilling.ts",
  "/dev/fakeModel/samples/dining.json",
  "/server/src/config.ts",
  "/tests/fixtures/scans/price-list.png",
  "/node_modules/@lehja/dev/fakeAds.tsx",
])("forbids %s in a release bundle", (source) => {
  expect(findForbiddenSources(["/src/index.tsx", source])).toEqual([source]);
});

test("allows a package's own directory named server", () => {
  const sources = ["/src/index.tsx", "/node_modules/expo-router/build/server/context.js"];

  expect(findForbiddenSources(sources)).toEqual([]);
});

test("refuses sources in an unknown path format", () => {
  expect(() => findForbiddenSources(["src/index.tsx", "dev/fakeBilling.ts"])).toThrow(
    "sources lacks the release entry /src/index.tsx",
  );
});

test("names each bundled package once, including scoped and nested ones", () => {
  const packageNames = getPackageNames([
    "/src/index.tsx",
    "/node_modules/zod/index.js",
    "/node_modules/zod/v4/core/index.js",
    "/node_modules/@gorhom/portal/src/index.ts",
    "/node_modules/metro/node_modules/metro-runtime/src/index.js",
  ]);

  expect(packageNames).toEqual(["@gorhom/portal", "metro-runtime", "zod"]);
});
