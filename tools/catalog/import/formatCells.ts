import { uniq } from 'es-toolkit';

import { fixCapitalization } from './capitalization';
import { parseStreet } from '../cells/street';
import { isStreetQualifier, splitAddressWords } from '../rows/streetWords';

/** The legal name that precedes the name that an organization goes by. */
const LEGAL_NAME_PATTERN = /^.*\b(?:d\/b\/a|d\.b\.a|dba)\b[\s.:,-]*(?=\S.{4})/i;

const FORMER_NAME_PATTERN = /[ ,(]+(?:f\/?k\/?a|formerly)\b.*/i;

const CORPORATE_SUFFIX_PATTERN =
  /,? ?\b(?:inc|incorporated|llc|ltd|corp(?=\.?$))\b\.?(?:,(?= [-(]))?/gi;

const WORD_BY_ABBREVIATION: Record<string, string> = {
  assn: 'Association',
  assoc: 'Association',
  cntr: 'Center',
  cnty: 'County',
  ctr: 'Center',
  ctrs: 'Centers',
  dept: 'Department',
  dist: 'District',
  elem: 'Elementary',
  hlth: 'Health',
  hosp: 'Hospital',
  serv: 'Services',
  servs: 'Services',
  srvs: 'Services',
  svc: 'Service',
  svcs: 'Services',
  svs: 'Services',
  twnshp: 'Township',
  twp: 'Township',
  twsp: 'Township',
};

/** Text that addresses a person, or that holds no value. */
const NON_STREET_PATTERN =
  /[ ,]*\b(?:attn|attention|c\/o)\b[^,\d]*,? ?|^(?:n\/?a|none|\W*)$|,$/gi;

/** A number, or a word for a part of a building or of a town in Puerto Rico. */
const ADDRESS_PART_PATTERN =
  /\d|^(?:one|two|three)\b|\b(?:apt|bldg|building|floor|level|room|ste|suites?|unit|barrio|bo|calle|sector|urb)\b/i;

/** Ten digits, then an extension that may have no label. */
const PHONE_PATTERN =
  /^\D*(?:1\D*)?([2-9]\d\d)\D*([2-9]\d\d)\D*(\d{4})(?:\D*(\d{1,6}))?\D*$/;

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
    .replace(FORMER_NAME_PATTERN, '')
    .replace(CORPORATE_SUFFIX_PATTERN, '');
  // In "CASA, Inc." the lower-case suffix shows that the capitals are meant.
  const isAcronym = !name.includes(' ') && text !== text.toUpperCase();
  return (
    expandAbbreviations(
      isAcronym ? name : fixCapitalization(name),
      WORD_BY_ABBREVIATION,
    )
      .replace(/ [-~] ?|[-~] | ?_ ?/g, ' - ')
      // What remains of "Legal Name (dba Name)".
      .replace(/^([^(]*)\)/, '$1')
      .replace(/^[\s*,-]+|[\s*,/-]+$/g, '')
  );
}

/** Joins address lines into one, without mailboxes and the names of people. */
export function formatStreet(...lines: string[]): string {
  const streetLines = lines
    .map(
      (line) => parseStreet(line.replace(NON_STREET_PATTERN, '')).street ?? '',
    )
    .filter((line) => line !== '')
    .map(fixCapitalization);
  // Beside a real address, a line with no number or street word is often a person's name.
  const addressLines = streetLines.filter(
    (line) =>
      ADDRESS_PART_PATTERN.test(line) ||
      splitAddressWords(line).slice(-1).some(isStreetQualifier),
  );
  return uniq(
    addressLines.length > 0 ? addressLines : streetLines.slice(0, 1),
  ).join(', ');
}

/** Returns the first of `candidates` that has the form of a US phone number, or '' if none has. */
export function selectPhone(...candidates: string[]): string {
  const match = candidates
    .map((text) => PHONE_PATTERN.exec(text))
    .find(Boolean);
  if (!match) {
    return '';
  }
  const [, areaCode, exchange, line, extension] = match;
  const number = `${areaCode}-${exchange}-${line}`;
  return Number(extension) > 0 ? `${number} ext. ${extension}` : number;
}
