import { Children, Fragment, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import { CORNER_RADIUS, type ColorName } from "@/src/lib/theme";

type Props = ViewProps & { color?: ColorName };

export function Card({ color = "surface", style, ...props }: Props): ReactElement {
  const palette = usePalette();
  return <View {...props} style={[styles.card, { backgroundColor: palette[color] }, style]} />;
}

export function Divider(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.border }]} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, overflow: "hidden" },
  divider: { height: 1 },
});
