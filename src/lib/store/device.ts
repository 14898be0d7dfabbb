import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RootState } from "./types";

type DeviceState = {
  isOnline: boolean;
  /** False only in the background. A permission dialog or the app switcher leaves it true on iOS. */
  isInForeground: boolean;
  /** Epoch milliseconds, updated each minute, so that selectors that depend on time stay pure. */
  currentTime: number;
};

export const deviceSlice = createSlice({
  name: "device",
  initialState: (): DeviceState => ({
    isOnline: true,
    isInForeground: false,
    currentTime: Date.now(),
  }),
  reducers: {
    deviceStateChanged: (state, action: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { deviceStateChanged } = deviceSlice.actions;

export function selectCanReachServer({ device }: RootState): boolean {
  return device.isOnline && device.isInForeground;
}
