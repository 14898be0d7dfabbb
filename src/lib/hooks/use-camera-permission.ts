import { PermissionStatus, useCameraPermissions, type PermissionResponse } from "expo-camera";
import { useEffect } from "react";

import { runInBackground } from "@/src/lib/log";

type CameraPermission = {
  /** Null until the user has answered the system's dialog. */
  permission: PermissionResponse | null;
  requestPermission: () => void;
};

/** Asks on first use. Checks again whenever `isActive` turns true, since Settings can change the answer. */
export function useCameraPermission(isActive: boolean): CameraPermission {
  const [permission, request, refresh] = useCameraPermissions({ get: false });
  const isUndetermined = permission?.status === PermissionStatus.UNDETERMINED;

  useEffect(() => {
    if (isActive) {
      runInBackground("read camera permission", refresh());
    }
  }, [isActive, refresh]);

  useEffect(() => {
    if (isUndetermined) {
      runInBackground("request camera permission", request());
    }
  }, [isUndetermined, request]);

  return {
    permission: isUndetermined ? null : permission,
    requestPermission: () => runInBackground("request camera permission", request()),
  };
}
