import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { ListRow } from "@/src/lib/components/list-row";
import { Sheet } from "@/src/lib/components/sheet";

import { useRowActions, type RowAction, type RowContext } from "./row-actions";

type Props = RowContext & { onClose: () => void };

export function RowMenu({ onClose, ...context }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useRowActions(context);
  const { sourceText, sourceLang } = context.translation;

  function runAction({ onPress }: RowAction): void {
    onClose();
    onPress();
  }

  return (
    <Sheet title={t("history.actionsTitle")} onClose={onClose}>
      <AppText color="textSecondary" language={sourceLang} numberOfLines={2} style={styles.source}>
        {sourceText}
      </AppText>
      {actions.map((action) => (
        <ListRow key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ source: { marginBottom: 8 } });
