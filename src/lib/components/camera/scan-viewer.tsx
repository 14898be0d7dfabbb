import type { ScanBlock } from "@lehja/contract";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { IconButton } from "@/src/lib/components/icon-button";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { SectionTitle } from "@/src/lib/components/section-title";
import { useBlockStars } from "@/src/lib/hooks/use-block-stars";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import type { ScanResult } from "@/src/lib/store/camera";
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from "@/src/lib/theme";

import type { BlockActions } from "./block-actions";
import { BlockRow } from "./block-row";
import { BlockSheet } from "./block-sheet";
import { ScanPhoto, type Highlight } from "./scan-photo";
import { ScenePanel } from "./scene-panel";

/** Leaves room for two fingers on a very wide photo. */
const MIN_PHOTO_HEIGHT = 160;
/** A fraction of the window, so that the first notes are visible without scrolling. */
const MAX_PHOTO_HEIGHT_RATIO = 0.43;

type Props = { result: ScanResult; onBack: () => void };

/** A finished scan: the photo, which stays in view, above its notes and its blocks. */
export function ScanViewer({ result, onBack }: Props): ReactElement {
  const { scan, imageUri } = result;
  const { t } = useTranslation();
  const getName = useLanguageName();
  const windowSize = useWindowDimensions();
  const { starredBlocks, toggleStar } = useBlockStars(scan);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [highlight, setHighlight] = useState<Highlight | null>(null);
  const [openBlock, setOpenBlock] = useState<ScanBlock | null>(null);

  const fullWidthHeight = (windowSize.width * scan.imageSize.height) / scan.imageSize.width;
  const maxHeight = windowSize.height * MAX_PHOTO_HEIGHT_RATIO;
  const photoHeight = Math.min(maxHeight, Math.max(MIN_PHOTO_HEIGHT, fullWidthHeight));
  const title = scan.isSameLanguage
    ? getName(scan.targetLang)
    : `${getName(scan.sourceLang)} → ${getName(scan.targetLang)}`;

  const actions: BlockActions = {
    openBlock: setOpenBlock,
    showInPhoto(block) {
      setOpenBlock(null);
      setIsOriginalShown(true);
      setHighlight(block ? { block } : null);
    },
    isStarred: (block) => starredBlocks.includes(block),
    toggleStar,
  };

  function toggleOriginal(): void {
    setIsOriginalShown(!isOriginalShown);
    setHighlight(null);
  }

  return (
    <>
      <ScreenHeader title={title} onBack={onBack}>
        <IconButton
          icon={isOriginalShown ? "translate" : "eye-outline"}
          color={isOriginalShown ? "accent" : undefined}
          label={t(isOriginalShown ? "scan.showTranslation" : "scan.showOriginal")}
          onPress={toggleOriginal}
        />
      </ScreenHeader>
      <View style={isEnlarged ? styles.enlargedPhoto : { height: photoHeight }}>
        <ScanPhoto
          scan={scan}
          imageUri={imageUri}
          isOriginalShown={isOriginalShown}
          highlight={highlight}
          onOpenBlock={setOpenBlock}
        />
        {fullWidthHeight > maxHeight && (
          <Card style={styles.enlargeButton}>
            <IconButton
              icon={isEnlarged ? "arrow-collapse" : "arrow-expand"}
              label={t(isEnlarged ? "scan.shrink" : "scan.enlarge")}
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
          </Card>
        )}
      </View>
      {isEnlarged ? (
        <ScrollView style={styles.warning}>
          <MismatchWarning flags={scan.blocks.flatMap((block) => block.flags)} />
        </ScrollView>
      ) : (
        <FlashList
          data={scan.blocks}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              <ScenePanel result={result} actions={actions} />
              <SectionTitle title={t("scan.blocksTitle")} />
            </>
          }
          renderItem={({ item }) => <BlockRow scan={scan} block={item} actions={actions} />}
        />
      )}
      {openBlock && (
        <BlockSheet
          scan={scan}
          block={openBlock}
          actions={actions}
          onClose={() => setOpenBlock(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  enlargedPhoto: { flex: 1 },
  enlargeButton: { position: "absolute", right: 8, bottom: 8, borderRadius: MIN_TOUCH_SIZE / 2 },
  warning: { flexGrow: 0, maxHeight: "25%" },
  list: { padding: SCREEN_PADDING },
});
