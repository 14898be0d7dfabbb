import type { Translation } from "@lehja/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { useStoredScan } from "@/src/lib/hooks/use-stored-scan";
import { isDoseFlag } from "@/src/lib/text/scene-notes";
import { CORNER_RADIUS } from "@/src/lib/theme";

import { PhotoImage } from "./photo-frame";

function ScanLink({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const storedScan = useStoredScan(id);
  if (storedScan.status !== "done" || storedScan.value === null) {
    return null;
  }
  return (
    <Touchable
      aria-label={t("scan.open")}
      onPress={() => router.navigate({ pathname: "/scan/[id]", params: { id } })}
      style={styles.link}
    >
      <Card color="border" style={styles.image}>
        <PhotoImage uri={storedScan.value.imageUri} contentFit="cover" />
      </Card>
      <AppText variant="bodyStrong" color="accent" style={styles.label}>
        {t("scan.open")}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/**
 * In the result card: a thumbnail that opens the full scan, if `translation` has one. A scanned dose
 * keeps its warning without one, as a saved block or on another phone.
 */
export function ScanThumbnail({ translation }: { translation: Translation }): ReactElement | null {
  const { t } = useTranslation();
  if (translation.inputType !== "camera") {
    return null;
  }
  return (
    <>
      {translation.flags.some(isDoseFlag) && (
        <AppText variant="smallStrong" color="danger">
          {t("scan.checkNumber")}
        </AppText>
      )}
      <ScanLink id={translation.id} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: 12, borderRadius: CORNER_RADIUS },
  image: { width: 56, height: 56 },
  label: { flex: 1 },
});
