import type { CameraView } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useTranslation } from "react-i18next";

import { openPaywall } from "@/src/lib/navigation";
import { selectIsQuotaSpent } from "@/src/lib/store/account";
import { showToast } from "@/src/lib/toast";

import { useAsyncAction } from "./use-async-action";
import { useScanActions } from "./use-scan-actions";
import { useAppSelector } from "./use-store";

type PhotoSources = {
  isBusy: boolean;
  capturePhoto: (camera: CameraView) => void;
  importPhoto: () => void;
};

async function takePicture(camera: CameraView): Promise<string> {
  // Without skipProcessing, Android decodes and rotates the full-size image, which is scaled down next.
  const { uri } = await camera.takePictureAsync({ skipProcessing: true });
  return uri;
}

/** The system's picker needs no permission. Resolves with undefined if the user closes it. */
async function pickImage(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  return assets?.[0]?.uri;
}

/** Each source scans the photo that it gets, or opens the paywall if the quota is spent. */
export function usePhotoSources(): PhotoSources {
  const { t } = useTranslation();
  const { scanImage } = useScanActions();
  const { isRunning, runAction } = useAsyncAction("get photo");
  const isQuotaSpent = useAppSelector(selectIsQuotaSpent);

  function scanFromSource(getUri: () => Promise<string | undefined>): void {
    if (isQuotaSpent) {
      openPaywall("quota");
      return;
    }
    runAction(async () => {
      const uri = await getUri().catch((error: unknown) => {
        showToast(t("camera.photoFailed"));
        throw error;
      });
      if (uri !== undefined) {
        scanImage(uri);
      }
    });
  }

  return {
    isBusy: isRunning,
    capturePhoto: (camera) => scanFromSource(() => takePicture(camera)),
    importPhoto: () => scanFromSource(pickImage),
  };
}
