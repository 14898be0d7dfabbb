import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { clampZoom, NO_ZOOM, zoomAtPoint, type Zoom, type ZoomBounds } from "@/src/lib/text/zoom";

const DOUBLE_TAP_SCALE = 3;

type Props = PropsWithChildren<{
  bounds: ZoomBounds;
  /** The view animates to it whenever its identity changes. */
  targetZoom: Zoom;
}>;

/** Lets the user pinch, drag and double-tap `children`. */
export function ZoomView({ bounds, targetZoom, children }: Props): ReactElement {
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    zoom.set(withTiming(targetZoom));
  }, [targetZoom, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomAtPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, bounds));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    // Without a limit, two quick drags also count as a double tap.
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const isZoomed = zoom.get().scale > 1;
      zoom.set(
        withTiming(isZoomed ? NO_ZOOM : zoomAtPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, bounds)),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // The outer view does not move, so the gestures report points in the coordinates of `bounds.view`.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, bounds.view]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: "hidden" } });
