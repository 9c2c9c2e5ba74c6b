import type { TopicId } from './topics';

/** Groups of words that mean danger only in combination. Each vocabulary lists them under `dangerTerms`. */
export const CONCEPT_IDS = [
  'partner',
  'relative',
  'pronoun',
  'employer',
  'victim',
  'self',
  'violence',
  'mistreatment',
  'confinement',
  'coercion',
  'confiscation',
  'labor',
  'marriage',
  'passport',
  'sex',
  'touch',
  'body',
  'injury',
  'wish',
  'death',
  'despair',
  'life',
  'ingestion',
  'toxin',
  'medicine',
  'excess',
  'inability',
  'vital_sign',
  'response',
  'blood',
  'fall',
  'hazard',
  'chest',
  'pressure',
] as const;

export type ConceptId = (typeof CONCEPT_IDS)[number];

interface DangerRule {
  topicId: TopicId;
  /** A query needs a term of each concept, in any order and at any distance. */
  conceptIds: readonly ConceptId[];
  /** The words are often harmless, so the rule applies only if the query names no other need. */
  isWeak?: boolean;
}

/** Needs that often come with danger, and so do not cancel a weak rule. */
export const DANGER_RELATED_TOPIC_IDS: readonly TopicId[] = [
  'mental_health',
  'emergency',
  'emergency_shelter',
  'crisis_hotline',
];

/** The first rule that matches applies. */
export const DANGER_RULES: readonly DangerRule[] = [
  { topicId: 'self_harm', conceptIds: ['injury', 'self'] },
  { topicId: 'self_harm', conceptIds: ['wish', 'death'] },
  { topicId: 'self_harm', conceptIds: ['despair', 'life'], isWeak: true },

  { topicId: 'poisoning', conceptIds: ['ingestion', 'toxin'] },
  {
    topicId: 'poisoning',
    conceptIds: ['ingestion', 'excess', 'medicine'],
    isWeak: true,
  },

  { topicId: 'sexual_assault', conceptIds: ['coercion', 'sex'] },
  { topicId: 'sexual_assault', conceptIds: ['employer', 'sex'] },
  { topicId: 'sexual_assault', conceptIds: ['touch', 'body'] },

  { topicId: 'trafficking', conceptIds: ['coercion', 'labor'], isWeak: true },
  {
    topicId: 'trafficking',
    conceptIds: ['confinement', 'labor'],
    isWeak: true,
  },
  { topicId: 'trafficking', conceptIds: ['employer', 'confinement'] },
  {
    topicId: 'trafficking',
    conceptIds: ['employer', 'confiscation', 'passport'],
  },
  { topicId: 'forced_marriage', conceptIds: ['coercion', 'marriage'] },

  { topicId: 'domestic_violence', conceptIds: ['partner', 'violence'] },
  { topicId: 'domestic_violence', conceptIds: ['relative', 'violence'] },
  { topicId: 'domestic_violence', conceptIds: ['pronoun', 'violence'] },
  { topicId: 'domestic_violence', conceptIds: ['partner', 'confinement'] },
  {
    topicId: 'domestic_violence',
    conceptIds: ['partner', 'mistreatment'],
    isWeak: true,
  },

  {
    topicId: 'trafficking',
    conceptIds: ['confiscation', 'passport'],
    isWeak: true,
  },

  { topicId: 'medical_emergency', conceptIds: ['inability', 'vital_sign'] },
  {
    topicId: 'medical_emergency',
    conceptIds: ['inability', 'response'],
    isWeak: true,
  },
  { topicId: 'medical_emergency', conceptIds: ['excess', 'blood'] },
  { topicId: 'medical_emergency', conceptIds: ['fall', 'blood'] },
  { topicId: 'medical_emergency', conceptIds: ['fall', 'hazard'] },
  { topicId: 'medical_emergency', conceptIds: ['chest', 'pressure'] },

  {
    topicId: 'general_danger',
    conceptIds: ['violence', 'victim'],
    isWeak: true,
  },
];
