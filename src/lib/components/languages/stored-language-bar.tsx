import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { pairChanged } from "@/src/lib/store/languages";

import { LanguageBar } from "./language-bar";

type Props = { pairName: "text" | "camera"; detectedLang?: string };

/** A `LanguageBar` that edits the persisted pair `pairName`. */
export function StoredLanguageBar({ pairName, detectedLang }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const pair = useAppSelector((state) => state.languages[pairName]);

  return (
    <LanguageBar
      pair={pair}
      detectedLang={detectedLang}
      onChange={(changedPair) => dispatch(pairChanged({ name: pairName, pair: changedPair }))}
    />
  );
}
