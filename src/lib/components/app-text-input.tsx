import { use, type ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { ColorSchemeContext, usePalette } from "@/src/lib/contexts/theme";

/** A text input in the app's theme, which can differ from the system's. */
export function AppTextInput({ style, ...props }: TextInputProps): ReactElement {
  const palette = usePalette();
  const scheme = use(ColorSchemeContext);
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accent}
      {...props}
      style={[{ color: palette.text }, style]}
    />
  );
}
