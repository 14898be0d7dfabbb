import { getLanguage } from "@lehja/contract";
import type { ReactElement } from "react";

import { OptionRow } from "@/src/lib/components/option-row";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";

type Props = {
  tag: string;
  isSelected: boolean;
  /** Leads with the native name, for users who are looking for their own language. */
  isNativeNameFirst?: boolean;
  onSelect: (tag: string) => void;
};

export function LanguageRow({ tag, isSelected, isNativeNameFirst, onSelect }: Props): ReactElement {
  const name = useLanguageName()(tag);
  const { nativeName } = getLanguage(tag);
  const [label, detail] = isNativeNameFirst ? [nativeName, name] : [name, nativeName];

  return (
    <OptionRow
      label={label}
      detail={detail === label ? undefined : detail}
      isSelected={isSelected}
      onPress={() => onSelect(tag)}
    />
  );
}
