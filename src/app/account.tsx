import { isRenewingSubscription } from "@lehja/contract";
import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountCard } from "@/src/lib/components/account/account-card";
import { SessionExpiredNotice } from "@/src/lib/components/account/session-expired-notice";
import { SyncStatus } from "@/src/lib/components/account/sync-status";
import { AlertDialog } from "@/src/lib/components/alert-dialog";
import { Button } from "@/src/lib/components/button";
import { RowGroup } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { runInBackground } from "@/src/lib/log";
import { closeScreen, openPaywall } from "@/src/lib/navigation";
import { selectIsPro } from "@/src/lib/store/account";
import { signOut } from "@/src/lib/store/account-thunks";
import { manageSubscription } from "@/src/lib/store/purchase-thunks";

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user, entitlement, isSessionExpired } = useAppSelector((state) => state.account);
  const isPro = useAppSelector(selectIsPro);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (user === null) {
        closeScreen();
      }
    }, [user]),
  );

  function confirmSignOut(): void {
    setIsDialogOpen(false);
    runInBackground("sign out", dispatch(signOut()));
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={t("account.title")} onBack={closeScreen} />
      <ScreenScrollView>
        <AccountCard />
        <SessionExpiredNotice />
        {!isPro && !isSessionExpired && (
          <Button label={t("paywall.open")} onPress={() => openPaywall("general")} />
        )}
        <SyncStatus />
        <RowGroup>
          {isRenewingSubscription(entitlement) && (
            <ListRow
              icon="credit-card-outline"
              label={t("account.manageSubscription")}
              onPress={() => runInBackground("manage subscription", dispatch(manageSubscription()))}
            />
          )}
          <ListRow
            icon="logout"
            label={t("account.signOut")}
            onPress={() => setIsDialogOpen(true)}
          />
        </RowGroup>
      </ScreenScrollView>
      {isDialogOpen && (
        <AlertDialog
          title={t("account.signOutQuestion")}
          message={t("account.signOutMessage")}
          confirmLabel={t("account.confirmSignOut")}
          onConfirm={confirmSignOut}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </ScreenContainer>
  );
}
