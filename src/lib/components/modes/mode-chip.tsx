import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/src/lib/components/chip";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { selectMode } from "@/src/lib/store/settings";

import { MODE_ICONS } from "./mode-icons";
import { ModeSheet } from "./mode-list";

export function ModeChip(): ReactElement {
  const { t } = useTranslation();
  const mode = useAppSelector(selectMode);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = t(`modes.${mode}.name`);

  return (
    <>
      <Chip
        isDropdown
        tone="accent"
        icon={MODE_ICONS[mode]}
        label={name}
        aria-label={t("modes.current", { mode: name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ModeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
