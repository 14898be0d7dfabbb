import { useState, type ReactElement } from "react";

import type { IconName } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { OptionSheet, type Option } from "@/src/lib/components/option-sheet";

type Props<Value> = {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A settings row that shows its current option and opens a sheet to change it. */
export function OptionSetting<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
