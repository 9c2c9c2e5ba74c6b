import { parsePhone, parseTextNumber } from '@/lib/format/phone';
import { parseWebsite } from '@/lib/format/website';

import { CellError } from './cellError';

const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,]?\d*E\+?\d+$/i;

/** A plus sign before ten digits makes the area code read as a country code. */
const MISSING_COUNTRY_CODE_PATTERN = /^\+[2-9]\d{2}[2-9]\d{6}$/;

const PREMIUM_RATE_PATTERN = /^\+?1?900\d{7}$/;

/** "1-800-555-HELP", with or without the digits of its word in parentheses. */
const VANITY_NUMBER_PATTERN =
  /^((?:\+?1[-. ]?)?\(?\d{3}\)?[-. ]?)((?:\d{3}[. ])?[A-Z\d-]+)(?: ?\(([\d-]+)\))?$/;

/** The letters on the keys 0 to 9. */
const KEYPAD_LETTERS = [
  '',
  '',
  'ABC',
  'DEF',
  'GHI',
  'JKL',
  'MNO',
  'PQRS',
  'TUV',
  'WXYZ',
];

/** A TTY or fax number after the voice number. The label comes first, so it cannot describe the voice number. */
const OTHER_LINE_PATTERN =
  /(?<=\d)(?: ?[(,;/] ?(?:TTY|TDD|fax)[a-z/: ]*| (?:TTY|TDD|fax): ?)[\d(][\d() .-]+$/i;

const TEXT_INSTRUCTION_PATTERN =
  /^text:? (?:["“']?([\p{L}\d]+)["”']? to )?([+(\d][\d() .-]+)$/iu;

const EMAIL_PATTERN = /^(?:https?:\/\/)?[^/]*@/i;

const WEBSITE_PATTERN =
  /^(https?:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?)([/?#]\S*)?$/iu;

/** Throws a CellError for a number that would cost the caller money by mistake. */
function assertStandardRate(text: string): void {
  const dialString = text.replace(/\p{L}.*|[^+\d]/gu, '');
  if (PREMIUM_RATE_PATTERN.test(dialString)) {
    throw new CellError(
      `"${text}" is a premium number that charges the caller, so the app does not dial it. Write another number.`,
    );
  }
  if (MISSING_COUNTRY_CODE_PATTERN.test(dialString)) {
    throw new CellError(
      `"${text}" would call another country. For a US number, remove the + or write +1.`,
    );
  }
}

/** Replaces the letters of a vanity number with digits. Returns any other `text` unchanged. */
function convertVanityNumber(text: string): string {
  const [, areaCode, word = '', writtenDigits = ''] =
    VANITY_NUMBER_PATTERN.exec(text) ?? [];
  // Letters after the seventh character are not dialed.
  const dialedText = word.replace(/\W/g, '').slice(0, 7);
  const digits = dialedText.replace(/[A-Z]/g, (letter) =>
    String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))),
  );
  const isConsistent = digits.endsWith(
    writtenDigits.replaceAll('-', '').slice(-7),
  );
  // A single letter, or only I and O, is a mistyped digit.
  const isWord = /[A-Z]{2}/.test(word) && /[^\dIO]/.test(dialedText);
  return isWord && isConsistent ? `${areaCode}${digits}` : text;
}

/** Returns an E.164 number or a short code, followed by ` ext. N` if there is an extension. */
export function parsePhoneCell(text: string): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError(
      `Excel shortened the phone number to ${text}. Type it again with dashes, such as 312-555-0199.`,
    );
  }
  const voiceText = convertVanityNumber(text.replace(OTHER_LINE_PATTERN, ''));
  assertStandardRate(voiceText);
  const phone = parsePhone(voiceText.replace(/\(((?:ext|x)[^()]*)\)$/i, '$1'));
  if (!phone) {
    throw new CellError(
      `"${text}" is not a phone number. Write one number in digits with its area code, such as 312-555-0199 or 312-555-0199 ext. 212.`,
    );
  }
  return phone.extension
    ? `${phone.dialString} ext. ${phone.extension}`
    : phone.dialString;
}

/** Returns an E.164 number or a short code. */
export function parseTextNumberCell(text: string): string {
  assertStandardRate(text);
  const textNumber = parseTextNumber(text);
  if (!textNumber) {
    throw new CellError(
      `"${text}" is not a number that takes texts. Write one number, such as 312-555-0199 or 741741.`,
    );
  }
  return textNumber.dialString;
}

/** Reads "Text HOME to 741741". Returns undefined for any other wording. */
export function parseTextInstruction(
  text: string,
): { textNumber: string; textKeyword?: string } | undefined {
  const [, textKeyword, number] = TEXT_INSTRUCTION_PATTERN.exec(text) ?? [];
  return number === undefined
    ? undefined
    : { textNumber: parseTextNumberCell(number), textKeyword };
}

/** Returns an http or https URL. An address with no scheme gets https. */
export function parseWebsiteCell(text: string): string {
  if (EMAIL_PATTERN.test(text)) {
    throw new CellError(
      `"${text}" is an e-mail address. Write a website, such as www.example.org, or leave the cell empty.`,
    );
  }
  const [, scheme = 'https://', host, path] = WEBSITE_PATTERN.exec(text) ?? [];
  const website =
    host && parseWebsite(`${scheme}${host}`.toLowerCase() + (path ?? ''));
  if (!website) {
    throw new CellError(
      `"${text}" is not a website. Write out one address, such as www.example.org, or leave the cell empty.`,
    );
  }
  return website;
}
