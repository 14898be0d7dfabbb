import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { OptionRow } from "@/src/lib/components/option-row";
import { SearchField } from "@/src/lib/components/search-field";
import { Sheet } from "@/src/lib/components/sheet";
import { getCountryName, searchCountries } from "@/src/lib/data/emergency/countries";
import type { Country } from "@/src/lib/data/emergency/country-table";

import { FallbackNumber } from "./fallback-number";

type Props = {
  selectedCountry?: Country;
  onSelect: (country: Country) => void;
  onClose: () => void;
};

// The query lives below the sheet's portal, which would pass each keystroke on one render late.
function CountryList({ selectedCountry, onSelect, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [query, setQuery] = useState("");
  const countries = searchCountries(query, i18n.language);

  function handleSelect(country: Country): void {
    Keyboard.dismiss();
    onClose();
    onSelect(country);
  }

  return (
    <>
      <SearchField
        color="background"
        label={t("emergency.searchCountries")}
        query={query}
        onChange={setQuery}
      />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: keyboardHeight }]}
      >
        {countries.map((country) => (
          <OptionRow
            key={country.code}
            label={getCountryName(country, i18n.language)}
            isSelected={country === selectedCountry}
            onPress={() => handleSelect(country)}
          />
        ))}
        {countries.length === 0 && <FallbackNumber reason={t("emergency.noCountryMatch")} />}
      </BottomSheetScrollView>
    </>
  );
}

export function CountrySheet(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight title={t("emergency.pickCountry")} onClose={props.onClose}>
      <CountryList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 8 } });
