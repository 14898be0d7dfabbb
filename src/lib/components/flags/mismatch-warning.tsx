import type { Flag } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/lib/components/notice";
import { getMismatchMessages } from "@/src/lib/text/share-text";

/** States each mismatch in `flags`. It belongs wherever a translation is shown. */
export function MismatchWarning({ flags }: { flags: Flag[] }): ReactElement | null {
  const { t } = useTranslation();
  const messages = getMismatchMessages(flags, t);
  if (messages.length === 0) {
    return null;
  }
  return <Notice tone="danger" title={t("flags.mismatchTitle")} message={messages.join("\n")} />;
}
