import { countCharacters } from "@lehja/contract";
import * as Clipboard from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { AppTextInput } from "@/src/lib/components/app-text-input";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import { Touchable } from "@/src/lib/components/touchable";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { runInBackground } from "@/src/lib/log";
import { selectMaxLength } from "@/src/lib/store/account";
import { draftChanged } from "@/src/lib/store/draft";
import { clearTranslation } from "@/src/lib/store/translation-thunks";
import { formatNumber } from "@/src/lib/text/format";
import { showToast } from "@/src/lib/toast";

/** The text input with Paste, Clear and the character counter. Longer text scrolls inside `maxHeight`. */
export function DraftInput({ maxHeight }: { maxHeight: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.draft.text);
  const maxLength = useAppSelector(selectMaxLength);
  const length = countCharacters(text);

  async function pasteText(): Promise<void> {
    const pastedText = await Clipboard.getStringAsync();
    if (pastedText === "") {
      showToast(t("translate.emptyClipboard"));
      return;
    }
    const separator = /\S$/.test(text) ? " " : "";
    dispatch(draftChanged(text + separator + pastedText));
  }

  function clearText(): void {
    dispatch(draftChanged(""));
    dispatch(clearTranslation());
  }

  return (
    <Card>
      <View style={styles.inputRow}>
        <AppTextInput
          multiline
          aria-label={t("translate.inputLabel")}
          placeholder={t("translate.placeholder")}
          value={text}
          onChangeText={(changedText) => dispatch(draftChanged(changedText))}
          style={[styles.input, { maxHeight }]}
        />
        {text !== "" && (
          <IconButton icon="close" label={t("translate.clear")} onPress={clearText} />
        )}
      </View>
      <View style={styles.footer}>
        <Touchable
          aria-label={t("translate.paste")}
          onPress={() => runInBackground("paste", pasteText())}
          style={styles.paste}
        >
          <Icon name="content-paste" size={20} />
          <AppText variant="small" color="textSecondary">
            {t("translate.paste")}
          </AppText>
        </Touchable>
        <AppText
          variant={length > maxLength ? "smallStrong" : "small"}
          color={length > maxLength ? "danger" : "textSecondary"}
        >
          {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: "row" },
  input: {
    flex: 1,
    minHeight: 76,
    paddingLeft: 14,
    paddingTop: 12,
    fontSize: 19,
    textAlignVertical: "top",
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingRight: 14,
  },
  paste: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: 14 },
});
