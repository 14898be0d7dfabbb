import rateLimit from "@fastify/rate-limit";

import { ApiError } from "./api-error";
import type { App } from "./app-type";
import { getDeviceId } from "./headers";

/** Indian mobile carriers put many subscribers behind one address (carrier-grade NAT). */
const DEVICES_PER_ADDRESS = 50;
const TRACKED_KEY_COUNT = 50_000;

/** Limits the requests of each device, and of each address, to the routes of `app`. */
export async function registerRateLimits(app: App, limitPerMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false });
  const options = { timeWindow: "1 minute", cache: TRACKED_KEY_COUNT };
  const limiters = [
    app.createRateLimit({ ...options, max: limitPerMinute, keyGenerator: getDeviceId }),
    app.createRateLimit({ ...options, max: limitPerMinute * DEVICES_PER_ADDRESS }),
  ];

  app.addHook("onRequest", async (request, reply) => {
    for (const checkLimit of limiters) {
      const limit = await checkLimit(request);
      if (!limit.isAllowed && limit.isExceeded) {
        reply.header("Retry-After", limit.ttlInSeconds);
        throw new ApiError("rate_limited", `request count exceeds ${limit.max} per minute`);
      }
    }
  });
}
