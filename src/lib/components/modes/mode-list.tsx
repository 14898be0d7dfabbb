import { FREE_MODE, MODES, type Mode } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionList } from "@/src/lib/components/option-sheet";
import { Sheet } from "@/src/lib/components/sheet";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { openPaywall } from "@/src/lib/navigation";
import { selectIsPro } from "@/src/lib/store/account";
import { selectMode, settingsChanged } from "@/src/lib/store/settings";

import { MODE_ICONS } from "./mode-icons";

/** The eight modes. A press saves the mode, or opens the paywall if it is locked. */
export function ModeList({ onSelect }: { onSelect?: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector(selectMode);
  const isPro = useAppSelector(selectIsPro);
  const isLocked = (mode: Mode): boolean => !isPro && mode !== FREE_MODE;

  const options = MODES.map((mode) => ({
    value: mode,
    icon: MODE_ICONS[mode],
    label: t(`modes.${mode}.name`),
    description: t(`modes.${mode}.description`),
    isLocked: isLocked(mode),
  }));

  function handleSelect(mode: Mode): void {
    onSelect?.();
    if (isLocked(mode)) {
      openPaywall(mode);
    } else {
      dispatch(settingsChanged({ mode }));
    }
  }

  return <OptionList options={options} value={currentMode} onSelect={handleSelect} />;
}

export function ModeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("modes.question")} onClose={onClose}>
      <ModeList onSelect={onClose} />
    </Sheet>
  );
}
