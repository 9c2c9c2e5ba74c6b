import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';

import { getNameWords, splitWords } from '../../../rows/nameWords';
import { isInitialism } from '../../capitalization';
import { expandAbbreviations, formatName } from '../../formatCells';
import {
  COMMON_NAME_RULES,
  createWordPattern,
  type NameRule,
  SCHOOL_NAME_RULE,
} from '../../siteNames';

export const CLINIC_NAME_RULES: NameRule[] = [
  ...COMMON_NAME_RULES,
  SCHOOL_NAME_RULE,
  {
    reason: 'possible shelter or residence',
    // Many shelters are called only "… House" or "…'s Place". Losing a clinic is the smaller harm.
    pattern: createWordPattern(
      'house|hotel|inn|lodge|motel|\\w+s place|amparo|hogar|refuge|sanctuary|safe center',
      'crisis|homeless|housing|homes|home for|residence|residential|respite|transitional',
      'detox\\w*|drop in center|hch|navigation center|sobering|star of hope',
      'wom[ae]ns? (?:center|lunch|resource)|center for women',
      'salvation army|(?:at .+|city|door|faith|gospel|midnight|rescue|union) mission|mission center|ministr(?:ies|y)$',
    ),
    exception: createWordPattern(
      'house community health center|family practice|medical ministries',
    ),
  },
  { reason: 'school', pattern: createWordPattern('college') },
  {
    reason: 'nursing home',
    pattern: createWordPattern(
      'assisted living|eldercare|nursing (?:facility|home)|senior living|skilled nursing|(?:soldiers?|veterans|vets) home',
    ),
  },
  {
    reason: 'mobile, online or by mail',
    // Mobile is also a city, and Van Nuys and Van Buren are towns.
    pattern: createWordPattern(
      'mobile (?:clinic|dental|eye|health (?:clinic|services|unit)|health$|med|medical|unit|van)',
      '(?:dental|health|medical) (?:bus|mobile|van$)',
    ),
  },
  {
    reason: 'pharmacy or other single service',
    // PACE centers serve only the older adults who are enrolled in them.
    pattern: createWordPattern(
      'eye|imaging|lab|laboratory|optical|optometry|pace|pharmacy|farmacia|rx|vision|wic',
      '(?:audi|cardi|dermat|ophthalm|pulmon|radi)ology|chiropractic|mammography|physical therapy|podiatry',
    ),
    exception: createWordPattern(
      'and|(?:behavioral|dental|primary)(?!.* pharmacy$)',
    ),
  },
];

const GENERAL_CARE_PATTERN = createWordPattern(
  'medical|medicine|primary|(?<!behavioral |mental )health (?:and )?dental',
);

const SPECIALTIES: [ServiceTypeId, RegExp][] = [
  ['dental_care', createWordPattern('dental|dentistry|oral health')],
  [
    'mental_health',
    createWordPattern('behavioral|mental|counseling|psychiatr(?:ic|y)'),
  ],
  ['substance_use', createWordPattern('addictions?|recovery|substance')],
];

/** HRSA lists no services, so a site offers primary care unless its name gives only a specialty. */
export function inferServiceTypes(name: string): ServiceTypeId[] {
  const foldedName = splitWords(name).join(' ');
  const specialtyIds = SPECIALTIES.filter(([, pattern]) =>
    pattern.test(foldedName),
  ).map(([id]) => id);
  return specialtyIds.length === 0 || GENERAL_CARE_PATTERN.test(foldedName)
    ? ['primary_care', ...specialtyIds]
    : specialtyIds;
}

const WORD_BY_ABBREVIATION = {
  adol: 'Adolescent',
  behav: 'Behavioral',
  bh: 'Behavioral Health',
  chc: 'Community Health Center',
  cmhc: 'Community Mental Health Center',
  comm: 'Community',
  csb: 'Community Services Board',
  csl: 'Counseling',
  fam: 'Family',
  fhc: 'Family Health Center',
  fqhc: 'Health Center',
  mh: 'Mental Health',
  op: 'Outpatient',
  outpt: 'Outpatient',
  trt: 'Treatment',
};

const SELF_EXPLANATORY_NAME_PATTERN =
  /health|clinic|clínica|medic|médic|dent(?:al|ist)|care\b|salud|pediatric|wellness|practice|counseling|hospital|physicians|doctors/i;

function formatNamePart(text: string): string {
  return expandAbbreviations(formatName(text), WORD_BY_ABBREVIATION);
}

/** A site that is listed under its practitioner, such as "Pat Example, DDS". */
const PRACTITIONER_PATTERN =
  /, (?:m\.d\.|d\.o\.)$|\b(?:dds|dmd|fnp|lcsw|ph\.?d)\b/i;

/** One long name that continues from the first cell into the second. */
const WRAPPED_NAME_PATTERN = / (?:and|at|for|of|the)\n|\n(?:and|at|for|of) /;

/** Removes the organization's first words or its initials from the start of `site`. */
function removeOrganizationPrefix(site: string, organization: string): string {
  const [acronym = ''] = /^[A-Z]+\b/.exec(site) ?? [];
  if (isInitialism(acronym, organization)) {
    return site.slice(acronym.length);
  }
  const organizationWords = organization.toLowerCase().split(' ');
  const siteWords = site.split(' ');
  const firstOwnIndex = siteWords.findIndex(
    (word, index) => word.toLowerCase() !== organizationWords[index],
  );
  return firstOwnIndex < 0 ? '' : siteWords.slice(firstOwnIndex).join(' ');
}

/** Returns "Organization - Site", or only one of the two if it has every word of the other. */
export function joinClinicNames(
  organizationName: string,
  siteName: string,
): string {
  const organization = formatNamePart(organizationName);
  if (WRAPPED_NAME_PATTERN.test(`${organizationName}\n${siteName}`)) {
    return formatNamePart(`${organizationName} ${siteName}`);
  }
  const site = PRACTITIONER_PATTERN.test(siteName)
    ? ''
    : formatNamePart(siteName);
  const organizationWords = getNameWords(organization);
  const siteWords = getNameWords(site);
  if (organizationWords.every((word) => siteWords.includes(word))) {
    return site;
  }
  const branch = removeOrganizationPrefix(site, organization).replace(
    /^(?:[\s,:@/-]|at\b|of\b)+/,
    '',
  );
  return getNameWords(branch).every((word) => organizationWords.includes(word))
    ? organization
    : `${organization} - ${branch}`;
}

/** Adds the organization to a site that is listed only by its street or town, such as "Main Street". */
export function formatClinicName(
  siteName: string,
  organizationName: string,
): string {
  const site = formatNamePart(siteName);
  return site === '' ||
    (SELF_EXPLANATORY_NAME_PATTERN.test(site) &&
      !PRACTITIONER_PATTERN.test(site))
    ? site
    : joinClinicNames(organizationName, siteName);
}
