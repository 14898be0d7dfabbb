import pg from "pg";

// Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout).
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)...)$/;
// pg reports a closed or timed-out connection without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client (has encountered a connection error|was closed))/;

/** Returns true if `error`, or one of its causes, means that PostgreSQL could not be reached. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = "code" in error ? String(error.code) : "";
  return (
    // PostgreSQL refuses or ends the session with every error of this severity.
    (error instanceof pg.DatabaseError && error.severity === "FATAL") ||
    CONNECTION_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}
