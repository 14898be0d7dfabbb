import type { Mode } from "@lehja/contract";

import type { IconName } from "@/src/lib/components/icon";

export const MODE_ICONS: Record<Mode, IconName> = {
  casual: "chat-outline",
  restaurant: "silverware-fork-knife",
  travel: "train",
  medical: "stethoscope",
  business: "briefcase-outline",
  shopping: "shopping-outline",
  emergency: "alert-octagon-outline",
  education: "school-outline",
};
