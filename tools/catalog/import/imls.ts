import { fixCapitalization } from './capitalization';
import {
  createWordPattern,
  findSkipReasonByName,
  type NameRule,
} from './siteNames';
import type { Importer, SkipReason } from './types';
import type { RowCells } from '../rows/rowReader';

const REQUIRED_HEADINGS = [
  'FSCSKEY',
  'FSCS_SEQ',
  'LIBNAME',
  'ADDRESS',
  'CITY',
  'STABR',
  'ZIP',
  'C_OUT_TY',
  'STATSTRU',
  'LATITUDE',
  'LONGITUD',
] as const;

type Heading = (typeof REQUIRED_HEADINGS)[number] | 'PHONE' | 'YR_SUB';

/** Bookmobiles and books-by-mail services. */
const MOBILE_OUTLET_TYPES = ['BS', 'BM'];

/** Closed for good, and closed for the time being. */
const CLOSED_STRUCTURE_CODES = [3, 23];

const NO_VALUE_CODES = ['-1', '-3', '-4'];

const NAME_RULES: NameRule[] = [
  {
    reason: 'mobile or by mail',
    pattern: createWordPattern(
      'book ?mobile|by mail|mobile library|kiosk|lockers?',
    ),
  },
];

const SELF_EXPLANATORY_NAME_PATTERN =
  /\b(?:lib\b|libr|bibl|cent(?:er|re|ro)\b|athena?eum|room\b)/i;

/** Many outlets are listed only by their town, followed at most by "BRANCH" or "PL". */
function formatLibraryName(sourceName: string): string {
  const name = fixCapitalization(
    sourceName.replace(/\bP\.?L\b\.?/, 'PUBLIC LIBRARY'),
  );
  return name === '' || SELF_EXPLANATORY_NAME_PATTERN.test(name)
    ? name
    : `${name} Library`;
}

function findSkipReason(
  getCell: (heading: Heading) => string,
): SkipReason | undefined {
  if (MOBILE_OUTLET_TYPES.includes(getCell('C_OUT_TY'))) {
    return 'mobile or by mail';
  }
  if (CLOSED_STRUCTURE_CODES.includes(Number(getCell('STATSTRU')))) {
    return 'closed';
  }
  return findSkipReasonByName(getCell('LIBNAME'), NAME_RULES);
}

function convertRow(getCell: (heading: Heading) => string): RowCells {
  function getValue(heading: Heading): string {
    return NO_VALUE_CODES.includes(getCell(heading)) ? '' : getCell(heading);
  }

  const systemKey = getValue('FSCSKEY').toLowerCase();
  return {
    // The padding keeps the id stable if Excel has stripped the sequence number's zeros.
    id:
      systemKey && `imls-${systemKey}-${getValue('FSCS_SEQ').padStart(3, '0')}`,
    name: formatLibraryName(getValue('LIBNAME')),
    service_types: 'public_library',
    street: fixCapitalization(getValue('ADDRESS')),
    city: fixCapitalization(getValue('CITY')),
    state: getValue('STABR'),
    zip: getValue('ZIP'),
    lat: getValue('LATITUDE'),
    lon: getValue('LONGITUD'),
    phone: getValue('PHONE'),
    cost: 'free',
    sources: 'imls',
    // The file gives only the year in which the survey was submitted.
    source_date: `${getValue('YR_SUB')}-01-01`,
  };
}

export const imlsImporter: Importer<Heading> = {
  fileDescription: "the outlet file of IMLS's Public Libraries Survey",
  requiredHeadings: REQUIRED_HEADINGS,
  findSkipReason,
  convertRow,
};
