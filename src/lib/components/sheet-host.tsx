import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";

type SheetStack = {
  topSheetId?: string;
  /** Returns a function that removes the sheet. */
  pushSheet: (sheetId: string) => () => void;
};

const SheetStackContext = createContext<SheetStack | null>(null);

/** Keeps the calling sheet on the stack of open sheets while it is mounted. */
export function useSheetStack(): { isTopSheet: boolean } {
  const stack = use(SheetStackContext);
  if (!stack) {
    throw new Error("useSheetStack was called outside SheetHost");
  }
  const { topSheetId, pushSheet } = stack;
  const sheetId = useId();
  useEffect(() => pushSheet(sheetId), [pushSheet, sheetId]);
  return { isTopSheet: sheetId === topSheetId };
}

/** Draws the open sheets above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <SheetStackContext value={{ topSheetId: sheetIds.at(-1), pushSheet }}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens whenever aria-hidden changes. */}
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
