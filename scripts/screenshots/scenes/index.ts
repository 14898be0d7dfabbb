import type { Scene } from "../scene";
import { ABOUT_SCENES } from "./about";
import { ACCOUNT_SCENES } from "./account";
import { CAMERA_SCENES } from "./camera";
import { EMERGENCY_SCENES } from "./emergency";
import { HISTORY_SCENES } from "./history";
import { TRANSLATE_SCENES } from "./translate";
import { VOICE_SCENES } from "./voice";

export const SCENES: Scene[] = [
  ...TRANSLATE_SCENES,
  ...VOICE_SCENES,
  ...CAMERA_SCENES,
  ...HISTORY_SCENES,
  ...EMERGENCY_SCENES,
  ...ACCOUNT_SCENES,
  ...ABOUT_SCENES,
];
