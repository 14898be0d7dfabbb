import { startTestApi } from "./test-api";
import { createTestClient } from "./test-client";
import { readScanFixture, requestScan } from "./test-scans";

/** Starts the API with a stub in place of OCR, for tests of what a scan does with its text. */
export async function startTestScanner(settings: Record<string, string> = {}) {
  let ocrTexts: string[] = [];
  const api = await startTestApi({
    settings,
    dependencies: {
      ocrEngine: {
        assertCapacity: () => {},
        readBlocks: () => Promise.resolve(ocrTexts.map((text) => ({ text, bbox: [0, 0, 1, 1] }))),
        close: () => Promise.resolve(),
      },
    },
  });

  /** Scans an image whose blocks are `texts`. Without a client, a new guest scans it. */
  function scanTexts(
    texts: string[],
    query: Record<string, string> = {},
    { client = createTestClient(api), headers = {} } = {},
  ) {
    ocrTexts = texts;
    return requestScan(client, readScanFixture("blank-wall.jpg"), query, { headers });
  }

  /** Queues a reply that translates the blocks as `targetTexts`. */
  function queueTranslations(targetTexts: string[], otherFields: object = {}) {
    const blocks = targetTexts.map((targetText, index) => ({ index, targetText }));
    api.model.queueChatReply({ blocks, ...otherFields });
  }

  return { api, scanTexts, queueTranslations };
}
