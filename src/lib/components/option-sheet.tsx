import type { ReactElement } from "react";

import { OptionRow, type OptionContent } from "./option-row";
import { Sheet } from "./sheet";

export type Option<Value> = OptionContent & { value: Value };

type ListProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
};

export function OptionList<Value>({
  options,
  value: selectedValue,
  onSelect,
}: ListProps<Value>): ReactElement[] {
  return options.map(({ value, ...content }) => (
    <OptionRow
      key={String(value)}
      {...content}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));
}

type SheetProps<Value> = ListProps<Value> & { title: string; onClose: () => void };

/** A sheet that picks one of a few `options`, and then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SheetProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </Sheet>
  );
}
