import type { ScanBlock } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { FlaggedText } from "@/src/lib/components/flags/flagged-text";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { IconButton } from "@/src/lib/components/icon-button";
import { PlayButton } from "@/src/lib/components/play-button";
import { Touchable } from "@/src/lib/components/touchable";
import type { CameraScan } from "@/src/lib/data/scans";

import type { BlockActions } from "./block-actions";

const LETTER = /\p{L}/u;

export type BlockProps = { scan: CameraScan; block: ScanBlock; actions: BlockActions };

type TextsProps = Omit<BlockProps, "actions"> & { isLarge?: boolean };

/** The text of a block above its translation. */
export function BlockTexts({ scan, block, isLarge }: TextsProps): ReactElement {
  const { t } = useTranslation();
  const isTranslated = block.targetText !== block.text;
  const needsTranslation = !scan.isSameLanguage && LETTER.test(block.text);
  return (
    <>
      {(isTranslated || needsTranslation) && (
        <AppText
          variant={isLarge ? "large" : "small"}
          color="textSecondary"
          language={isTranslated ? scan.sourceLang : undefined}
        >
          {isTranslated ? block.text : t("scan.notTranslated")}
        </AppText>
      )}
      <FlaggedText
        variant={isLarge ? "translation" : "large"}
        text={block.targetText}
        language={scan.targetLang}
        flags={block.flags}
      />
    </>
  );
}

export function BlockStarButton({ scan, block, actions }: BlockProps): ReactElement | null {
  const { t } = useTranslation();
  const isStarred = actions.isStarred(block);
  if (scan.isSameLanguage) {
    return null;
  }
  return (
    <IconButton
      icon={isStarred ? "star" : "star-outline"}
      color={isStarred ? "accent" : undefined}
      label={t(isStarred ? "actions.unstar" : "actions.star")}
      onPress={() => actions.toggleStar(block)}
    />
  );
}

export function BlockRow({ scan, block, actions }: BlockProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t("scan.blockHint")}
          onPress={() => actions.openBlock(block)}
          style={styles.texts}
        >
          <BlockTexts scan={scan} block={block} />
        </Touchable>
        <PlayButton text={block.targetText} language={scan.targetLang} />
        <BlockStarButton scan={scan} block={block} actions={actions} />
      </View>
      <MismatchWarning flags={block.flags} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 6 },
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, justifyContent: "center", gap: 2, paddingLeft: 14, paddingVertical: 10 },
});
