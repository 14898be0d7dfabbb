import swagger from "@fastify/swagger";
import {
  accountSchema,
  ERROR_STATUS_BY_CODE,
  errorResponseSchema,
  explanationSchema,
  flagSchema,
  languageTagSchema,
  modeSchema,
  sourceLanguageSchema,
  textLanguageSchema,
  type ErrorCode,
} from "@lehja/contract";
import Fastify, { type FastifySchema } from "fastify";
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { z } from "zod";

import packageJson from "../../package.json";
import type { Dependencies } from "../../server/src/dependencies";
import { registerRoutes } from "../../server/src/routes";
import { getOperation, listErrorCodes, type Operation } from "./operations";

export const DOCUMENT_PATH = `${import.meta.dirname}/../../docs/openapi.json`;

// The schemas that several operations share become named components.
z.globalRegistry
  .add(accountSchema, { id: "Account" })
  .add(errorResponseSchema, { id: "Error" })
  .add(explanationSchema, { id: "Explanation" })
  .add(flagSchema, { id: "Flag" })
  .add(languageTagSchema, { id: "Language" })
  .add(modeSchema, { id: "Mode" })
  .add(sourceLanguageSchema, { id: "SourceLanguage" })
  .add(textLanguageSchema, { id: "TextLanguage" });

const binarySchema = z.string().meta({ format: "binary" });
const deviceHeadersSchema = z.object({
  "X-Device-Id": z.guid().describe("Constant for one installation of the app."),
});
const countedHeadersSchema = deviceHeadersSchema.extend({
  "Idempotency-Key": z.guid().optional().describe("A repeat within ten minutes is counted once."),
});

const SECURITY_BY_ACCESS: Record<Operation["access"], FastifySchema["security"]> = {
  public: [],
  device: [],
  guest: [{}, { sessionToken: [] }],
  user: [{ sessionToken: [] }],
};

/** Returns one response for each status of `codes`, whose description lists its codes. */
function describeErrors(codes: ErrorCode[]): Record<number, object> {
  const statuses = codes.map((code) => ERROR_STATUS_BY_CODE[code]);
  return Object.fromEntries(
    statuses.map((status) => {
      const description = codes.filter((code) => ERROR_STATUS_BY_CODE[code] === status).join(", ");
      return [
        status,
        { description, content: { "application/json": { schema: errorResponseSchema } } },
      ];
    }),
  );
}

/** Adds the headers, binary bodies and errors to a route's own `schema`. */
function completeSchema(method: string, path: string, schema: FastifySchema): FastifySchema {
  const { operationId, summary, access, isCounted, requestMediaType, responseMediaType } =
    getOperation(method, path);
  const headers = isCounted ? countedHeadersSchema : deviceHeadersSchema;
  const successResponses = responseMediaType
    ? { 200: { content: { [responseMediaType]: { schema: binarySchema } } } }
    : (schema.response as object);
  return {
    ...schema,
    operationId,
    summary,
    security: SECURITY_BY_ACCESS[access],
    headers: access === "public" ? undefined : headers,
    ...(requestMediaType && { consumes: [requestMediaType], body: binarySchema }),
    response: { ...successResponses, ...describeErrors(listErrorCodes(method, path)) },
  };
}

/** Returns the OpenAPI document of the server's routes. */
export async function createOpenApiDocument(dependencies: Dependencies): Promise<object> {
  const app = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Lehja API", version: packageJson.version },
      components: { securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } } },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: completeSchema(String(input.route.method), input.url, input.schema),
      }),
    transformObject: jsonSchemaTransformObject,
  });
  registerRoutes(app, dependencies);
  await app.ready();
  return app.swagger();
}
