import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { runInBackground } from "@/src/lib/log";

const DEVICE_ID_KEY = "deviceId";

/** Returns this installation's id, and creates it on first launch. "Delete my data" keeps it. */
export async function loadDeviceId(): Promise<string> {
  const stored = z.uuid().safeParse(await AsyncStorage.getItem(DEVICE_ID_KEY));
  if (stored.success) {
    return stored.data;
  }
  const deviceId = randomUUID();
  runInBackground("save device id", AsyncStorage.setItem(DEVICE_ID_KEY, deviceId));
  return deviceId;
}
