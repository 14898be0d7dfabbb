import { useEffect, useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";

import type { RowAction } from "./row-actions";

type ButtonsProps = { actions: RowAction[]; offset: SharedValue<number>; closeRow: () => void };

function SwipeButtons({ actions, offset, closeRow }: ButtonsProps): ReactElement {
  const palette = usePalette();
  // Behind a closed row, the buttons would tint the edge of its rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  function runAction({ onPress }: RowAction): void {
    closeRow();
    onPress();
  }

  return (
    <Animated.View aria-hidden style={[styles.row, visibilityStyle]}>
      {actions.map((action, index) => (
        <Touchable
          key={index}
          aria-label={action.label}
          focusable={false}
          onPress={() => runAction(action)}
          style={[
            styles.button,
            { backgroundColor: action.isDestructive ? palette.danger : palette.accent },
          ]}
        >
          <Icon name={action.icon} color="onAccent" />
        </Touchable>
      ))}
    </Animated.View>
  );
}

type Props = PropsWithChildren<{
  actions: RowAction[];
  /** The row closes when this turns false, which includes the list reusing it for another item. */
  isOpen: boolean;
  onOpen: () => void;
  style: StyleProp<ViewStyle>;
}>;

/** Reveals `actions` on a swipe to the left. They are hidden from screen readers. */
export function SwipeRow({ actions, isOpen, onOpen, style, children }: Props): ReactElement {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={(_progress, offset, { close }) => (
        <SwipeButtons actions={actions} offset={offset} closeRow={close} />
      )}
      onSwipeableWillOpen={onOpen}
      containerStyle={style}
      childrenContainerStyle={[styles.row, { backgroundColor: palette.surface }]}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  button: { width: 64, alignItems: "center", justifyContent: "center" },
});
