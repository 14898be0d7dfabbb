import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CORNER_RADIUS, PALETTES } from "@/src/lib/theme";

/** A photo has a dark backdrop in both themes. */
export const BACKDROP_COLOR = PALETTES.dark.surface;

type ImageProps = { uri: string; contentFit?: ImageContentFit; isZoomable?: boolean };

/** Fills its parent with a scan's photo. */
export function PhotoImage({ uri, contentFit = "contain", isZoomable }: ImageProps): ReactElement {
  return (
    <Image
      testID="scan-image"
      source={{ uri }}
      contentFit={contentFit}
      // A cached copy would outlive the deletion of the scan.
      cachePolicy="none"
      allowDownscaling={!isZoomable}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The area of the Camera tab that holds the preview, and then the photo. */
export function PhotoFrame({ children }: Pick<ViewProps, "children">): ReactElement {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: "center",
    justifyContent: "flex-end",
    padding: 12,
    borderRadius: CORNER_RADIUS,
    overflow: "hidden",
    backgroundColor: BACKDROP_COLOR,
  },
});
