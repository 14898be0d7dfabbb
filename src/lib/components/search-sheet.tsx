import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, type ScrollViewProps } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { SearchField } from "./search-field";
import { Sheet } from "./sheet";

export type SearchListProps = Pick<
  ScrollViewProps,
  "keyboardShouldPersistTaps" | "contentContainerStyle"
>;

type ContentProps = {
  searchLabel: string;
  /** Returns a scrolling list of the matches of `query`. `listProps` keep it usable above the keyboard. */
  renderList: (query: string, listProps: SearchListProps) => ReactElement;
};

// The query lives below the sheet's portal, which would pass each keystroke on one render late.
function SearchContent({ searchLabel, renderList }: ContentProps): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [query, setQuery] = useState("");

  return (
    <>
      <SearchField color="background" label={searchLabel} query={query} onChange={setQuery} />
      {renderList(query, {
        keyboardShouldPersistTaps: "handled",
        contentContainerStyle: { paddingTop: 8, paddingBottom: keyboardHeight },
      })}
    </>
  );
}

type Props = ContentProps & { title: string; onClose: () => void };

/** A full-height sheet with a search field above a list. */
export function SearchSheet({ title, onClose, ...contentProps }: Props): ReactElement {
  // The field keeps its focus until the sheet's closing animation ends.
  useEffect(() => () => Keyboard.dismiss(), []);

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <SearchContent {...contentProps} />
    </Sheet>
  );
}
