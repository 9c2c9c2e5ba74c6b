import type { ConceptRule } from './concepts';
import type { TopicId } from './topics';

interface DangerRule extends ConceptRule {
  /** The words are often harmless, so the rule applies only if the query names no other need. */
  isWeak?: boolean;
}

/** Needs that often come with danger, and so do not cancel a weak rule. */
export const DANGER_RELATED_TOPIC_IDS: readonly TopicId[] = [
  'mental_health',
  'substance_use',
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
  { topicId: 'poisoning', conceptIds: ['eye', 'toxin'] },

  {
    topicId: 'poisoning',
    conceptIds: ['ingestion', 'excess', 'medicine'],
    isWeak: true,
  },

  { topicId: 'sexual_assault', conceptIds: ['coercion', 'sex'] },
  { topicId: 'sexual_assault', conceptIds: ['employer', 'sex'] },
  { topicId: 'sexual_assault', conceptIds: ['landlord', 'sex'] },
  { topicId: 'sexual_assault', conceptIds: ['touch', 'private_part'] },

  { topicId: 'trafficking', conceptIds: ['coercion', 'labor'], isWeak: true },
  {
    topicId: 'trafficking',
    conceptIds: ['confinement', 'labor'],
    unless: ['officer'],
    isWeak: true,
  },
  { topicId: 'trafficking', conceptIds: ['employer', 'confinement'] },
  {
    topicId: 'trafficking',
    conceptIds: ['employer', 'confiscation', 'passport'],
  },
  { topicId: 'forced_marriage', conceptIds: ['coercion', 'marriage'] },

  { topicId: 'domestic_violence', conceptIds: ['partner', 'violence'] },
  { topicId: 'domestic_violence', conceptIds: ['partner', 'weapon'] },
  { topicId: 'domestic_violence', conceptIds: ['relative', 'violence'] },
  { topicId: 'domestic_violence', conceptIds: ['pronoun', 'violence'] },
  {
    topicId: 'domestic_violence',
    conceptIds: ['partner', 'confinement'],
    unless: ['officer'],
  },
  {
    topicId: 'domestic_violence',
    conceptIds: ['partner', 'mistreatment'],
    unless: ['officer', 'deportation'],
    isWeak: true,
  },

  {
    topicId: 'trafficking',
    conceptIds: ['confiscation', 'passport'],
    unless: ['officer', 'police'],
    isWeak: true,
  },
  {
    topicId: 'trafficking',
    conceptIds: ['confinement'],
    unless: ['officer', 'police'],
    isWeak: true,
  },

  { topicId: 'medical_emergency', conceptIds: ['inability', 'vital_sign'] },
  {
    topicId: 'medical_emergency',
    conceptIds: ['inability', 'response'],
    unless: ['adviser', 'authority', 'landlord', 'employer', 'officer'],
  },
  {
    topicId: 'medical_emergency',
    conceptIds: ['warning_sign', 'warning_sign'],
  },
  {
    topicId: 'medical_emergency',
    conceptIds: ['warning_sign', 'inability', 'faculty'],
  },
  { topicId: 'medical_emergency', conceptIds: ['warning_sign', 'sudden'] },
  { topicId: 'medical_emergency', conceptIds: ['warning_sign', 'ingestion'] },
  { topicId: 'medical_emergency', conceptIds: ['warning_sign', 'fall'] },
  {
    topicId: 'medical_emergency',
    conceptIds: ['inability', 'faculty', 'limb'],
  },
  { topicId: 'medical_emergency', conceptIds: ['limb', 'wound'] },
  { topicId: 'medical_emergency', conceptIds: ['pregnancy', 'labor_sign'] },
  {
    topicId: 'medical_emergency',
    conceptIds: ['victim', 'body_of_water', 'inability'],
  },
  { topicId: 'medical_emergency', conceptIds: ['animal', 'bite'] },
  { topicId: 'medical_emergency', conceptIds: ['excess', 'blood'] },

  { topicId: 'medical_emergency', conceptIds: ['fall', 'blood'] },
  { topicId: 'medical_emergency', conceptIds: ['fall', 'hazard'] },
  {
    topicId: 'medical_emergency',
    conceptIds: ['fall', 'inability', 'faculty'],
  },
  { topicId: 'medical_emergency', conceptIds: ['chest', 'pressure'] },
  {
    topicId: 'medical_emergency',
    conceptIds: ['sudden', 'inability', 'faculty'],
  },
  { topicId: 'medical_emergency', conceptIds: ['sudden', 'stroke_sign'] },
  { topicId: 'medical_emergency', conceptIds: ['face', 'stroke_sign'] },
  { topicId: 'medical_emergency', conceptIds: ['airway', 'obstruction'] },
  { topicId: 'medical_emergency', conceptIds: ['scald', 'heat_source'] },
  {
    topicId: 'medical_emergency',
    conceptIds: ['vehicle', 'collision'],
    unless: ['adviser'],
  },

  { topicId: 'general_danger', conceptIds: ['smell', 'fumes'] },
  {
    topicId: 'general_danger',
    conceptIds: ['child', 'disappearance'],
    unless: ['officer'],
    isWeak: true,
  },
  {
    topicId: 'general_danger',
    conceptIds: ['relative', 'disappearance'],
    unless: ['officer'],
    isWeak: true,
  },
  {
    topicId: 'general_danger',
    conceptIds: ['stranger', 'intrusion'],
    unless: ['officer'],
  },
  {
    topicId: 'general_danger',
    conceptIds: ['abduction', 'child'],
    unless: ['officer', 'authority'],
    isWeak: true,
  },
  {
    topicId: 'general_danger',
    conceptIds: ['coercion', 'vehicle'],
    isWeak: true,
  },
  {
    topicId: 'general_danger',
    conceptIds: ['stranger', 'door', 'mistreatment'],
    unless: ['officer'],
  },
  { topicId: 'general_danger', conceptIds: ['stranger', 'weapon'] },

  {
    topicId: 'general_danger',
    conceptIds: ['stranger', 'violence'],
    isWeak: true,
  },
  { topicId: 'general_danger', conceptIds: ['weapon', 'victim'], isWeak: true },
  {
    topicId: 'general_danger',
    conceptIds: ['violence', 'victim'],
    isWeak: true,
  },
];
