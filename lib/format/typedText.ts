/** What a parser makes of typed text: the value, or the name of what is wrong. */
export type Parsed<Value, Problem extends string> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

// Arabic, Persian, Devanagari, Bengali and full-width keypads.
const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const MARKS: Record<string, string> = {
  '٫': '.',
  '．': '.',
  '，': ',',
  '：': ':',
  '％': '%',
  '−': '-',
};

function plainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZERO_DIGITS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? (MARKS[character] ?? character) : String(code - zero);
}

/** The same text in ASCII digits and lower case, with single spaces and none around it. */
export function plainText(text: string): string {
  return text
    .replace(/[^\x20-\x7e]/g, plainCharacter)
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
