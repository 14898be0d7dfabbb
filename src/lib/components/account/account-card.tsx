import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { usePlanSummary } from "@/src/lib/hooks/use-plan-summary";
import { useAppSelector } from "@/src/lib/hooks/use-store";

/** The user's email and plan. As a link, it opens Account, or sign-in for a guest. */
export function AccountCard({ isLink = false }: { isLink?: boolean }): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector((state) => state.account.user);
  const planSummary = usePlanSummary();
  const title = user?.email ?? t("signIn.title");
  const detail = user ? planSummary : t("account.guestPlan");

  const summary = (
    <>
      <Icon name="account-circle" size={40} color="accent" />
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </>
  );

  if (!isLink) {
    return <Card style={styles.row}>{summary}</Card>;
  }
  return (
    <Card>
      <Touchable
        aria-label={`${title}, ${detail}`}
        onPress={() => router.navigate(user ? "/account" : "/sign-in")}
        style={styles.row}
      >
        {summary}
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  texts: { flex: 1 },
});
