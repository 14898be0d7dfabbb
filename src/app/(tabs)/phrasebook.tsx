import type { ReactElement } from "react";

import { ListScreen } from "@/src/lib/components/history/list-screen";

export default function PhrasebookScreen(): ReactElement {
  return <ListScreen listName="phrasebook" />;
}
