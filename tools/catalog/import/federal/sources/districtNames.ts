import { expandAbbreviations, formatName } from '../../formatCells';
import {
  createWordPattern,
  JAIL_NAME_RULE,
  type NameRule,
} from '../../siteNames';

export const DISTRICT_NAME_RULES: NameRule[] = [
  JAIL_NAME_RULE,
  {
    reason: 'mobile, online or by mail',
    pattern: createWordPattern('cyber|online|virtual'),
  },
];

/** States spell out the same initials differently, so these say only what all have in common. */
const DISTRICT_INITIALS =
  'ccsd cesd cisd csd cud cusd esd gsd isd jusd msd psd sd ud ufsd usd'.split(
    ' ',
  );

const WORD_BY_ABBREVIATION = {
  ...Object.fromEntries(
    DISTRICT_INITIALS.map((initials) => [initials, 'School District']),
  ),
  chsd: 'High School District',
  co: 'County',
  com: 'Community',
  comm: 'Community',
  con: 'Consolidated',
  cons: 'Consolidated',
  hs: 'High School',
  hsd: 'High School District',
  jt: 'Joint',
  pub: 'Public',
  rsu: 'Regional School Unit',
  sch: 'School',
  schl: 'School',
  schls: 'Schools',
  schs: 'Schools',
  uhs: 'Union High School',
};

/** Arizona appends its own number to each name, and Colorado a list of counties that is cut off. */
const STATE_SUFFIX_PATTERN =
  / \(\d+\)$| (?:in|of) the (?:count(?:y|ies)\b.*|c\w{0,6}$|city of$)/i;

/** A name that has a number but no town. */
const NUMBERED_NAME_PATTERN =
  /^(?:School District (?:No\b|\d)|Regional School Unit)/;

/** Many districts are listed only by their town or county, or with their state's initials for a district. */
function spellOutName(sourceName: string): string {
  const name = expandAbbreviations(
    formatName(
      sourceName
        .replace(STATE_SUFFIX_PATTERN, '')
        .replace(/\bH S\b/, 'HS')
        .replace(/\bCorp$/, 'Corporation'),
    ),
    WORD_BY_ABBREVIATION,
  );
  if (name === '' || /\bschool(?:s|\s)/i.test(name)) {
    return name;
  }
  if (/\bdistrict\b/i.test(name)) {
    return name.replace(/\bdistrict\b/i, 'School District');
  }
  return /school$/i.test(name) ? `${name} District` : `${name} School District`;
}

export function formatDistrictName(sourceName: string, city: string): string {
  const name = spellOutName(sourceName);
  return NUMBERED_NAME_PATTERN.test(name) ? `${name} - ${city}` : name;
}
