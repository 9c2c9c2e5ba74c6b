import { fixCapitalization } from '../../capitalization';
import { formatStreet, selectPhone } from '../../formatCells';
import { createSiteKey } from '../../siteKey';
import {
  COMMON_NAME_RULES,
  createWordPattern,
  findSkipReasonByName,
  type NameRule,
  SCHOOL_NAME_RULE,
} from '../../siteNames';
import type { SkipReason } from '../../types';
import { splitCodes, translateCodes } from '../codes';
import { getEditionDateFromFileName } from '../editionYear';
import { defineSource } from '../types';
import { joinClinicNames } from './clinicNames';

const SERVICE_TYPE_BY_CODE = { MH: 'mental_health', SA: 'substance_use' };

const LANGUAGE_BY_CODE = {
  SP: 'es',
  F4: 'ar',
  F17: 'zh',
  F19: 'ht',
  F25: 'fa',
  F28: 'fr',
  F30: 'de',
  F31: 'el',
  F35: 'he',
  F36: 'hi',
  F37: 'hmn',
  F42: 'it',
  F43: 'ja',
  F47: 'ko',
  F66: 'pl',
  F67: 'pt',
  F70: 'ru',
  F81: 'tl',
  F92: 'vi',
};

const NAME_RULES: NameRule[] = [
  ...COMMON_NAME_RULES,
  SCHOOL_NAME_RULE,
  {
    reason: 'possible shelter or residence',
    pattern: createWordPattern('detox\\w*|housing|residence|residential'),
  },
  {
    reason: 'not open to everyone',
    // These programs take clients only by referral.
    pattern: createWordPattern(
      'act|assertive community|day treatment|forensic',
    ),
  },
];

/** The workbook's second sheet defines the codes. */
function findSkipReasonByCodes(codes: string[]): SkipReason | undefined {
  const hasAnyCode = (...expectedCodes: string[]): boolean =>
    expectedCodes.some((code) => codes.includes(code));

  if (!hasAnyCode('OP')) {
    return 'no service that the app lists';
  }
  if (hasAnyCode('PVTP')) {
    return 'for-profit or private';
  }
  // Veterans' affairs, the military, the Indian Health Service and tribal governments.
  if (hasAnyCode('VAMC', 'VAHC', 'DDF', 'IH', 'TBG')) {
    return 'not open to everyone';
  }
  if (hasAnyCode('RES', 'HI')) {
    return 'possible shelter or residence';
  }
  // A sliding scale, or payment assistance.
  return hasAnyCode('SS', 'PA') ? undefined : 'no help with the cost';
}

export const samhsaSource = defineSource({
  idPrefix: 'samhsa',
  source: 'samhsa',
  title: 'Low-cost mental health clinics (SAMHSA)',
  mainFile: {
    description:
      "the workbook of SAMHSA's National Directory of Mental Health Treatment Facilities",
    downloadUrl:
      'https://www.samhsa.gov/data/data-we-collect/n-sumhss-national-substance-use-and-mental-health-services-survey/national-directories',
    headings: [
      'service_code_info',
      'name1',
      'name2',
      'street1',
      'street2',
      'city',
      'state',
      'zip',
      'phone',
    ],
    optionalHeadings: ['intake1'],
    typicalRowCount: 8000,
  },
  maxAgeMonths: 24,
  getEditionDate: getEditionDateFromFileName,
  findSkipReason: ({ service_code_info: codeList, name1, name2 }) =>
    findSkipReasonByCodes(splitCodes(codeList)) ??
    findSkipReasonByName(`${name1} ${name2}`, NAME_RULES),
  convertRecord(record) {
    const codes = splitCodes(record.service_code_info);
    const street = formatStreet(record.street1, record.street2);
    const name = joinClinicNames(record.name1, record.name2);
    const isForChildrenOnly = codes.includes('CHLD') && !codes.includes('ADLT');
    // The directory lists only the languages that staff speak besides English.
    const otherLanguages = translateCodes(codes, LANGUAGE_BY_CODE);
    return {
      id: createSiteKey({ name: record.name1, street, zip: record.zip }),
      name:
        isForChildrenOnly && !/child|youth|adolescent|kids|teen/i.test(name)
          ? `${name} (for children and teens)`
          : name,
      service_types: translateCodes(codes, SERVICE_TYPE_BY_CODE),
      // A second line alone, such as a suite, is what remains of a withheld street.
      street: formatStreet(record.street1) && street,
      city: fixCapitalization(record.city),
      state: record.state,
      zip: record.zip,
      phone: selectPhone(record.phone, record.intake1),
      languages: otherLanguages && `en;${otherLanguages}`,
      cost: codes.includes('SS') ? 'sliding_scale' : '',
    };
  },
});
