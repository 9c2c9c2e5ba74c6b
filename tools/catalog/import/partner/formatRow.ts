import { uniq } from 'es-toolkit';

import { parseLanguages } from '../../cells/languages';
import { getNameWords } from '../../rows/nameWords';
import { RowReader } from '../../rows/rowReader';
import { fixCapitalization } from '../capitalization';
import { formatName, formatStreet } from '../formatCells';
import { selectVoicePhone } from './phones';
import type { PartnerRow } from './types';

/** A label before the house number, as in "Main Office: 12 Oak St", or an instruction in place of a street. */
const NON_ADDRESS_PATTERN =
  /^\D*:,? (?=\d)|^(?:please )?(?:call|contact|varies|various|tb[ad])\b\D*$/i;

/** "Open Door" is enough to name the Open Door Outreach Center. */
const IDENTIFYING_WORD_COUNT = 2;

/** An acronym, or one word that needs its suffix to read as a name, as in "Harbor, Inc." */
const VERBATIM_NAME_PATTERN = /^(?:[A-Z]+$|\S+ (?:Inc|INC)\b)/;

const SCHEME_WITHOUT_COLON_PATTERN = /^(https?)\/\//i;

const NO_COST_PATTERN =
  /^(?:none|no (?:fees?|charge)|free of charge|\$?0(?:\.00)?)\.?$/i;

/** The language's name for itself, as in "Spanish: español" and "Hindi हिन्दी", or a dialect in parentheses. */
const LANGUAGE_GLOSS_PATTERN = /:[^;,]*|\([^)]*\)|[^\p{Script=Latin} -~]/gu;

/**
 * Returns a name that says whose service it is: "Food pantry" alone does not.
 * A list's ids may be made from the result, so it must never change.
 */
export function combineNames(organization: string, service: string): string {
  const organizationWords = getNameWords(organization);
  const serviceWords = getNameWords(service);
  if (
    organizationWords
      .slice(0, IDENTIFYING_WORD_COUNT)
      .every((word) => serviceWords.includes(word))
  ) {
    return service;
  }
  return serviceWords.every((word) => organizationWords.includes(word))
    ? organization
    : `${organization} - ${service}`;
}

/** Reads each language apart, so that an unknown one does not cost the others. */
function createLanguageReaders({ position, cells }: PartnerRow): RowReader[] {
  return (cells.languages ?? '')
    .replace(LANGUAGE_GLOSS_PATTERN, '')
    .split(/[;,|/&]| and /)
    .map((text) => new RowReader(position, { languages: text.trim() }));
}

/** Rewrites a partner's cells in the forms that the editor's columns take. */
export function formatRow(row: PartnerRow): PartnerRow {
  const { name = '', street = '', city = '', phone = '' } = row.cells;
  const languageReaders = createLanguageReaders(row);
  const languages = languageReaders.flatMap(
    (reader) => reader.readCell('languages', parseLanguages) ?? [],
  );
  const problems = [row, ...languageReaders].flatMap((item) => item.problems);
  const voicePhone = selectVoicePhone(phone);
  if (phone && !voicePhone) {
    problems.push({
      ...row.position,
      column: 'phone',
      message: 'The cell has no number that clearly takes voice calls.',
    });
  }
  return {
    ...row,
    problems,
    cells: {
      ...row.cells,
      name: VERBATIM_NAME_PATTERN.test(name) ? name : formatName(name),
      street: formatStreet(street.replace(NON_ADDRESS_PATTERN, '')),
      city: fixCapitalization(city),
      phone: voicePhone,
      website: row.cells.website?.replace(
        SCHEME_WITHOUT_COLON_PATTERN,
        '$1://',
      ),
      languages: uniq(languages).join(';'),
      cost: row.cells.cost?.replace(NO_COST_PATTERN, 'free'),
    },
  };
}
