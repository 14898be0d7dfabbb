import type { ReactElement } from "react";
import { Image } from "react-native";

import logo from "@/assets/images/logo.png";

/** The app icon, with rounded corners. */
export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={logo}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
