import { openSettings } from "expo-linking";
import { useIsFocused } from "expo-router";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { useCameraPermission } from "@/src/lib/hooks/use-camera-permission";
import { usePhotoSources } from "@/src/lib/hooks/use-photo-sources";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { runInBackground } from "@/src/lib/log";

import { Viewfinder } from "./viewfinder";

type GalleryOfferProps = PropsWithChildren<{ title: string; message: string }>;

/** `children` are the buttons that can re-enable the camera. */
function GalleryOffer({ title, message, children }: GalleryOfferProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, importPhoto } = usePhotoSources();
  return (
    <EmptyState icon="camera-off" title={title} message={message}>
      <Button
        icon="image-multiple"
        label={t("camera.gallery")}
        isBusy={isBusy}
        onPress={importPhoto}
      />
      {children}
    </EmptyState>
  );
}

/** Shows the viewfinder, or offers the gallery when the camera cannot be used. */
export function CaptureArea(): ReactElement {
  const { t } = useTranslation();
  const isInForeground = useAppSelector((state) => state.device.isInForeground);
  const isVisible = useIsFocused() && isInForeground;
  const { permission, requestPermission } = useCameraPermission(isVisible);
  const [hasMountError, setHasMountError] = useState(false);

  if (permission?.granted === false) {
    return (
      <GalleryOffer title={t("camera.permissionTitle")} message={t("camera.permissionMessage")}>
        {permission.canAskAgain && (
          <Button variant="text" label={t("camera.allow")} onPress={requestPermission} />
        )}
        <Button
          variant="text"
          label={t("actions.openSettings")}
          onPress={() => runInBackground("open system settings", openSettings())}
        />
      </GalleryOffer>
    );
  }
  if (hasMountError) {
    return (
      <GalleryOffer title={t("camera.unavailableTitle")} message={t("camera.unavailableMessage")}>
        <Button variant="text" label={t("actions.retry")} onPress={() => setHasMountError(false)} />
      </GalleryOffer>
    );
  }
  const isActive = isVisible && permission !== null;
  // The key resets the torch and the shutter whenever the camera stops.
  return (
    <Viewfinder
      key={String(isActive)}
      isActive={isActive}
      onMountError={() => setHasMountError(true)}
    />
  );
}
