/** What a parser makes of typed text: the value, or the name of what is wrong. */
export type Parsed<Value, Problem extends string> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

// Arabic, Persian, Devanagari and Bengali keypads.
const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6];
// East Asian keyboards have a wide twin of each ASCII character.
const WIDE = { first: 0xff01, last: 0xff5e, fromAscii: 0xfee0 };
const MARKS: Record<string, string> = { '٫': '.', '。': '.', '·': '.', '٬': ' ', '−': '-' };
// Pasted text can carry these, and nobody could find one to delete it.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

function plainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= WIDE.first && code <= WIDE.last) return String.fromCharCode(code - WIDE.fromAscii);
  const zero = ZERO_DIGITS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? (MARKS[character] ?? character) : String(code - zero);
}

/** The same text in ASCII digits and lower case, with single spaces and none around it. */
export function plainText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/[^\x20-\x7e]/g, plainCharacter)
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
