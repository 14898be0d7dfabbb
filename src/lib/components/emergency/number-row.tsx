import * as Linking from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { Notice } from "@/src/lib/components/notice";
import { Touchable } from "@/src/lib/components/touchable";
import type { EmergencyService } from "@/src/lib/data/emergency/country-table";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";

const SERVICE_ICONS: Record<EmergencyService, IconName> = {
  general: "alarm-light-outline",
  ambulance: "ambulance",
  ambulanceAndFire: "ambulance",
  police: "police-badge-outline",
  fire: "fire-truck",
  touristPolice: "bag-suitcase-outline",
  touristHelpline: "bag-suitcase-outline",
  women: "face-woman-outline",
  children: "human-child",
  railway: "train",
  highway: "highway",
  mentalHealth: "head-heart-outline",
};

type Props = { service: EmergencyService; phoneNumber: string };

/** Opens the dialler with `phoneNumber`. The user confirms the call there. */
export function NumberRow({ service, phoneNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const { failure, runAction } = useAsyncAction("open dialler");
  const serviceName = t(`emergency.services.${service}`);

  return (
    <>
      <Touchable
        aria-label={t("emergency.call", { phoneNumber, service: serviceName })}
        onPress={() => runAction(() => Linking.openURL(`tel:${phoneNumber}`))}
        style={styles.row}
      >
        <Icon name={SERVICE_ICONS[service]} />
        <AppText style={styles.service}>{serviceName}</AppText>
        <AppText variant="translation" color="danger" maxFontSizeMultiplier={1.5}>
          {phoneNumber}
        </AppText>
        <Icon name="phone" size={22} color="danger" />
      </Touchable>
      {failure && <Notice tone="danger" message={t("emergency.callFailed", { phoneNumber })} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 12,
  },
  service: { flex: 1, paddingVertical: 8 },
});
