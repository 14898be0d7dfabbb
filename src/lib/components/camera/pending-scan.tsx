import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SessionExpiredNotice } from "@/src/lib/components/account/session-expired-notice";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { LoadingRow } from "@/src/lib/components/loading-row";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { useScanActions } from "@/src/lib/hooks/use-scan-actions";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

import { PhotoFrame, PhotoImage } from "./photo-frame";
import { ScanFailure } from "./scan-failure";

/** Shows the photo while it is scanned, and after its scan has failed. */
export function PendingScan(): ReactElement {
  const { t } = useTranslation();
  const { retryScan, clearScan } = useScanActions();
  const { photo, failure } = useAppSelector((state) => state.camera);
  const needsNewPhoto = photo === null || failure?.code === "no_text";

  return (
    <>
      <ScreenScrollView alwaysBounceVertical={false}>
        <PhotoFrame>{photo && <PhotoImage uri={photo.uri} />}</PhotoFrame>
        {failure ? (
          <ScanFailure failure={failure} />
        ) : (
          <Card>
            <LoadingRow label={t("camera.loading")} />
          </Card>
        )}
        <SessionExpiredNotice />
      </ScreenScrollView>
      <View style={styles.actions}>
        <Button
          variant={failure && needsNewPhoto ? "primary" : "secondary"}
          label={t(failure ? "camera.newPhoto" : "actions.cancel")}
          onPress={clearScan}
          style={styles.action}
        />
        {failure && photo && (
          <Button
            variant={needsNewPhoto ? "secondary" : "primary"}
            label={t("actions.retry")}
            onPress={retryScan}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SECTION_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING,
  },
  action: { flexGrow: 1, minWidth: "45%" },
});
