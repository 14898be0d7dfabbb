import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { Divider } from "@/src/lib/components/card";
import { FlagBadges } from "@/src/lib/components/flags/flag-badges";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { IconButton } from "@/src/lib/components/icon-button";
import { Notice } from "@/src/lib/components/notice";
import { PlayButton } from "@/src/lib/components/play-button";
import { Sheet } from "@/src/lib/components/sheet";
import { useTranslationActions } from "@/src/lib/hooks/use-translation-actions";
import { isDoseFlag } from "@/src/lib/text/scene-notes";

import { BlockStarButton, BlockTexts, type BlockProps } from "./block-row";

type Props = BlockProps & { onClose: () => void };

/** The details of one block. */
export function BlockSheet({ scan, block, actions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { copyTranslation } = useTranslationActions();

  return (
    <Sheet title={t("scan.blockTitle")} onClose={onClose}>
      <View style={styles.body}>
        <MismatchWarning flags={block.flags} />
        <BlockTexts isLarge scan={scan} block={block} />
        {/* Badges quote the text that the user can read, which in a scan is the translation. */}
        <FlagBadges flags={block.flags} sourceText={block.targetText} />
        {block.flags.some(isDoseFlag) && <Notice tone="danger" message={t("scan.checkNumber")} />}
        <Divider />
      </View>
      <View style={styles.actions}>
        <PlayButton text={block.targetText} language={scan.targetLang} />
        <IconButton
          icon="content-copy"
          label={t("actions.copy")}
          onPress={() => copyTranslation(block)}
        />
        <BlockStarButton scan={scan} block={block} actions={actions} />
        <Button
          variant="text"
          icon="magnify-plus-outline"
          label={t("scan.showInPhoto")}
          onPress={() => actions.showInPhoto(block)}
          style={styles.showInPhoto}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8 },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginHorizontal: -12 },
  showInPhoto: { marginLeft: "auto" },
});
