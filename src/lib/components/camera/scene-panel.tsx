import { NUMBER_MASK } from "@lehja/contract";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { LexiconNotice } from "@/src/lib/components/flags/lexicon-notice";
import { Notice } from "@/src/lib/components/notice";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import type { ScanResult } from "@/src/lib/store/camera";
import { arrangeSceneNotes } from "@/src/lib/text/scene-notes";

import type { BlockActions } from "./block-actions";
import { SameLanguageNotice } from "./same-language-notice";
import { SceneNoteCard } from "./scene-note-card";

type Props = { result: ScanResult; actions: BlockActions };

/** The notes of a scan, and what the user should know about its limits. */
export function ScenePanel({ result: { scan, saveStatus }, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const allergies = useAppSelector((state) => state.settings.allergies);
  const notes = useMemo(() => arrangeSceneNotes(scan, allergies), [scan, allergies]);
  const hasUnreadNumber = scan.blocks.some(({ text }) => text.includes(NUMBER_MASK));

  return (
    <View style={styles.panel}>
      {notes.map((note, index) => (
        <SceneNoteCard key={index} note={note} actions={actions} />
      ))}
      {hasUnreadNumber && (
        <Notice tone="danger" message={t("scan.unreadNumber", { mask: NUMBER_MASK })} />
      )}
      {scan.hasUnreadText && <Notice message={t("scan.unreadText")} />}
      <AppText variant="small" color="textSecondary">
        {t("scan.disclaimer")}
      </AppText>
      <LexiconNotice translation={scan} />
      {scan.isSameLanguage && <SameLanguageNotice language={scan.targetLang} />}
      {scan.omittedBlockCount > 0 && <Notice message={t("scan.omitted")} />}
      {saveStatus === "failed" && <Notice message={t("result.notSaved")} />}
      {saveStatus === "textOnly" && <Notice message={t("scan.photoNotSaved")} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: 8 } });
