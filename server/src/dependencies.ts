import type { Logger } from "pino";

import { rejectReceipt, type ReceiptVerifier } from "./account/receipt-verifier";
import { createSmtpMailer, type Mailer } from "./auth/mailer";
import type { Config } from "./config";
import { connectDatabase, type Database } from "./db/connection";
import { loadLanguageDetector, type LanguageDetector } from "./detection/language-detector";
import { createLanguageModel, type LanguageModel } from "./inference/language-model";
import { createSynthesizer, type Synthesizer } from "./inference/synthesizer";
import { createTranscriber, type Transcriber } from "./inference/transcriber";
import { createReservationStore, type ReservationStore } from "./quota/reservation-store";
import { createOcrEngine, type OcrEngine } from "./scan/ocr-engine";

export type Dependencies = {
  config: Config;
  logger: Logger;
  database: Database;
  reservationStore: ReservationStore;
  mailer: Mailer;
  verifyReceipt: ReceiptVerifier;
  languageDetector: LanguageDetector;
  languageModel: LanguageModel;
  /** Null unless STT_BASE_URL and STT_MODEL are set. */
  transcriber: Transcriber | null;
  /** Null unless TTS_BASE_URL and TTS_MODEL are set. */
  synthesizer: Synthesizer | null;
  ocrEngine: OcrEngine;
  getCurrentTime: () => Date;
};

/** Builds the release dependencies. */
export async function createDependencies(config: Config, logger: Logger): Promise<Dependencies> {
  const database = await connectDatabase(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    database,
    reservationStore: createReservationStore(database),
    mailer: createSmtpMailer(config),
    verifyReceipt: rejectReceipt,
    languageDetector: await loadLanguageDetector(),
    languageModel: createLanguageModel(config),
    transcriber: createTranscriber(config),
    synthesizer: createSynthesizer(config),
    ocrEngine: createOcrEngine(),
    getCurrentTime: () => new Date(),
  };
}

export async function closeDependencies({ database, ocrEngine }: Dependencies): Promise<void> {
  await Promise.all([database.$client.end(), ocrEngine.close()]);
}
