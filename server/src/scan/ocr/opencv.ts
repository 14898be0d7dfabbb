import openCvModule, { type Mat } from "@techstark/opencv-js";

import type { RgbImage } from "../image-file";

// OpenCV objects live in WebAssembly memory, which is not garbage-collected: declare them with
// `using`. The package's types omit their disposal method, and these constants.
declare module "@techstark/opencv-js" {
  const REDUCE_MAX: number;
  const REDUCE_SUM: number;

  interface Mat {
    [Symbol.dispose](): void;
  }
  interface MatVector {
    [Symbol.dispose](): void;
  }
}

type OpenCvModule = typeof openCvModule;

/** The package types its constants, which are numbers, as `any`. */
type OpenCv = {
  [Name in keyof OpenCvModule]: unknown extends OpenCvModule[Name] ? number : OpenCvModule[Name];
};

/** The package exports a promise of the module, and types it as the module itself. */
export const cv: OpenCv = await Promise.resolve(openCvModule);

export function toMat({ width, height, pixels }: RgbImage): Mat {
  return cv.matFromArray(height, width, cv.CV_8UC3, pixels);
}

export function toRgbImage(image: Mat): RgbImage {
  // The rows of a view into a larger image are not contiguous until copied.
  using copy = new cv.Mat();
  image.copyTo(copy);
  return { width: copy.cols, height: copy.rows, pixels: copy.data.slice() };
}
