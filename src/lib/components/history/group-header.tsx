import type { Translation } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MODE_ICONS } from "@/src/lib/components/modes/mode-icons";
import { SectionTitle } from "@/src/lib/components/section-title";
import type { ListName } from "@/src/lib/data/translation-lists";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { formatDate } from "@/src/lib/text/format";

function getRelativeDay(time: string, currentTime: number): "today" | "yesterday" | null {
  const day = new Date(time).toDateString();
  const today = new Date(currentTime);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (day === today.toDateString()) {
    return "today";
  }
  return day === yesterday.toDateString() ? "yesterday" : null;
}

type Props = { listName: ListName; translation: Translation };

/** Names the group that starts with `translation`. */
export function GroupHeader({ listName, translation: { mode, createdAt } }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const relativeDay = useAppSelector((state) =>
    getRelativeDay(createdAt, state.device.currentTime),
  );

  if (listName === "phrasebook") {
    return <SectionTitle icon={MODE_ICONS[mode]} title={t(`modes.${mode}.name`)} />;
  }
  return (
    <SectionTitle
      title={relativeDay ? t(`history.${relativeDay}`) : formatDate(createdAt, i18n.language)}
    />
  );
}
