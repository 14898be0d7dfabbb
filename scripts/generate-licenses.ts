import { listReleaseSources } from "./bundles/export-bundle";
import { createLicenseList, LICENSE_LIST_PATH } from "./bundles/license-list";
import { getPackageNames } from "./bundles/sources";
import { writeJson } from "./write-json";

const licenseList = await createLicenseList(getPackageNames(await listReleaseSources()));
await writeJson(LICENSE_LIST_PATH, licenseList);
console.log(`Wrote ${licenseList.libraries.length} libraries to ${LICENSE_LIST_PATH}`);
