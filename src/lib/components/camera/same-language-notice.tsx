import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LanguageSheet } from "@/src/lib/components/languages/language-sheet";
import { Notice } from "@/src/lib/components/notice";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useScanActions } from "@/src/lib/hooks/use-scan-actions";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { pairChanged, setPairLanguage, type LanguagePair } from "@/src/lib/store/languages";

/** Says that the photo is already in `language`, and scans it again with another source or target. */
export function SameLanguageNotice({ language }: { language: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useLanguageName()(language);
  const { retryScan } = useScanActions();
  const pair = useAppSelector((state) => state.languages.camera);
  const [openSide, setOpenSide] = useState<keyof LanguagePair | null>(null);

  return (
    <>
      <Notice
        icon="translate"
        message={t("failures.sameLanguage", { language: name })}
        actions={[
          {
            label: t("scan.pickSource", { language: name }),
            onPress: () => setOpenSide("sourceLang"),
          },
          { label: t("scan.pickTarget"), onPress: () => setOpenSide("targetLang") },
        ]}
      />
      {openSide && (
        <LanguageSheet
          title={t(`languages.${openSide}`)}
          onSelect={(tag) => {
            dispatch(pairChanged({ name: "camera", pair: setPairLanguage(pair, openSide, tag) }));
            retryScan();
          }}
          onClose={() => setOpenSide(null)}
        />
      )}
    </>
  );
}
