import { buildApp } from "./app";
import { readConfig } from "./config";
import { createDependencies } from "./dependencies";
import { createLogger } from "./logger";
import { serveApp } from "./serve";
import { exitWithError } from "./startup-error";

try {
  const dependencies = await createDependencies(readConfig(process.env), createLogger());
  await serveApp(buildApp(dependencies), dependencies);
} catch (error) {
  exitWithError(error);
}
