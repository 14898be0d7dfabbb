import { writeFile } from "node:fs/promises";

import { format, resolveConfig } from "prettier";

import { listReleaseSources } from "./bundles/export-bundle";
import { createLicenseList, LICENSE_LIST_PATH } from "./bundles/license-list";
import { getPackageNames } from "./bundles/sources";

const licenseList = await createLicenseList(getPackageNames(await listReleaseSources()));
const options = { ...(await resolveConfig(LICENSE_LIST_PATH)), filepath: LICENSE_LIST_PATH };
await writeFile(LICENSE_LIST_PATH, await format(JSON.stringify(licenseList), options));
console.log(`Wrote ${licenseList.libraries.length} libraries to ${LICENSE_LIST_PATH}`);
