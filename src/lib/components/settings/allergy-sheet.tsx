import { ALLERGENS, type Allergen } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { CheckboxRow } from "@/src/lib/components/option-row";
import { Sheet } from "@/src/lib/components/sheet";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { settingsChanged } from "@/src/lib/store/settings";

/** Edits "My allergies". Each change is saved at once. */
export function AllergySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const allergies = useAppSelector((state) => state.settings.allergies);

  function setAllergy(changedAllergen: Allergen, isChecked: boolean): void {
    const isListed = (allergen: Allergen): boolean =>
      allergen === changedAllergen ? isChecked : allergies.includes(allergen);
    dispatch(settingsChanged({ allergies: ALLERGENS.filter(isListed) }));
  }

  return (
    <Sheet title={t("settings.allergies")} onClose={onClose}>
      <AppText variant="small" color="textSecondary">
        {t("settings.allergiesHint")}
      </AppText>
      {ALLERGENS.map((allergen) => (
        <CheckboxRow
          key={allergen}
          label={t(`allergens.${allergen}`)}
          isChecked={allergies.includes(allergen)}
          onChange={(isChecked) => setAllergy(allergen, isChecked)}
        />
      ))}
    </Sheet>
  );
}
