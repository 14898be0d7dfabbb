import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { View, type LayoutChangeEvent } from "react-native";

type Props = PropsWithChildren<{ onFirstLayout: (offsetY: number) => void }>;

/** Reports its offset in its parent once, so that later layouts, as from typing, cause no scrolling. */
export function FirstLayoutView({ onFirstLayout, children }: Props): ReactElement {
  const hasReportedRef = useRef(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!hasReportedRef.current) {
      hasReportedRef.current = true;
      onFirstLayout(layout.y);
    }
  }

  return <View onLayout={handleLayout}>{children}</View>;
}
