import { expect, test } from "vitest";

import { changeDigits, dropNumbers, moveDecimalPoints } from "./number-mutations";

test("changes one digit of each number, within its script", () => {
  expect(changeDigits("25 ९")).toEqual(["35 ९", "25 ३"]);
});

test("moves decimal points, but not thousands separators", () => {
  expect(moveDecimalPoints("1.5 2,53 9,000")).toEqual(["15 2,53 9,000", "1.5 25,3 9,000"]);
});

test("drops each number in turn", () => {
  expect(dropNumbers("2.5 ml, 6 h")).toEqual([" ml, 6 h", "2.5 ml,  h"]);
});
