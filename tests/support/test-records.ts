import { randomUUID } from "node:crypto";

import type { Tombstone, Translation } from "@lehja/contract";

export function createTestTranslation(fields: Partial<Translation> = {}): Translation {
  return {
    id: randomUUID(),
    deviceId: randomUUID(),
    sourceText: "Where is the station?",
    sourceLang: "en",
    detected: true,
    targetLang: "hi",
    targetText: "स्टेशन कहाँ है?",
    mode: "casual",
    inputType: "text",
    flags: [],
    starred: false,
    createdAt: "2026-03-01T10:00:00.000Z",
    updatedAt: "2026-03-01T10:00:00.000Z",
    ...fields,
  };
}

export function createTestTranslations(count: number): Translation[] {
  return Array.from({ length: count }, () => createTestTranslation());
}

export function createTestTombstone(id: string, deletedAt: string): Tombstone {
  return { id, updatedAt: deletedAt, deletedAt };
}
