import type { Flag } from "@lehja/contract";
import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Chip } from "@/src/lib/components/chip";
import { useAnnouncement } from "@/src/lib/components/use-announcement";
import { groupTermFlags, type FlagGroup } from "@/src/lib/text/flag-groups";

import { FLAG_TONES, getFlagIcon, getFlagLabel } from "./flag-style";

function getBadgeLabel({ flag, spans }: FlagGroup, t: TFunction): string {
  const label = getFlagLabel(flag, t);
  return flag.category === "dosage" || flag.category === undefined
    ? `${label}: ${spans.join(", ")}`
    : label;
}

function getBadgeDetail({ flag, spans }: FlagGroup, t: TFunction): string {
  const words = spans.map((span) => `“${span}”`).join(", ");
  switch (flag.category) {
    case undefined:
      return flag.message;
    case "dosage":
    case "allergy":
    case "danger":
    case "urgency":
      return t(`flags.details.${flag.category}`, { words });
    default:
      return t("flags.details.allergen", { words });
  }
}

/** One badge for each category in `flags`. A press shows or hides its explanation. */
export function FlagBadges({
  flags,
  sourceText,
}: {
  flags: Flag[];
  sourceText: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const groups = groupTermFlags(flags, sourceText);
  const openGroup = openIndex === null ? undefined : groups[openIndex];
  const detail = openGroup && getBadgeDetail(openGroup, t);
  useAnnouncement(detail);
  if (groups.length === 0) {
    return null;
  }

  return (
    <View>
      <View style={styles.badges}>
        {groups.map((group, index) => (
          <Chip
            key={index}
            tone={FLAG_TONES[group.flag.kind]}
            icon={getFlagIcon(group.flag)}
            label={getBadgeLabel(group, t)}
            aria-expanded={index === openIndex}
            onPress={() => setOpenIndex(index === openIndex ? null : index)}
          />
        ))}
      </View>
      {detail !== undefined && (
        <AppText accessibilityLiveRegion="polite" variant="small">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
