import type { Translation } from "@lehja/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { signedOut } from "./account";

export type FullScreenContent = Pick<
  Translation,
  "sourceText" | "sourceLang" | "targetText" | "targetLang" | "pronunciation" | "flags"
>;

const initialState: { content: FullScreenContent | null } = { content: null };

/** What the full-screen route shows. Route parameters would let a link display arbitrary text. */
export const fullScreenSlice = createSlice({
  name: "fullScreen",
  initialState,
  reducers: {
    fullScreenOpened(state, action: PayloadAction<FullScreenContent>) {
      state.content = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { fullScreenOpened } = fullScreenSlice.actions;
