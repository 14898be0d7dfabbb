import type { App } from "./app-type";

/** Makes the routes of `scope` accept only the media types of `pattern`, with the body as a Buffer. */
export function acceptBinaryBodies(scope: App, pattern: RegExp): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(pattern, { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );
}
