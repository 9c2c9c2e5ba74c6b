import type { SkipReason } from './types';
import { splitWords } from '../rows/nameWords';

/** Applies to a folded name that matches `pattern` and not `exception`. */
export interface NameRule {
  reason: SkipReason;
  pattern: RegExp;
  exception?: RegExp;
}

/** Returns a pattern for any of `alternatives` as whole words. */
export function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}

/** Towns and streets whose names contain a word that the rules look for. */
const TOPONYM_PATTERN = createWordPattern(
  'shelter (?:cove|island|rock)|college (?:hill|park|place|station)',
  '(?:academy|college|school) (?:ave|avenue|blvd|rd|road|st|street|way)',
  '(?:court|fire|oregon|white) house|house springs|(?:deer|medicine|red) lodge|warehouse point',
);

export const SHELTER_NAME_RULE: NameRule = {
  reason: 'domestic-violence site or shelter',
  pattern: createWordPattern(
    'shelter\\w*|albergue|abused|battered|domestic|dv|violence|victims?|survivors?|ywca',
    'safe ?(?:harbor|haven|home|house|place|space)|family justice|child(?:rens)? advocacy',
  ),
};

export const JAIL_NAME_RULE: NameRule = {
  reason: 'jail or prison',
  pattern: createWordPattern(
    'jail|prison|correction(?:al|s)?|detention|inmates?|justice center',
    'juvenile|penitentiary|probation|re ?entry',
  ),
};

export const SCHOOL_NAME_RULE: NameRule = {
  reason: 'school',
  // A name that starts with "SCH" has its owner's initials.
  pattern: createWordPattern(
    '(?:high|pre)?schools?|(?<!^)schl?|elem|elementary|academy|escuela|head ?start|students?',
    'sbhc|sb health|sch based|hs|csd|isd|usd|(?:jr|junior|senior) high|early (?:childhood|learning)',
  ),
};

/** The publishers' own site types miss many of these, so names are checked too. */
export const COMMON_NAME_RULES: NameRule[] = [
  SHELTER_NAME_RULE,
  JAIL_NAME_RULE,
  {
    reason: 'administrative or storage site',
    pattern: createWordPattern(
      'admin|administration|administrative|billing|call center',
      'corporate (?:headquarters|offices?)|storage|warehouse',
    ),
    // "Dental Clinic and Administration" serves the public.
    exception: createWordPattern(
      'and|behavioral|branch|dental|medical|medicine',
    ),
  },
  {
    reason: 'closed',
    pattern: createWordPattern('closed|decommission(?:ed)?'),
  },
];

/** Returns the reason not to list a site called `name`, or undefined if there is none. */
export function findSkipReasonByName(
  name: string,
  rules: NameRule[],
): SkipReason | undefined {
  const foldedName = splitWords(name.replace(/[&/]/g, ' and '))
    .join(' ')
    .replace(TOPONYM_PATTERN, '');
  return rules.find(
    ({ pattern, exception }) =>
      pattern.test(foldedName) && !exception?.test(foldedName),
  )?.reason;
}
