import type { TopicId } from './topics';

/** The topics that each guide answers. Of several that a query has, the first here decides. */
const GUIDE_TOPICS: readonly [guideId: string, topicIds: TopicId[]][] = [
  [
    'abuse',
    [
      'domestic_violence',
      'forced_marriage',
      'sexual_assault',
      'trafficking',
      'child_abuse',
      'victim_visa',
    ],
  ],
  ['family-plan', ['family_plan']],
  ['scams', ['scams']],
  ['moving', ['address_change']],
  ['detained', ['detained_relative', 'detention_information', 'bond']],
  ['stopped-by-officers', ['officer_stop']],
  [
    'work-rights',
    ['workers_rights', 'unpaid_wages', 'work_safety', 'job_discrimination'],
  ],
  ['renting', ['eviction', 'tenant_problem']],
  ['immigration-court', ['court_date', 'immigration_court']],
  ['ice-at-door', ['immigration_enforcement']],
  ['asylum', ['asylum_assistance']],
  ['immigration-court', ['deportation_defense']],
  ['school-enrollment', ['school_enrollment', 'special_education']],
  ['refugee-first-year', ['refugee_resettlement', 'context_refugee']],
  [
    'health-care',
    [
      'health_insurance',
      'children_insurance',
      'health',
      'primary_care',
      'pregnancy',
      'medicine',
    ],
  ],
  [
    'food-and-benefits',
    ['food_stamps', 'public_benefits', 'wic', 'food', 'baby_supplies'],
  ],
  ['renting', ['housing_assistance']],
  ['stopped-by-officers', ['rights_information']],
];

export function findGuideId(topicIds: readonly TopicId[]): string | null {
  const entry = GUIDE_TOPICS.find(([, ids]) =>
    ids.some((id) => topicIds.includes(id)),
  );
  return entry?.[0] ?? null;
}
