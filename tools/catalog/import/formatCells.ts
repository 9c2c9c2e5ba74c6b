import { parsePhone } from '@/lib/format/phone';

import { fixCapitalization } from './capitalization';

/** The legal name that precedes the name that an organization goes by. */
const LEGAL_NAME_PATTERN = /^.*\b(?:d\/b\/a|d\.b\.a|dba)\b[\s.:,-]*(?=\S.{4})/i;

const CORPORATE_SUFFIX_PATTERN =
  /,? ?\b(?:inc|incorporated|llc|ltd|corp(?=\.?$))\b\.?(?:,(?= [-(]))?/gi;

const WORD_BY_ABBREVIATION: Record<string, string> = {
  assn: 'Association',
  cntr: 'Center',
  cnty: 'County',
  ctr: 'Center',
  ctrs: 'Centers',
  dept: 'Department',
  elem: 'Elementary',
  hlth: 'Health',
  servs: 'Services',
  srvs: 'Services',
  svc: 'Service',
  svcs: 'Services',
  twnshp: 'Township',
  twp: 'Township',
  twsp: 'Township',
};

/** A line that addresses a person or a mailbox, or that holds no value. */
const NON_STREET_PATTERN =
  /\b(?:attn|attention|c\/o)\b[^,\d]*|\(?\b(?:p\.? ?o\.? ?|post office )(?:box|drawer|b\b)\.? ?#?\w*\)?|^(?:box \w+|n\/?a|none|\W*)$/gi;

/** Ten digits, then an extension that may have no label. */
const PHONE_PATTERN =
  /^\D*1?\D*([2-9]\d\d)\D*(\d{3})\D*(\d{4})(?:\D*(\d{1,6}))?\D*$/;

/** Replaces each word of `text` that is a key of `wordsByAbbreviation`, in any case. */
export function expandAbbreviations(
  text: string,
  wordsByAbbreviation: Record<string, string>,
): string {
  return text
    .replace(/(?<![\p{L}\d'’(])(\p{L}+)\.?/gu, (match, word: string) =>
      Object.hasOwn(wordsByAbbreviation, word.toLowerCase())
        ? `${wordsByAbbreviation[word.toLowerCase()]} `
        : match,
    )
    .replace(/ (?=[ ,)/'’:]|-\S|$)/g, '');
}

/** Returns the name that people know: no legal form, no capitals, no clipped words. */
export function formatName(text: string): string {
  const name = text
    .replace(LEGAL_NAME_PATTERN, '')
    .replace(CORPORATE_SUFFIX_PATTERN, '');
  // In "CASA, Inc." the lower-case suffix shows that the capitals are meant.
  const isAcronym = !name.includes(' ') && text !== text.toUpperCase();
  return (
    expandAbbreviations(
      isAcronym ? name : fixCapitalization(name),
      WORD_BY_ABBREVIATION,
    )
      .replace(/ [-~] ?|[-~] /g, ' - ')
      // What remains of "Legal Name (dba Name)".
      .replace(/^([^(]*)\)/, '$1')
      .replace(/^[\s*,-]+|[\s*,/-]+$/g, '')
  );
}

/** Joins address lines into one, without mailboxes and the names of people. */
export function formatStreet(...lines: string[]): string {
  const streetLines = lines
    .map((line) =>
      line
        .replace(NON_STREET_PATTERN, '')
        .replace(/^[\s,;/-]+|[\s,;/-]+$/g, ''),
    )
    .filter((line) => line !== '')
    .map(fixCapitalization);
  return [...new Set(streetLines)].join(', ');
}

/** Returns the first of `candidates` that is a phone number, or '' if none is. */
export function selectPhone(...candidates: string[]): string {
  const phones = candidates.map((text) => {
    const [, areaCode, exchange, line, extension] =
      PHONE_PATTERN.exec(text) ?? [];
    const number = `${areaCode}-${exchange}-${line}`;
    return Number(extension) > 0 ? `${number} ext. ${extension}` : number;
  });
  return phones.find((phone) => parsePhone(phone)) ?? '';
}
