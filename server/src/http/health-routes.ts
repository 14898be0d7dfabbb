import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Dependencies } from "../dependencies";
import { ApiError } from "./api-error";
import type { App } from "./app-type";

const healthSchema = z.object({ status: z.literal("ok") });

export function registerHealthRoutes(app: App, { database }: Dependencies): void {
  app.get("/health", { schema: { response: { 200: healthSchema } } }, async () => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      throw new ApiError("service_unavailable", "the database is unreachable", { cause: error });
    }
    return { status: "ok" as const };
  });
}
