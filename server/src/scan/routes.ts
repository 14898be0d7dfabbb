import { DETECT, scanQuerySchema, scanResponseSchema } from "@lehja/contract";

import { assertModeAllowed } from "../account/plan-limits";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import type { App } from "../http/app-type";
import { acceptBinaryBodies } from "../http/binary-body";
import { createDeadlineSignal } from "../inference/client";
import { runWithQuota } from "../quota/quota";
import { assertSupportedImage, MAX_IMAGE_BYTES } from "./image-file";
import { isScannableLanguage } from "./ocr/tesseract-models";
import { scanImage } from "./scan-image";

function assertScannableLanguage(sourceLang: string): void {
  if (sourceLang !== DETECT && !isScannableLanguage(sourceLang)) {
    throw new ApiError("language_unsupported", `OCR lacks the script of sourceLang ${sourceLang}`);
  }
}

export function registerScanRoutes(app: App, dependencies: Dependencies): void {
  const { config, ocrEngine } = dependencies;

  app.register((imageScope: App, _options, done) => {
    acceptBinaryBodies(imageScope, /^image\//);
    imageScope.post(
      "/scan",
      {
        schema: { querystring: scanQuerySchema, response: { 200: scanResponseSchema } },
        bodyLimit: MAX_IMAGE_BYTES,
        // Runs before the body is read, so a refused upload takes no memory.
        onRequest: (_request, _reply, next) => {
          ocrEngine.assertCapacity();
          next();
        },
      },
      async (request, reply) => {
        const { body, caller, query } = request;
        const file = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
        assertModeAllowed(caller, query.mode);
        assertScannableLanguage(query.sourceLang);
        await assertSupportedImage(file);

        // One deadline covers OCR and the model, since the quota reservation expires soon after it.
        const signal = createDeadlineSignal(reply, config.INFERENCE_TIMEOUT_MS);
        const { result, remainingCount } = await runWithQuota(dependencies, request, async () => {
          const scan = await scanImage(dependencies, file, query, signal);
          return { result: scan, isCounted: !scan.isSameLanguage };
        });
        return { ...result, left: remainingCount };
      },
    );
    done();
  });
}
