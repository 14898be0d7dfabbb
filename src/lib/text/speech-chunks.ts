/** Splits `text` into chunks of at most `maxLength` code points, between words where it has spaces. */
export function splitSpeechText(text: string, maxLength: number): string[] {
  const chunk = `\\S.{0,${maxLength - 1}}`;
  return text.match(new RegExp(`${chunk}(?=\\s|$)|${chunk}`, "gsu")) ?? [];
}
