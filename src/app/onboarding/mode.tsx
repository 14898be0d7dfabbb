import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { ModeList } from "@/src/lib/components/modes/mode-list";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ScreenFooter, ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { closeScreen } from "@/src/lib/navigation";
import { pairsInitialized } from "@/src/lib/store/languages";
import { settingsChanged } from "@/src/lib/store/settings";

export default function OnboardingModeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const homeLang = useAppSelector((state) => state.settings.homeLang);

  function finishOnboarding(): void {
    dispatch(pairsInitialized(homeLang));
    dispatch(settingsChanged({ isOnboarded: true }));
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={t("onboarding.modeQuestion")} onBack={closeScreen} />
      <ScreenScrollView>
        <AppText color="textSecondary">{t("onboarding.modeHint")}</AppText>
        <Card>
          <ModeList />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t("onboarding.finish")} onPress={finishOnboarding} />
      </ScreenFooter>
    </ScreenContainer>
  );
}
