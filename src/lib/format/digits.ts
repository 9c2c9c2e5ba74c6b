/** The code point of zero in each script's block of ten decimal digits. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian
  0x07c0, // N'Ko
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x17e0, // Khmer
  0xff10, // Fullwidth
];

const ASCII_DIGIT_BY_CHARACTER = new Map(
  ZERO_CODE_POINTS.flatMap((zeroCodePoint) =>
    Array.from({ length: 10 }, (_, digit): [string, string] => [
      String.fromCharCode(zeroCodePoint + digit),
      String(digit),
    ]),
  ),
);

const NON_ASCII_DIGIT_PATTERN = new RegExp(
  `[${Array.from(ASCII_DIGIT_BY_CHARACTER.keys()).join('')}]`,
  'g',
);

export function convertDigitsToAscii(text: string): string {
  return text.replace(
    NON_ASCII_DIGIT_PATTERN,
    (character) => ASCII_DIGIT_BY_CHARACTER.get(character) ?? character,
  );
}
