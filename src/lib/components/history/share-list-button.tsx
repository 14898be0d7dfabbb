import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { ListRow } from "@/src/lib/components/list-row";
import { LoadingRow } from "@/src/lib/components/loading-row";
import { Notice } from "@/src/lib/components/notice";
import { Sheet } from "@/src/lib/components/sheet";
import type { ListFilter } from "@/src/lib/data/translation-lists";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { useAppDispatch } from "@/src/lib/hooks/use-store";
import { isFilterActive } from "@/src/lib/store/history";
import { shareList } from "@/src/lib/store/history-thunks";
import { CSV_FORMAT, TEXT_FORMAT, type ExportFormat } from "@/src/lib/text/export-formats";

type Props = { filter: ListFilter };

function FormatSheet({ filter, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isRunning, failure, runAction } = useAsyncAction("share list");

  function shareFile(format: ExportFormat): void {
    runAction(() => dispatch(shareList(filter, format)).then(onClose));
  }

  return (
    <Sheet title={t(`export.titles.${filter.listName}`)} onClose={onClose}>
      {isFilterActive(filter) && <Notice message={t("export.filtered")} />}
      {isRunning ? (
        <LoadingRow label={t("export.preparing")} />
      ) : (
        <>
          <ListRow
            icon="text-box-outline"
            label={t("export.text")}
            onPress={() => shareFile(TEXT_FORMAT)}
          />
          <ListRow icon="table" label={t("export.csv")} onPress={() => shareFile(CSV_FORMAT)} />
        </>
      )}
      {failure && <Notice tone="danger" message={t("export.failed")} />}
    </Sheet>
  );
}

/** Shares every translation that matches `filter`, as a text or CSV file. */
export function ShareListButton({ filter }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-variant"
        label={t(`export.titles.${filter.listName}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FormatSheet filter={filter} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
