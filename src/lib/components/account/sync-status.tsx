import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { RowGroup } from "@/src/lib/components/card";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { SectionTitle } from "@/src/lib/components/section-title";
import { getSyncSummary, type SyncSummary } from "@/src/lib/data/sync-state";
import { useRecordsQuery } from "@/src/lib/hooks/use-records-query";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { selectIsPro } from "@/src/lib/store/account";
import { syncRequested } from "@/src/lib/store/sync";
import type { RootState } from "@/src/lib/store/types";
import { formatDate, formatTime } from "@/src/lib/text/format";

const STATUS_ICONS = {
  needsPro: "cloud-lock-outline",
  paused: "pause-circle-outline",
  offline: "cloud-off-outline",
  failed: "cloud-alert-outline",
  inProgress: "cloud-sync-outline",
  upToDate: "cloud-check-outline",
} as const satisfies Record<string, IconName>;

function selectStatus(state: RootState, summary: SyncSummary): keyof typeof STATUS_ICONS {
  if (!selectIsPro(state)) {
    return summary.syncedAt === null ? "needsPro" : "paused";
  }
  if (!state.device.isOnline) {
    return "offline";
  }
  if (state.sync.hasFailed) {
    return "failed";
  }
  return summary.pendingCount > 0 || summary.syncedAt === null ? "inProgress" : "upToDate";
}

function SummaryCard({ summary }: { summary: SyncSummary }): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectStatus(state, summary));
  const canSync = useAppSelector((state) => selectIsPro(state) && state.device.isOnline);
  const isRequested = useAppSelector((state) => state.sync.isRequested);
  const { syncedAt, pendingCount, refusedCount } = summary;

  const details = [
    syncedAt !== null &&
      t("sync.lastSynced", {
        date: formatDate(syncedAt, i18n.language),
        time: formatTime(syncedAt, i18n.language),
      }),
    pendingCount > 0 && status !== "needsPro" && t("sync.pending", { pendingCount }),
    refusedCount > 0 && t("sync.refused", { refusedCount }),
  ].filter((detail) => detail !== false);

  return (
    <RowGroup>
      <View accessible style={styles.row}>
        <Icon
          name={STATUS_ICONS[status]}
          color={status === "failed" ? "danger" : "textSecondary"}
        />
        <View style={styles.texts}>
          <AppText>{t(`sync.${status}`)}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="small" color="textSecondary">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      {canSync && (
        <Button
          variant="text"
          label={t("sync.syncNow")}
          isBusy={isRequested}
          onPress={() => dispatch(syncRequested())}
        />
      )}
    </RowGroup>
  );
}

/** The Account screen's sync section: the last sync time, and what is waiting. */
export function SyncStatus(): ReactElement | null {
  const { t } = useTranslation();
  const attemptCount = useAppSelector((state) => state.sync.attemptCount);
  const summary = useRecordsQuery(getSyncSummary, attemptCount);
  if (summary.status !== "done") {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t("sync.title")} />
      <SummaryCard summary={summary.value} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
