import { isMismatchFlag } from "@lehja/contract";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { FLAG_TONES, getFlagIcon, getFlagLabel } from "@/src/lib/components/flags/flag-style";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { getNoteExcerpt, isDoseFlag, type SceneNote } from "@/src/lib/text/scene-notes";
import { getMismatchMessages } from "@/src/lib/text/share-text";
import { CORNER_RADIUS, TONES } from "@/src/lib/theme";

import type { BlockActions } from "./block-actions";

function getTitle({ flag, spans, isOnAllergyList }: SceneNote, t: TFunction): string {
  const label = getFlagLabel(flag, t);
  if (isOnAllergyList) {
    return t("scan.onAllergyList", { allergen: label });
  }
  if (isDoseFlag(flag)) {
    return `${label}: ${spans.join(", ")}`;
  }
  return flag.kind === "dish" ? flag.span : label;
}

/** A lexicon flag's own message is in English, and a model's could call an allergen absent. */
function hasOwnMessage({ flag }: SceneNote): boolean {
  return flag.category === undefined && flag.kind !== "allergen";
}

function getStandardMessage(note: SceneNote, t: TFunction): string {
  if (isMismatchFlag(note.flag)) {
    const flags = note.spans.map((span) => ({ ...note.flag, span }));
    return getMismatchMessages(flags, t).join("\n");
  }
  return isDoseFlag(note.flag)
    ? t("scan.checkNumber")
    : t("scan.foundIn", { text: getNoteExcerpt(note) });
}

type Props = { note: SceneNote; actions: BlockActions };

/** A press on a dose shows it in the original photo. A press on another note opens its block. */
export function SceneNoteCard({ note, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const homeLang = useAppSelector((state) => state.settings.homeLang);
  const { flag, block, otherBlockCount } = note;
  const { foreground, background } = TONES[FLAG_TONES[flag.kind]];
  const isDose = isDoseFlag(flag);

  return (
    <Touchable
      testID="scene-note"
      onPress={() => (isDose || !block ? actions.showInPhoto(block) : actions.openBlock(block))}
      style={[styles.card, { backgroundColor: palette[background] }]}
    >
      <Icon name={getFlagIcon(flag)} size={22} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={foreground}>
          {getTitle(note, t)}
        </AppText>
        {hasOwnMessage(note) ? (
          <AppText variant="small" language={homeLang}>
            {flag.message}
          </AppText>
        ) : (
          <AppText variant="small">{getStandardMessage(note, t)}</AppText>
        )}
        {otherBlockCount > 0 && (
          <AppText variant="smallStrong">{t("scan.foundElsewhere", { otherBlockCount })}</AppText>
        )}
      </View>
      {isDose && <Icon name="magnify-plus-outline" size={22} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flex: 1 },
});
