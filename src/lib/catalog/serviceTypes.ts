import { type Language, LOCALES } from '@/lib/i18n/languages';

import type { CategoryId } from './categories';

export const CATEGORY_ID_BY_SERVICE_TYPE = {
  community_center: 'community',
  cultural_association: 'community',
  family_support: 'community',
  interpretation: 'community',
  public_library: 'community',
  transportation: 'community',
  job_search: 'jobs',
  job_training: 'jobs',
  workers_rights: 'jobs',
  tax_assistance: 'jobs',
  primary_care: 'health',
  dental_care: 'health',
  mental_health: 'health',
  substance_use: 'health',
  health_insurance: 'health',
  immigration_lawyer: 'legal',
  immigration_legal_help: 'legal',
  deportation_defense: 'legal',
  civil_legal_aid: 'legal',
  rights_information: 'legal',
  immigration_court: 'legal',
  english_classes: 'education',
  adult_education: 'education',
  school_enrollment: 'education',
  food_bank: 'housing_food',
  food_pantry: 'housing_food',
  hot_meals: 'housing_food',
  wic: 'housing_food',
  clothing: 'housing_food',
  housing_assistance: 'housing_food',
  utility_assistance: 'housing_food',
  public_benefits: 'housing_food',
  refugee_resettlement: 'resettlement',
  asylum_assistance: 'resettlement',
  immigration_applications: 'immigration',
  citizenship_assistance: 'immigration',
  consular_services: 'immigration',
  detention_information: 'immigration',
  early_childhood: 'youth',
  youth_programs: 'youth',
  children_legal_aid: 'youth',
  crisis_hotline: 'emergency',
  domestic_violence: 'emergency',
  victim_support: 'emergency',
  child_abuse_support: 'emergency',
  emergency_shelter: 'emergency',
  emergency_assistance: 'emergency',
} as const satisfies Record<string, CategoryId>;

export type ServiceTypeId = keyof typeof CATEGORY_ID_BY_SERVICE_TYPE;

interface ServiceTypeText {
  label: string;
  /** Stands in for the description of a resource that has none. */
  sentence: string;
}

export function isServiceTypeId(value: unknown): value is ServiceTypeId {
  return (
    typeof value === 'string' &&
    Object.hasOwn(CATEGORY_ID_BY_SERVICE_TYPE, value)
  );
}

export const SERVICE_TYPE_IDS: ServiceTypeId[] = Object.keys(
  CATEGORY_ID_BY_SERVICE_TYPE,
).filter(isServiceTypeId);

export function filterServiceTypesByCategory(
  serviceTypeIds: readonly ServiceTypeId[],
  categoryIds: readonly CategoryId[],
): ServiceTypeId[] {
  return serviceTypeIds.filter((id) =>
    categoryIds.includes(CATEGORY_ID_BY_SERVICE_TYPE[id]),
  );
}

export function getServiceTypeText(
  serviceTypeId: ServiceTypeId,
  language: Language,
): ServiceTypeText {
  return LOCALES[language].loadTexts().serviceTypes[serviceTypeId];
}
