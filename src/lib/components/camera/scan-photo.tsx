import type { ScanBlock } from "@lehja/contract";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CameraScan } from "@/src/lib/data/scans";
import {
  getBlockRect,
  getContainedRect,
  trimOverlaps,
  type Size,
} from "@/src/lib/text/overlay-geometry";
import { NO_ZOOM, zoomToRect } from "@/src/lib/text/zoom";

import { BlockOverlay } from "./block-overlay";
import { BACKDROP_COLOR, PhotoImage } from "./photo-frame";
import { ZoomView } from "./zoom-view";

/** A request to zoom to `block`. A new object zooms again, even to the same block. */
export type Highlight = { block: ScanBlock };

type Props = {
  scan: CameraScan;
  imageUri: string;
  isOriginalShown: boolean;
  highlight: Highlight | null;
  onOpenBlock: (block: ScanBlock) => void;
};

function ZoomablePhoto({
  scan,
  imageUri,
  isOriginalShown,
  highlight,
  onOpenBlock,
  viewSize,
}: Props & { viewSize: Size }): ReactElement {
  const bounds = useMemo(
    () => ({ view: viewSize, content: getContainedRect(scan.imageSize, viewSize) }),
    [scan.imageSize, viewSize],
  );
  const targetZoom = useMemo(
    () =>
      highlight ? zoomToRect(getBlockRect(highlight.block.bbox, bounds.content), bounds) : NO_ZOOM,
    [highlight, bounds],
  );
  const overlays = useMemo(() => {
    const boxes = scan.blocks.map((block) => block.bbox);
    return scan.blocks.map((block) => ({ block, trimmedBox: trimOverlaps(block.bbox, boxes) }));
  }, [scan.blocks]);

  return (
    <ZoomView bounds={bounds} targetZoom={targetZoom}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <PhotoImage isZoomable uri={imageUri} />
        {overlays.map(({ block, trimmedBox }, index) => (
          <BlockOverlay
            key={index}
            block={block}
            rect={getBlockRect(isOriginalShown ? block.bbox : trimmedBox, bounds.content)}
            targetLang={scan.targetLang}
            isOriginalShown={isOriginalShown}
            isHighlighted={block === highlight?.block}
            onPress={() => onOpenBlock(block)}
          />
        ))}
      </View>
    </ZoomView>
  );
}

/** Fills its parent with the photo and the translations over it. */
export function ScanPhoto(props: Props): ReactElement {
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });

  return (
    <View
      accessible
      role="img"
      aria-label={t("scan.photo")}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewSize({ width: layout.width, height: layout.height })
      }
      style={styles.photo}
    >
      {/* A zoom is valid for one view size, so the key resets it. */}
      {viewSize.height > 0 && (
        <ZoomablePhoto key={viewSize.height} {...props} viewSize={viewSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, overflow: "hidden", backgroundColor: BACKDROP_COLOR },
});
