import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionRow } from "@/src/lib/components/option-row";
import { SearchSheet, type SearchListProps } from "@/src/lib/components/search-sheet";
import { getCountryName, searchCountries } from "@/src/lib/data/emergency/countries";
import type { Country } from "@/src/lib/data/emergency/country-table";

import { FallbackNumber } from "./fallback-number";

type Props = {
  selectedCountry?: Country;
  onSelect: (country: Country) => void;
  onClose: () => void;
};

export function CountrySheet({ selectedCountry, onSelect, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation();

  function handleSelect(country: Country): void {
    onClose();
    onSelect(country);
  }

  function renderList(query: string, listProps: SearchListProps): ReactElement {
    const countries = searchCountries(query, i18n.language);
    return (
      <BottomSheetScrollView {...listProps}>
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
    );
  }

  return (
    <SearchSheet
      title={t("emergency.pickCountry")}
      searchLabel={t("emergency.searchCountries")}
      renderList={renderList}
      onClose={onClose}
    />
  );
}
