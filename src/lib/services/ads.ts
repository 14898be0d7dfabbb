import type { ComponentType } from "react";

export type Ads = { Banner: ComponentType<{ isPersonalized: boolean }> };

/** The release has no ad network, so its banner renders nothing. */
export const noAds: Ads = { Banner: () => null };
