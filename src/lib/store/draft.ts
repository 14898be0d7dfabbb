import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { signedOut } from "./account";

export const draftSchema = z.object({ text: z.string() });

const initialState: z.infer<typeof draftSchema> = { text: "" };

/** The text in the Translate tab's input. */
export const draftSlice = createSlice({
  name: "draft",
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<string>) {
      state.text = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { draftChanged } = draftSlice.actions;
