import { fixCapitalization } from '../../capitalization';
import { formatName, formatStreet, selectPhone } from '../../formatCells';
import { translateCodes } from '../codes';
import { getEditionDateFromFileName } from '../editionYear';
import { defineSource, type SourceRecord } from '../types';

/** Each heading is a survey question, and 1 in its column means yes. */
const SERVICE_TYPE_BY_HEADING = {
  // English as a second language.
  NONCRDT7: 'english_classes',
  // Adult basic education, adult high school, and either of them.
  NONCRDT5: 'adult_education',
  NONCRDT6: 'adult_education',
  PEO5ISTR: 'adult_education',
};

/** Institutions that grant only graduate degrees, or mostly bachelor's degrees and above. */
const UNIVERSITY_CATEGORIES = ['1', '2'];

const SYSTEM_OFFICE_SECTOR = '0';

const SPECIAL_SCHOOL_PATTERN = /for the deaf|school of .*nursing/i;

/** A regional adult school is listed under the one program for which it reports. */
const PROGRAM_SUFFIX_PATTERN = /-(?:Adult )?Practical Nursing Program$/;

function getServiceTypes(record: SourceRecord): string {
  const affirmedHeadings = Object.keys(record).filter(
    (heading) => record[heading] === '1',
  );
  return translateCodes(affirmedHeadings, SERVICE_TYPE_BY_HEADING);
}

export const collegeSource = defineSource({
  idPrefix: 'colleges',
  source: 'nces',
  title: 'Community colleges (NCES)',
  mainFile: {
    description: "the directory file of NCES's IPEDS survey (HD, unzipped)",
    downloadUrl: 'https://nces.ed.gov/ipeds/complete-data-files/HD2025.zip',
    headings: [
      'INSTNM',
      'UNITID',
      'CONTROL',
      'CYACTIVE',
      'TRIBAL',
      'SECTOR',
      'INSTCAT',
      'ADDR',
      'CITY',
      'STABBR',
      'ZIP',
      'LATITUDE',
      'LONGITUD',
      'GENTELE',
      'WEBADDR',
    ],
    typicalRowCount: 5900,
  },
  joinedFile: {
    description: "the offerings file of NCES's IPEDS survey (IC, unzipped)",
    downloadUrl: 'https://nces.ed.gov/ipeds/complete-data-files/IC2025.zip',
    headings: ['PEO5ISTR', 'UNITID', 'NONCRDT5', 'NONCRDT6', 'NONCRDT7'],
    keyHeading: 'UNITID',
    typicalRowCount: 5900,
  },
  // An edition appears about 18 months after its year begins.
  maxAgeMonths: 32,
  codeTables: {
    CONTROL: {
      1: null,
      2: 'for-profit or private',
      3: 'for-profit or private',
      '-3': 'type or status not reported',
    },
    TRIBAL: { 1: 'not open to everyone', 2: null },
    CYACTIVE: { 1: null, 2: 'closed', 3: 'closed' },
  },
  getEditionDate: getEditionDateFromFileName,
  findSkipReason(record) {
    if (record.SECTOR === SYSTEM_OFFICE_SECTOR) {
      return 'administrative or storage site';
    }
    if (getServiceTypes(record) === '') {
      return 'no service that the app lists';
    }
    // A university's English classes are mostly for its own foreign students.
    return UNIVERSITY_CATEGORIES.includes(record.INSTCAT) ||
      SPECIAL_SCHOOL_PATTERN.test(record.INSTNM)
      ? 'not open to everyone'
      : undefined;
  },
  convertRecord: (record) => ({
    id: record.UNITID,
    name: formatName(record.INSTNM.replace(PROGRAM_SUFFIX_PATTERN, '')),
    service_types: getServiceTypes(record),
    street: formatStreet(record.ADDR),
    city: fixCapitalization(record.CITY),
    state: record.STABBR,
    zip: record.ZIP,
    lat: record.LATITUDE,
    lon: record.LONGITUD,
    phone: selectPhone(record.GENTELE),
    website: record.WEBADDR,
  }),
});
