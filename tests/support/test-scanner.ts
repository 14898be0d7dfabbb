import type { ImageText } from "../../server/src/scan/ocr/ocr-task";
import { startTestApi } from "./test-api";
import { createTestClient } from "./test-client";
import { readScanFixture, requestScan } from "./test-scans";

/** Starts the API with a stub in place of OCR, for tests of what a scan does with its text. */
export async function startTestScanner(settings: Record<string, string> = {}) {
  let imageText: ImageText;
  const api = await startTestApi({
    settings,
    dependencies: {
      ocrEngine: {
        assertCapacity: () => {},
        readText: () => Promise.resolve(imageText),
        close: () => Promise.resolve(),
      },
    },
  });

  /** Scans an image whose blocks are `texts`. Without a client, a new guest scans it. */
  function scanTexts(
    texts: string[],
    query: Record<string, string> = {},
    { client = createTestClient(api), headers = {}, uncertainReadings = [] as string[] } = {},
  ) {
    imageText = {
      blocks: texts.map((text) => ({ text, bbox: [0, 0, 1, 1] })),
      hasUnreadText: uncertainReadings.length > 0,
      uncertainReadings,
    };
    return requestScan(client, readScanFixture("blank-wall.jpg"), query, { headers });
  }

  /** Queues a reply that translates the blocks as `targetTexts`. */
  function queueTranslations(targetTexts: string[], otherFields: object = {}) {
    const blocks = targetTexts.map((targetText, index) => ({ index, targetText }));
    api.model.queueChatReply({ blocks, ...otherFields });
  }

  return { api, scanTexts, queueTranslations };
}
