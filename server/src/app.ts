import Fastify, { LogController, type FastifyBaseLogger } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";

import { closeDependencies, type Dependencies } from "./dependencies";
import { ApiError } from "./http/api-error";
import type { App } from "./http/app-type";
import { handleError } from "./http/error-handler";
import { registerRoutes } from "./routes";

/** Routes that take audio, images or sync pages set their own limit. */
const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
/** The time that a client has to send its whole request. */
const REQUEST_TIMEOUT_MS = 60_000;

/** Builds the HTTP application. Closing it closes `dependencies`. */
export function buildApp(dependencies: Dependencies): App {
  const { config } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds the URL and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    frameworkErrors: handleError,
    // During shutdown, a request that arrives on an open connection is still served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "no route matches the method and path");
  });
  app.addHook("onRequest", (_request, reply, done) => {
    // Without it, iOS keeps responses, and the email address in them, in its disk cache.
    reply.header("Cache-Control", "no-store");
    done();
  });
  app.addHook("onResponse", async (request, reply) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      "request completed",
    );
  });
  app.addHook("onClose", () => closeDependencies(dependencies));

  registerRoutes(app, dependencies);
  return app;
}
