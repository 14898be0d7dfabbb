import { readFile } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";

import { listReleaseSources } from "./bundles/export-bundle";
import { createLicenseList, LICENSE_LIST_PATH } from "./bundles/license-list";
import { findForbiddenSources, getPackageNames } from "./bundles/sources";

const sources = await listReleaseSources();
const failures = findForbiddenSources(sources).map((source) => `a release bundle holds ${source}`);

const committedList: unknown = JSON.parse(await readFile(LICENSE_LIST_PATH, "utf8"));
if (!isDeepStrictEqual(committedList, await createLicenseList(getPackageNames(sources)))) {
  failures.push(
    `${LICENSE_LIST_PATH} differs from the bundled packages; run \`npm run generate-licenses\``,
  );
}

if (failures.length > 0) {
  console.error(failures.join("\n"));
  process.exitCode = 1;
} else {
  console.log(`The Android and iOS release bundles pass (${sources.length} modules).`);
}
