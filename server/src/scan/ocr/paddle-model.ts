import { env, InferenceSession, Tensor } from "onnxruntime-web";

import type { RgbImage } from "../image-file";

/** Returns the model's output probabilities for `image`. */
export type PaddleModel = (image: RgbImage) => Promise<Float32Array>;

/** The mean and standard deviation that a model was trained with, for blue, green and red. */
type Normalization = { mean: number; deviation: number }[];

env.wasm.numThreads = 2;

/** Converts `image` to planar BGR. */
function createTensor({ width, height, pixels }: RgbImage, normalization: Normalization): Tensor {
  const pixelCount = width * height;
  const values = new Float32Array(3 * pixelCount);
  normalization.forEach(({ mean, deviation }, planeIndex) => {
    for (let index = 0; index < pixelCount; index++) {
      const value = pixels[3 * index + 2 - planeIndex] ?? 0;
      values[planeIndex * pixelCount + index] = (value / 255 - mean) / deviation;
    }
  });
  return new Tensor(values, [1, 3, height, width]);
}

export async function loadPaddleModel(
  modelPath: string,
  normalization: Normalization,
): Promise<PaddleModel> {
  const session = await InferenceSession.create(modelPath);
  return async (image) => {
    const [output] = Object.values(await session.run({ x: createTensor(image, normalization) }));
    return output?.data as Float32Array;
  };
}
