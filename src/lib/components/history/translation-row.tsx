import type { Translation } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/src/lib/components/card";
import { IconButton } from "@/src/lib/components/icon-button";
import { PlayButton } from "@/src/lib/components/play-button";
import { CORNER_RADIUS } from "@/src/lib/theme";

import { useRowActions, type RowContext } from "./row-actions";
import { SwipeRow } from "./swipe-row";
import { TranslationSummary } from "./translation-summary";

type Props = RowContext & {
  /** The rows of one group are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
  isSwiped: boolean;
  onSwipe: (id: string) => void;
  onOpenMenu: (translation: Translation) => void;
};

export function TranslationRow({
  isFirst,
  isLast,
  isSwiped,
  onSwipe,
  onOpenMenu,
  ...context
}: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useRowActions(context);
  const { translation, listName } = context;

  return (
    <>
      <SwipeRow
        actions={actions.filter(({ isSwipeAction }) => isSwipeAction)}
        isOpen={isSwiped}
        onOpen={() => onSwipe(translation.id)}
        style={[isFirst && styles.first, isLast && styles.last]}
      >
        <TranslationSummary
          translation={translation}
          listName={listName}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actions.find(({ label }) => label === actionName)?.onPress()
          }
        />
        <View style={styles.buttons}>
          <PlayButton
            id={translation.id}
            text={translation.targetText}
            language={translation.targetLang}
          />
          <IconButton
            icon="dots-horizontal"
            label={t("history.moreActions")}
            onPress={() => onOpenMenu(translation)}
          />
        </View>
      </SwipeRow>
      {!isLast && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CORNER_RADIUS, borderTopRightRadius: CORNER_RADIUS },
  last: { borderBottomLeftRadius: CORNER_RADIUS, borderBottomRightRadius: CORNER_RADIUS },
  buttons: { justifyContent: "space-between" },
});
