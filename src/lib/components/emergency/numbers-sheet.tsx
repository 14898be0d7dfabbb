import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Sheet } from "@/src/lib/components/sheet";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import { getCountryName } from "@/src/lib/data/emergency/countries";
import type { Country } from "@/src/lib/data/emergency/country-table";
import { CORNER_RADIUS } from "@/src/lib/theme";

import { CountrySheet } from "./country-sheet";
import { FallbackNumber } from "./fallback-number";
import { NumberRow } from "./number-row";

type Props = {
  country?: Country;
  onCountryChange: (country: Country) => void;
  onClose: () => void;
};

export function NumbersSheet({ country, onCountryChange, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickerText = country ? getCountryName(country, i18n.language) : t("emergency.pickCountry");

  return (
    <>
      <Sheet title={t("emergency.numbers")} onClose={onClose}>
        <Touchable
          aria-label={country ? t("emergency.country", { country: pickerText }) : pickerText}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.picker, { backgroundColor: palette.background }]}
        >
          <Icon name="map-marker-outline" />
          <AppText variant="bodyStrong" style={styles.pickerText}>
            {pickerText}
          </AppText>
          <Icon name="menu-down" size={22} />
        </Touchable>
        {country ? (
          <RowGroup key={country.code}>
            {country.numbers.map(([service, phoneNumber]) => (
              <NumberRow key={phoneNumber} service={service} phoneNumber={phoneNumber} />
            ))}
          </RowGroup>
        ) : (
          <FallbackNumber reason={t("emergency.unknownCountry")} />
        )}
      </Sheet>
      {isPickerOpen && (
        <CountrySheet
          selectedCountry={country}
          onSelect={onCountryChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginBottom: 8,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADIUS,
  },
  pickerText: { flex: 1, paddingVertical: 8 },
});
