import type * as FakeSheet from "./fake-sheet";

// The real sheet never closes without a layout pass. The Chromium smoke test covers it.
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual<object>("@gorhom/bottom-sheet/mock"),
  ...jest.requireActual<typeof FakeSheet>("./fake-sheet").sheetPortalMock,
}));
