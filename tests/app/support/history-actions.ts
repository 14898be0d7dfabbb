import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Database } from "@/src/lib/data/database";

import { savedImages } from "./fake-storage";
import { pressButton } from "./user-actions";

const ROW_HINT = "Opens it in Translate";
/** As FlashList's Jest set-up measures it. */
const ROW_HEIGHT = 100;

/** Returns the source text of each visible row of History, Phrasebook or the suggestions. */
export function listRows() {
  return screen
    .queryAllByHintText(ROW_HINT)
    .map((row) => String(row.props.accessibilityLabel).split(", ")[0]);
}

export async function expectRows(sourceTexts: string[]) {
  await waitFor(() => expect(listRows()).toEqual(sourceTexts));
}

export function findRow(sourceText: string) {
  return screen.findByLabelText(`${sourceText}, `, { exact: false });
}

export async function scrollToRow(rowIndex: number) {
  const [list] = screen.container.queryAll(
    ({ props }) => "maintainVisibleContentPosition" in props,
  );
  await fireEvent.scroll(list!, { nativeEvent: { contentOffset: { y: rowIndex * ROW_HEIGHT } } });
}

/** Runs a row's action as a screen reader does. A closed swipe action ignores presses. */
export async function runRowAction(sourceText: string, actionName: string) {
  await fireEvent(await findRow(sourceText), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

/** Gives the saved translation `id` a scan and its image. */
export async function attachScan(database: Database, id: string) {
  await database.runStatement(
    "INSERT INTO scans SELECT ownerId, id, '{}', createdAt FROM translations WHERE id = ?",
    [id],
  );
  savedImages.set(id, new Uint8Array());
}

export async function openAccount(email: string) {
  await pressButton("Settings");
  await pressButton(new RegExp(`^${email}`));
}

/** Signs out from a tab, and ends on the Settings screen. */
export async function signOut(email: string) {
  await openAccount(email);
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await screen.findByRole("button", { name: /^Sign in/ });
}
