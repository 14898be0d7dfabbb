import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";

import { usePalette } from "@/src/lib/contexts/theme";
import type { ColorName } from "@/src/lib/theme";

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = "textSecondary" }: Props): ReactElement {
  const palette = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
