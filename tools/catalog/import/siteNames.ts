import { foldText } from '@/lib/search/text/foldText';

import type { SkipReason } from './types';

/** A reason to skip a site, and a pattern that finds it in a folded name. */
export type NameRule = [reason: SkipReason, pattern: RegExp];

/** Returns a pattern for any of `alternatives` as whole words. */
export function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}

/** Towns and streets whose names contain a word that the rules look for. */
const PLACE_NAME_PATTERN = createWordPattern(
  'shelter (?:cove|island|rock)',
  '(?:academy|school) (?:ave|avenue|blvd|rd|road|st|street)',
  '(?:court|fire|white) house',
);

const SERVICE_WORDS =
  'and|behavioral|branch|clinic|clinical|dental|medical|medicine|service';

/** The publishers' own site types miss many of these, so names are checked too. */
const COMMON_RULES: NameRule[] = [
  [
    'domestic-violence site, shelter or residence',
    createWordPattern(
      'shelters?|albergue|battered|domestic|dv|violence|victims?|survivors?|ywca',
      'safe ?(?:harbor|haven|home|house|place|space)|family justice|child(?:rens)? advocacy',
    ),
  ],
  [
    'jail or prison',
    createWordPattern(
      'jail|prison|correction(?:al|s)?|detention|inmates?|juvenile|penitentiary|probation|re ?entry|justice center',
    ),
  ],
  [
    'school',
    createWordPattern(
      '(?:high|pre)?schools?|schl?|elem|elementary|academy|escuela|head ?start|students?',
      'sbhc|sb health|hs|isd|usd|(?:jr|junior|senior) high|early (?:childhood|learning)',
    ),
  ],
  [
    'administrative or storage site',
    // "Dental Clinic and Administration" serves the public; "Administrative Annex" does not.
    new RegExp(
      `^(?!.*\\b(?:${SERVICE_WORDS})\\b).*\\badmin(?:istration|istrative)?\\b|\\b(?:billing|call center|corporate (?:headquarters|offices?)|storage|warehouse)\\b`,
    ),
  ],
];

/** Returns why a site called `name` is no place to send a member of the public, if it is not. */
export function findSkipReasonByName(
  name: string,
  publisherRules: NameRule[],
): SkipReason | undefined {
  const foldedName = foldText(name.replace(/[&/]/g, ' and ')).replace(
    PLACE_NAME_PATTERN,
    '',
  );
  return [...COMMON_RULES, ...publisherRules].find(([, pattern]) =>
    pattern.test(foldedName),
  )?.[0];
}
