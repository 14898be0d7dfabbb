import {
  MAX_RECORD_BYTES,
  SYNC_PAGE_SIZE,
  syncRequestSchema,
  syncResponseSchema,
} from "@lehja/contract";

import { assertPro } from "../account/plan-limits";
import { requireUserId } from "../auth/caller";
import type { Dependencies } from "../dependencies";
import type { App } from "../http/app-type";
import { findLatestCheckpointId, isCheckpointLost } from "./checkpoints";
import { pullChanges } from "./pull-changes";
import { pushChanges } from "./push-changes";
import { validateChanges } from "./validate-changes";

export function registerSyncRoutes(app: App, { database }: Dependencies): void {
  app.post(
    "/sync",
    {
      bodyLimit: SYNC_PAGE_SIZE * MAX_RECORD_BYTES,
      // Runs before the body is read, so only a Pro user can make the server buffer that much.
      onRequest: (request, _reply, done) => {
        assertPro(request.caller, "sync");
        done();
      },
      schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
    },
    async ({ body, caller }) => {
      const userId = requireUserId(caller);
      const isReset = body.checkpointId
        ? await isCheckpointLost(database, userId, body.checkpointId)
        : false;
      const { validChanges, invalidIds } = validateChanges(body.changes);
      const conflictingRows = await pushChanges(database, userId, validChanges);
      const page = await pullChanges(database, userId, isReset ? 0 : body.cursor, conflictingRows);
      // Read last, so that it covers every record that this request pushed or pulled.
      const checkpointId = await findLatestCheckpointId(database, userId);
      return { ...page, checkpointId, isReset, invalidIds };
    },
  );
}
