import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { ListScreen } from "@/src/lib/components/history/list-screen";
import { useServices } from "@/src/lib/contexts/services";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { selectIsPro } from "@/src/lib/store/account";

export default function HistoryScreen(): ReactElement {
  const { ads } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const adsConsent = useAppSelector((state) => state.settings.adsConsent);
  // A tab stays mounted behind the others, and no ad may run during voice or camera use.
  const isFocused = useIsFocused();

  return (
    <ListScreen
      listName="history"
      banner={isFocused && !isPro && <ads.Banner isPersonalized={adsConsent} />}
    />
  );
}
