import { isAllergen, type Flag, type FlagCategory } from "@lehja/contract";
import type { TFunction } from "i18next";

import type { IconName } from "@/src/lib/components/icon";
import type { Tone } from "@/src/lib/theme";

export const FLAG_TONES: Record<Flag["kind"], Tone> = {
  critical: "danger",
  warning: "danger",
  allergen: "allergen",
  dish: "accent",
};

const KIND_ICONS: Record<Flag["kind"], IconName> = {
  critical: "alert",
  warning: "alert",
  allergen: "alert-circle-outline",
  dish: "noodles",
};

const CATEGORY_ICONS: Partial<Record<FlagCategory, IconName>> = {
  dosage: "pill",
  urgency: "clock-alert-outline",
  gluten: "barley",
  eggs: "egg",
  fish: "fish",
  peanuts: "peanut",
  milk: "cup",
  soybeans: "soy-sauce",
  sesame: "seed",
};

export function getFlagIcon({ kind, category }: Flag): IconName {
  return (category && CATEGORY_ICONS[category]) ?? KIND_ICONS[kind];
}

/** Names the category of `flag`, or its kind if it has none, in the app language. */
export function getFlagLabel({ kind, category }: Flag, t: TFunction): string {
  if (isAllergen(category)) {
    return t(`allergens.${category}`);
  }
  return category ? t(`flags.categories.${category}`) : t(`flags.kinds.${kind}`);
}
