import * as mockCamera from "./fake-camera";

jest.mock("expo-camera", () => mockCamera.expoCameraMock);
jest.mock("expo-image-picker", () => mockCamera.expoImagePickerMock);
jest.mock("expo-image-manipulator", () => mockCamera.expoImageManipulatorMock);

beforeEach(mockCamera.resetCamera);
