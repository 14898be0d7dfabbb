import { countCharacters, NOTE_MAX_LENGTH, sanitizeText, type Translation } from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AlertDialog } from "@/src/lib/components/alert-dialog";
import { AppText } from "@/src/lib/components/app-text";
import { TextField } from "@/src/lib/components/text-field";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { useAppDispatch } from "@/src/lib/hooks/use-store";
import { editNote } from "@/src/lib/store/records";

type Props = { translation: Translation; onClose: () => void };

/** Edits the note of `translation`, and asks before it discards a change. */
export function NoteDialog({ translation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isRunning, failure, runAction } = useAsyncAction("save note");
  const savedNote = translation.note ?? "";
  const [typedText, setTypedText] = useState(savedNote);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const note = sanitizeText(typedText);
  const length = countCharacters(note);
  const isTooLong = length > NOTE_MAX_LENGTH;

  async function saveNote(): Promise<void> {
    if (note !== savedNote) {
      await dispatch(editNote(translation, note === "" ? null : note));
    }
    onClose();
  }

  function getError(): string | undefined {
    if (isTooLong) {
      return t("phrasebook.note.tooLong", { length, maxLength: NOTE_MAX_LENGTH });
    }
    return failure ? t("failures.storage") : undefined;
  }

  if (isDiscarding) {
    return (
      <AlertDialog
        isDestructive
        title={t("phrasebook.note.discardTitle")}
        message={t("phrasebook.note.discardMessage")}
        confirmLabel={t("phrasebook.note.discard")}
        onConfirm={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <AlertDialog
      title={t(savedNote === "" ? "phrasebook.note.add" : "phrasebook.note.edit")}
      confirmLabel={t("phrasebook.note.save")}
      isConfirmDisabled={isTooLong}
      isBusy={isRunning}
      onConfirm={() => runAction(saveNote)}
      onCancel={note === savedNote ? onClose : () => setIsDiscarding(true)}
    >
      <AppText color="textSecondary" language={translation.sourceLang} numberOfLines={2}>
        {translation.sourceText}
      </AppText>
      <TextField
        autoFocus
        multiline
        label={t("phrasebook.note.label")}
        error={getError()}
        value={typedText}
        onChangeText={setTypedText}
        style={styles.input}
      />
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84, maxHeight: 160, textAlignVertical: "top" },
});
