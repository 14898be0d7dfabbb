import { countCharacters, FREE_MODE, type Mode } from "@lehja/contract";

import type { Caller } from "../auth/caller";
import { ApiError } from "../http/api-error";

export function assertPro(
  caller: Caller,
  feature: string,
): asserts caller is Caller & { userId: string } {
  if (!caller.isPro) {
    throw new ApiError("pro_required", `${feature} requires a Pro plan`);
  }
}

export function assertModeAllowed(caller: Caller, mode: Mode): void {
  if (mode !== FREE_MODE) {
    assertPro(caller, `mode ${mode}`);
  }
}

export function assertTextLength(text: string, maxLength: number): void {
  const length = countCharacters(text);
  if (length > maxLength) {
    throw new ApiError("text_too_long", `text length ${length} exceeds maxLength ${maxLength}`);
  }
}
