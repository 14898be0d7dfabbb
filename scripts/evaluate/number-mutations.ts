import { foldText } from "../../server/src/safety/numbers/fold-text";

const NUMBER_PATTERN = /\p{Nd}+(?:[.,٫٬]\p{Nd}+)*/gu;
/** Three digits after the separator may be a group of thousands, which has no decimal point. */
const DECIMAL_PATTERN = /^(\p{Nd}+)([.,٫])(?!\p{Nd}{3}$)(\p{Nd})(\p{Nd}*)$/u;

/** Returns one copy of `text` for each replacement of each of its numbers. */
function mutateNumbers(
  text: string,
  listReplacements: (number: string, index: number) => string[],
): string[] {
  return [...text.matchAll(NUMBER_PATTERN)].flatMap(({ 0: number, index }) =>
    listReplacements(number, index).map(
      (replacement) => text.slice(0, index) + replacement + text.slice(index + number.length),
    ),
  );
}

/** Changes one digit of each number to another of its script. The number's index selects both. */
export function changeDigits(text: string): string[] {
  return mutateNumbers(text, (number, index) => {
    const digitIndexes = [...number.matchAll(/\p{Nd}/gu)].map((match) => match.index);
    const digitIndex = digitIndexes[index % digitIndexes.length] ?? 0;
    const value = Number(foldText(number.charAt(digitIndex)));
    const changedValue = (value + 1 + (index % 9)) % 10;
    const digit = String.fromCharCode(number.charCodeAt(digitIndex) - value + changedValue);
    return [number.slice(0, digitIndex) + digit + number.slice(digitIndex + 1)];
  });
}

/** Moves the point of each decimal number one digit to the right: 2.53 to 25.3, and 1.5 to 15. */
export function moveDecimalPoints(text: string): string[] {
  return mutateNumbers(text, (number) => {
    const [, integer, point, firstDecimal, otherDecimals] = DECIMAL_PATTERN.exec(number) ?? [];
    return integer
      ? [`${integer}${firstDecimal}${otherDecimals ? point : ""}${otherDecimals}`]
      : [];
  });
}

export function dropNumbers(text: string): string[] {
  return mutateNumbers(text, () => [""]);
}
