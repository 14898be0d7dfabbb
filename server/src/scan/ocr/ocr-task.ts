import type { BoundingBox, ErrorCode, ScanQuery } from "@lehja/contract";

export type OcrLanguages = Pick<ScanQuery, "sourceLang" | "homeLang" | "hintLang">;

/** The message that the OCR thread receives. */
export type OcrTask = {
  file: Uint8Array;
  languages: OcrLanguages;
  tesseractDataDirectory: string;
  /** In shared memory. The main thread sets it to 1 when it no longer needs the result. */
  cancellationFlag: Int32Array;
};

export type TextBlock = { text: string; bbox: BoundingBox };

export type UnreadText = {
  /** True if a line of text was left out because it could not be read reliably. */
  hasUnreadText: boolean;
  /** The readings of such lines that may be partly correct. They are only searched for notes. */
  uncertainReadings: string[];
};

export type ImageText = UnreadText & { blocks: TextBlock[] };

/** An ApiError loses its class between threads, so the OCR thread returns its fields. */
export type OcrResult = ImageText | { error: { code: ErrorCode; message: string } };
