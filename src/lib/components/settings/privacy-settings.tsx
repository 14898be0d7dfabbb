import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeleteDataDialog } from "@/src/lib/components/account/delete-data-dialog";
import { RowGroup } from "@/src/lib/components/card";
import { ListRow, SwitchRow } from "@/src/lib/components/list-row";
import { SectionTitle } from "@/src/lib/components/section-title";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { settingsChanged } from "@/src/lib/store/settings";

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const adsConsent = useAppSelector((state) => state.settings.adsConsent);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View>
      <SectionTitle title={t("settings.privacySection")} />
      <RowGroup>
        <SwitchRow
          icon="bullhorn-outline"
          label={t("settings.adsConsent")}
          isOn={adsConsent}
          onChange={(isOn) => dispatch(settingsChanged({ adsConsent: isOn }))}
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          label={t("deletion.title")}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && <DeleteDataDialog onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}
