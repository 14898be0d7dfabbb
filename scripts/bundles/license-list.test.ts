import { expect, test } from "vitest";

import { createLicenseList } from "./license-list";

test("lists only the given packages, the icon font and the locale data", async () => {
  const { libraries } = await createLicenseList(["react", "zod"]);

  expect(libraries.map(({ name, license }) => `${name}: ${license}`)).toEqual([
    "Material Design Icons: Apache-2.0",
    "react: MIT",
    "Unicode CLDR: Unicode-3.0",
    "zod: MIT",
  ]);
});

test("stores a text that two packages share once", async () => {
  const { texts } = await createLicenseList(["expo-audio", "expo-camera"]);

  expect(texts.filter((text) => text.includes("650 Industries"))).toHaveLength(1);
});

test("joins hard-wrapped lines and keeps paragraph breaks", async () => {
  const { texts } = await createLicenseList(["react"]);

  expect(texts.find((text) => text.includes("Meta Platforms"))).toContain(
    "affiliates.\n\nPermission is hereby granted, free of charge, to any person obtaining a copy of this software",
  );
});
