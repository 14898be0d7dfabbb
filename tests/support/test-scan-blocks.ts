import type { Allergen, Flag, ScanBlock } from "@lehja/contract";

export function createBlock(text: string, targetText: string, flags: Flag[] = []): ScanBlock {
  return { text, targetText, bbox: [0.5, 0.25, 0.25, 0.25], flags };
}

export function createAllergenFlag(category: Allergen, span: string): Flag {
  return { kind: "allergen", category, span, message: `Mentions an allergen: ${category}.` };
}

export function createDoseFlag(span: string): Flag {
  return { kind: "critical", category: "dosage", span, message: "Mentions a dose." };
}

export function createMismatchFlag(span: string): Flag {
  return { kind: "critical", category: "number_mismatch", span, message: "A number changed." };
}
