import { CameraView } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import { OfflineNotice } from "@/src/lib/components/offline-notice";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import { usePhotoSources } from "@/src/lib/hooks/use-photo-sources";
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from "@/src/lib/theme";

import { PhotoFrame } from "./photo-frame";

const SHUTTER_SIZE = 72;

type Props = {
  /** While false the camera is unmounted, since its own `active` prop works on iOS only. */
  isActive: boolean;
  onMountError: () => void;
};

/** The live preview, with the gallery, shutter and torch buttons. */
export function Viewfinder({ isActive, onMountError }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isBusy, capturePhoto, importPhoto } = usePhotoSources();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canCapture = isReady && !isBusy;

  return (
    <>
      <ScreenScrollView alwaysBounceVertical={false}>
        <OfflineNotice />
        <PhotoFrame>
          {isActive && (
            <CameraView
              ref={cameraRef}
              enableTorch={isTorchOn}
              // The app is locked to portrait, but a photo taken sideways must still be upright.
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setIsReady(true)}
              onMountError={onMountError}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Card style={styles.hint}>
            <AppText variant="small">{t("camera.hint")}</AppText>
          </Card>
        </PhotoFrame>
      </ScreenScrollView>
      <View style={styles.controls}>
        <Card style={styles.sideButton}>
          <IconButton
            icon="image-multiple"
            label={t("camera.gallery")}
            disabled={isBusy}
            onPress={importPhoto}
          />
        </Card>
        <Touchable
          aria-label={t("camera.capture")}
          disabled={!canCapture}
          onPress={() => cameraRef.current && capturePhoto(cameraRef.current)}
          style={[styles.shutter, { backgroundColor: palette[canCapture ? "accent" : "border"] }]}
        >
          <Icon name="camera" size={32} color={canCapture ? "onAccent" : "textSecondary"} />
        </Touchable>
        <Card color={isTorchOn ? "accentSurface" : "surface"} style={styles.sideButton}>
          <IconButton
            icon={isTorchOn ? "flashlight" : "flashlight-off"}
            color={isTorchOn ? "accent" : undefined}
            label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: 18 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingBottom: SCREEN_PADDING,
  },
  sideButton: { borderRadius: MIN_TOUCH_SIZE / 2 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SHUTTER_SIZE / 2,
  },
});
