import type * as FakeAudio from "./fake-audio";
import { resetAudio } from "./fake-audio";

jest.mock("expo-audio", () => jest.requireActual<typeof FakeAudio>("./fake-audio").expoAudioMock);
jest.mock("expo-speech", () => jest.requireActual<typeof FakeAudio>("./fake-audio").expoSpeechMock);

beforeEach(resetAudio);
