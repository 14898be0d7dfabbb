import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import type { Country } from "@/src/lib/data/emergency/country-table";

import { NumbersSheet } from "./numbers-sheet";

/** Opens the emergency numbers of `localCountry`, or of the country that the user picks instead. */
export function NumbersButton({ localCountry }: { localCountry?: Country }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Not persisted: a country looked up before a trip must not be the default in an emergency at home.
  const [pickedCountry, setPickedCountry] = useState<Country>();

  return (
    <>
      <Button
        variant="danger"
        icon="phone"
        label={t("emergency.numbers")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NumbersSheet
          country={pickedCountry ?? localCountry}
          onCountryChange={setPickedCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
