import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/src/lib/contexts/theme";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { useSheetStack } from "./sheet-host";

const TOP_MARGIN = 48;
const FULL_HEIGHT = ["100%"];

type Props = PropsWithChildren<{
  title: string;
  /** Fills the screen and leaves scrolling to `children`. By default the sheet fits and scrolls them. */
  isFullHeight?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
}>;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.surface }]} />;
}

function Handle(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.border }]} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, isFullHeight = false, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isTopSheet } = useSheetStack();
  const modalRef = useRef<BottomSheetModal>(null);
  const topInset = insets.top + TOP_MARGIN;

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // An unmounted sheet reports the end of its closing animation, which must not close the next sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  const content = (
    <View
      aria-hidden={!isTopSheet}
      // A collapsed view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        isFullHeight && styles.fullHeight,
        { paddingBottom: insets.bottom + 12 },
      ]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t("actions.close")} onPress={onClose} />
      </View>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default VoiceOver reads the whole sheet as one element.
      accessible={false}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={height - topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      // With "restore", a hiding keyboard cancels the closing animation, and the content never unmounts.
      keyboardBlurBehavior="none"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 20, borderTopRightRadius: 20, pointerEvents: "none" },
  handle: { alignSelf: "center", width: 36, height: 4, marginTop: 10, borderRadius: 2 },
  content: { paddingHorizontal: 16 },
  fullHeight: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", marginRight: -2 },
  title: { flex: 1 },
});
