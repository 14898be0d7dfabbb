import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/src/lib/contexts/theme";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  /** Must unmount the dialog. */
  onCancel: () => void;
}>;

/** A question with Cancel and one action. It is open for as long as it is mounted. */
export function AlertDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function handleBackPress(): void {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleBackPress}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: palette.scrim }]}
      >
        <Card
          style={[styles.dialog, { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }]}
        >
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="text"
              label={t("actions.cancel")}
              disabled={isBusy}
              onPress={onCancel}
            />
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              disabled={isConfirmDisabled}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </View>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 20 },
  dialog: { flexShrink: 1, width: "100%", maxWidth: 420 },
  content: { gap: 12, padding: 20, paddingBottom: 4 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    padding: 16,
  },
});
