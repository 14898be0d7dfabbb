import { modeSchema, PRO_MAX_LENGTH } from "@lehja/contract";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { PAYWALL_FEATURES } from "@/src/lib/navigation";
import { formatNumber } from "@/src/lib/text/format";

const BENEFITS = ["unlimited", "modes", "explain", "voices", "sync"] as const;

function getReasonMessage(reason: string | undefined, t: TFunction): string {
  const mode = modeSchema.safeParse(reason).data;
  if (mode) {
    return t("paywall.reasons.mode", { mode: t(`modes.${mode}.name`) });
  }
  return t(
    `paywall.reasons.${PAYWALL_FEATURES.find((feature) => feature === reason) ?? "general"}`,
  );
}

/** The paywall's title, why it opened, and what Pro includes. `reason` is the route parameter. */
export function ProSummary({ reason }: { reason?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View>
        <AppText role="heading" variant="headline">
          {t("paywall.title")}
        </AppText>
        <AppText color="textSecondary">{getReasonMessage(reason, t)}</AppText>
      </View>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={20} color="accent" />
          <AppText style={styles.benefitText}>
            {t(`paywall.benefits.${benefit}`, { maxLength: formatNumber(PRO_MAX_LENGTH) })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, gap: 8, paddingHorizontal: 4, paddingBottom: 4 },
  benefit: { flexDirection: "row", gap: 8 },
  benefitText: { flex: 1, fontSize: 15 },
});
