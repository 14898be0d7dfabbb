const RELEASE_ENTRY = "/src/index.tsx";
/** npm also links each workspace into node_modules/@lehja. */
const FORBIDDEN_SOURCE = /^\/(node_modules\/@lehja\/)?(dev|server|tests)\//;
const INNERMOST_PACKAGE = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\//;

/** Returns the `sources` that come from dev/, server/ or tests/. */
export function findForbiddenSources(sources: string[]): string[] {
  // If the path format changed, FORBIDDEN_SOURCE would silently match nothing.
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`sources lacks the release entry ${RELEASE_ENTRY}`);
  }
  return sources.filter((source) => FORBIDDEN_SOURCE.test(source));
}

/** Returns the sorted names of the npm packages that `sources` come from. */
export function getPackageNames(sources: string[]): string[] {
  const names = sources.flatMap((source) => INNERMOST_PACKAGE.exec(source)?.[1] ?? []);
  return [...new Set(names)].sort();
}
