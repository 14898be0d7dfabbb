import { randomUUID } from "node:crypto";

import { createPermissionHook, PermissionStatus, type PermissionResponse } from "expo";
import type { CameraViewProps } from "expo-camera";
import type { ImageLoadOptions, SaveOptions } from "expo-image-manipulator";
import { Component } from "react";
import { View } from "react-native";

import type { Size } from "@/src/lib/text/overlay-geometry";

import { cacheFiles } from "./fake-storage";

export type FakePhoto = {
  /** Returns the file that the photo is encoded to at a JPEG `quality` from 0 to 1. */
  encodeJpeg: (quality: number) => Uint8Array<ArrayBuffer>;
  /** The size of the upright pixels. Null for a file that is no image. */
  size: Size | null;
  /** What the camera claims. By default it is `size`. */
  reportedSize?: Size;
};

type CameraState = {
  permission: PermissionStatus;
  /** How the user answers the system's permission dialog. */
  dialogAnswer: PermissionStatus;
  canStart: boolean;
  /** What the camera sees and the user picks. With null, a capture fails and the picker is closed. */
  photo: FakePhoto | null;
};

const INITIAL_STATE: CameraState = {
  permission: PermissionStatus.UNDETERMINED,
  dialogAnswer: PermissionStatus.GRANTED,
  canStart: true,
  photo: null,
};

export const fakeCamera = { ...INITIAL_STATE };

export function resetCamera() {
  Object.assign(fakeCamera, INITIAL_STATE);
}

function writePhoto(photo: FakePhoto, quality = 1) {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  cacheFiles.set(uri, photo.encodeJpeg(quality));
  return uri;
}

function getPermission(): Promise<PermissionResponse> {
  const status = fakeCamera.permission;
  const granted = status === PermissionStatus.GRANTED;
  return Promise.resolve({ status, granted, canAskAgain: true, expires: "never" });
}

class FakeCameraView extends Component<CameraViewProps> {
  componentDidMount() {
    if (fakeCamera.canStart) {
      this.props.onCameraReady?.();
    } else {
      this.props.onMountError?.({ message: "the camera is in use" });
    }
  }

  takePictureAsync() {
    const { photo } = fakeCamera;
    return photo
      ? Promise.resolve({ uri: writePhoto(photo), ...(photo.reportedSize ?? photo.size) })
      : Promise.reject(new Error("the capture failed"));
  }

  render() {
    return <View testID="camera-preview" {...this.props} />;
  }
}

function decodeImage(uri: string, { maxWidth = Infinity, maxHeight = Infinity }: ImageLoadOptions) {
  const { photo } = fakeCamera;
  if (!photo?.size || !cacheFiles.has(uri)) {
    return Promise.reject(new Error(`file ${uri} is not an image`));
  }
  const scale = Math.min(1, maxWidth / photo.size.width, maxHeight / photo.size.height);
  const size = { width: photo.size.width * scale, height: photo.size.height * scale };
  return Promise.resolve({
    saveAsync: ({ compress }: SaveOptions) =>
      Promise.resolve({ uri: writePhoto(photo, compress), ...size }),
    release: () => undefined,
  });
}

export const expoCameraMock = {
  CameraView: FakeCameraView,
  PermissionStatus,
  useCameraPermissions: createPermissionHook({
    getMethod: getPermission,
    requestMethod() {
      fakeCamera.permission = fakeCamera.dialogAnswer;
      return getPermission();
    },
  }),
};

export const expoImagePickerMock = {
  launchImageLibraryAsync() {
    const { photo } = fakeCamera;
    return Promise.resolve({ canceled: !photo, assets: photo && [{ uri: writePhoto(photo) }] });
  },
};

export const expoImageManipulatorMock = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri: string, options: ImageLoadOptions = {}) => ({
      renderAsync: () => decodeImage(uri, options),
      release: () => undefined,
    }),
  },
};
