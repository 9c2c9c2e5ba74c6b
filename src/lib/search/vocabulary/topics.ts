import type { Topic } from './types';

/**
 * What users search for. Each language's vocabulary maps keywords to these ids.
 *
 * Results are sorted by distance, not relevance, so a topic's service types all
 * belong to one category: a type from another would displace the best matches.
 */
export const TOPICS = {
  // Community
  community: { categoryIds: ['community'] },
  community_center: {
    serviceTypeIds: ['community_center', 'cultural_association'],
  },
  cultural_association: {
    serviceTypeIds: ['cultural_association', 'community_center'],
  },
  faith_community: {
    serviceTypeIds: ['cultural_association', 'community_center'],
  },
  family_support: { serviceTypeIds: ['family_support'] },
  interpretation: { serviceTypeIds: ['interpretation'] },
  public_library: { serviceTypeIds: ['public_library'] },
  computers_internet: {
    serviceTypeIds: ['public_library', 'community_center'],
  },
  seniors: { serviceTypeIds: ['community_center', 'family_support'] },
  disability: {
    serviceTypeIds: ['family_support'],
    resourceIds: ['us-parent-centers'],
  },
  transportation: {
    serviceTypeIds: ['family_support'],
    resourceIds: ['us-211'],
  },
  identification: {
    serviceTypeIds: ['family_support', 'community_center'],
    resourceIds: ['us-usahello'],
  },
  taxes_banking: {
    serviceTypeIds: ['family_support', 'community_center'],
    resourceIds: ['us-211'],
  },
  lgbtq: {
    serviceTypeIds: ['community_center'],
    resourceIds: ['us-immigration-equality', 'us-trevor'],
  },

  // Jobs
  jobs: { categoryIds: ['jobs'] },
  job_search: {
    serviceTypeIds: ['job_search'],
    resourceIds: ['us-careeronestop'],
  },
  job_training: {
    serviceTypeIds: ['job_training'],
    resourceIds: ['us-careeronestop'],
  },
  professional_career: {
    serviceTypeIds: ['job_training', 'job_search'],
    resourceIds: ['us-upwardly-global'],
  },
  small_business: { serviceTypeIds: ['job_training'] },
  workers_rights: { serviceTypeIds: ['workers_rights'] },
  tax_assistance: { serviceTypeIds: ['tax_assistance'] },
  unpaid_wages: {
    serviceTypeIds: ['workers_rights'],
    resourceIds: ['us-unpaid-wages'],
  },
  work_safety: {
    serviceTypeIds: ['workers_rights'],
    resourceIds: ['us-work-safety'],
  },
  job_discrimination: {
    serviceTypeIds: ['workers_rights'],
    resourceIds: ['us-job-discrimination'],
  },

  // Healthcare
  health: { categoryIds: ['health'] },
  primary_care: {
    serviceTypeIds: ['primary_care'],
    resourceIds: ['us-find-health-center'],
  },
  dental_care: {
    serviceTypeIds: ['dental_care'],
    resourceIds: ['us-find-health-center'],
  },
  mental_health: {
    serviceTypeIds: ['mental_health'],
    resourceIds: ['us-nami'],
  },
  substance_use: { serviceTypeIds: ['substance_use'] },
  addiction: { serviceTypeIds: ['mental_health'], resourceIds: ['us-988'] },
  // Community health centers enroll patients and treat the uninsured.
  health_insurance: {
    serviceTypeIds: ['health_insurance', 'primary_care'],
    resourceIds: ['us-health-insurance'],
  },
  children_insurance: {
    serviceTypeIds: ['health_insurance', 'primary_care'],
    resourceIds: ['us-children-insurance'],
  },
  pregnancy: {
    serviceTypeIds: ['primary_care'],
    resourceIds: ['us-find-health-center', 'us-wic'],
  },
  medicine: {
    serviceTypeIds: ['primary_care'],
    resourceIds: ['us-find-health-center'],
  },
  vaccines: {
    serviceTypeIds: ['primary_care'],
    resourceIds: ['us-find-health-center'],
  },
  eye_care: {
    serviceTypeIds: ['primary_care'],
    resourceIds: ['us-find-health-center'],
  },

  // Lawyers and rights
  legal: { categoryIds: ['legal'] },
  lawyer: {
    serviceTypeIds: [
      'immigration_lawyer',
      'civil_legal_aid',
      'deportation_defense',
    ],
    resourceIds: ['us-immigration-law-help', 'us-pro-bono-list', 'us-lawhelp'],
  },
  immigration_lawyer: {
    serviceTypeIds: ['immigration_lawyer'],
    resourceIds: ['us-immigration-law-help', 'us-pro-bono-list'],
  },
  immigration_legal_help: { serviceTypeIds: ['immigration_legal_help'] },
  deportation_defense: {
    serviceTypeIds: ['deportation_defense'],
    resourceIds: ['us-pro-bono-list', 'us-know-your-rights'],
  },
  immigration_enforcement: {
    serviceTypeIds: ['deportation_defense', 'rights_information'],
    resourceIds: ['us-know-your-rights', 'us-detainee-locator'],
  },
  detained_relative: {
    serviceTypeIds: ['deportation_defense'],
    resourceIds: ['us-detainee-locator', 'us-pro-bono-list', 'us-bond-funds'],
  },
  bond: {
    serviceTypeIds: ['deportation_defense'],
    resourceIds: ['us-bond-funds'],
  },
  immigration_court: {
    serviceTypeIds: ['immigration_court', 'deportation_defense'],
    resourceIds: ['us-court-case-line', 'us-pro-bono-list', 'us-court-forms'],
  },
  court_date: {
    serviceTypeIds: ['immigration_court', 'deportation_defense'],
    resourceIds: ['us-court-case-line'],
    isAnsweredRemotely: true,
  },
  civil_legal_aid: {
    serviceTypeIds: ['civil_legal_aid'],
    resourceIds: ['us-lawhelp'],
  },
  rights_information: {
    serviceTypeIds: ['rights_information'],
    resourceIds: ['us-know-your-rights'],
  },
  scams: {
    serviceTypeIds: ['rights_information', 'civil_legal_aid'],
    resourceIds: ['us-scams'],
  },

  // Education and English
  education: { categoryIds: ['education'] },
  english_classes: {
    serviceTypeIds: ['english_classes'],
    resourceIds: ['us-usa-learns', 'us-literacy-directory'],
  },
  adult_education: {
    serviceTypeIds: ['adult_education'],
    resourceIds: ['us-literacy-directory'],
  },
  college: { serviceTypeIds: ['adult_education'] },

  // Housing and food
  housing_food: { categoryIds: ['housing_food'] },
  food: {
    serviceTypeIds: ['food_pantry', 'food_bank'],
    resourceIds: ['us-find-food-bank'],
  },
  food_bank: {
    serviceTypeIds: ['food_bank', 'food_pantry'],
    resourceIds: ['us-find-food-bank'],
  },
  food_pantry: {
    serviceTypeIds: ['food_pantry', 'food_bank'],
    resourceIds: ['us-find-food-bank'],
  },
  // Food banks and pantries also take SNAP applications.
  food_stamps: {
    serviceTypeIds: ['public_benefits', 'food_bank', 'food_pantry'],
  },
  hot_meals: { serviceTypeIds: ['hot_meals'] },
  wic: { serviceTypeIds: ['wic'] },
  clothing: { serviceTypeIds: ['clothing'] },
  baby_supplies: {
    serviceTypeIds: ['food_pantry', 'public_benefits'],
    resourceIds: ['us-wic'],
  },
  housing_assistance: {
    serviceTypeIds: ['housing_assistance'],
    resourceIds: ['us-housing-counselor', 'us-211'],
  },
  eviction: {
    serviceTypeIds: ['housing_assistance'],
    resourceIds: ['us-housing-counselor', 'us-lawhelp'],
  },
  utility_assistance: {
    serviceTypeIds: ['utility_assistance'],
    resourceIds: ['us-energy-bills'],
  },
  public_benefits: {
    serviceTypeIds: ['public_benefits', 'utility_assistance'],
    resourceIds: ['us-211'],
  },
  clothes_furniture: {
    serviceTypeIds: ['food_pantry', 'housing_assistance'],
    resourceIds: ['us-211'],
  },

  // Resettlement and asylum
  resettlement: { categoryIds: ['resettlement'] },
  refugee_resettlement: {
    serviceTypeIds: ['refugee_resettlement'],
    resourceIds: ['us-refugee-coordinators'],
  },
  asylum_assistance: {
    serviceTypeIds: ['asylum_assistance'],
    resourceIds: ['us-asap', 'us-asylum-rules'],
  },

  // Citizenship and immigration
  immigration: { categoryIds: ['immigration'] },
  immigration_applications: {
    serviceTypeIds: ['immigration_applications'],
    resourceIds: ['us-uscis-contact'],
  },
  citizenship_assistance: {
    serviceTypeIds: ['citizenship_assistance'],
    resourceIds: ['us-citizenship-test'],
  },
  consular_services: { serviceTypeIds: ['consular_services'] },
  work_permit: {
    serviceTypeIds: ['immigration_applications'],
    resourceIds: ['us-work-permit'],
  },
  green_card: {
    serviceTypeIds: ['immigration_applications'],
    resourceIds: ['us-uscis-contact'],
  },
  family_reunification: {
    serviceTypeIds: ['immigration_applications'],
    resourceIds: ['us-immigration-law-help'],
  },
  address_change: {
    serviceTypeIds: ['immigration_applications'],
    resourceIds: ['us-address-change', 'us-court-forms'],
  },

  // Children and youth
  youth: { categoryIds: ['youth'] },
  early_childhood: { serviceTypeIds: ['early_childhood'] },
  youth_programs: { serviceTypeIds: ['youth_programs'] },
  school_enrollment: { serviceTypeIds: ['youth_programs', 'early_childhood'] },
  special_education: {
    serviceTypeIds: ['youth_programs', 'early_childhood'],
    resourceIds: ['us-parent-centers'],
  },
  children_legal_aid: {
    serviceTypeIds: ['children_legal_aid'],
    resourceIds: ['us-kind'],
  },
  unaccompanied_child: {
    serviceTypeIds: ['children_legal_aid'],
    resourceIds: ['us-kind', 'us-orr-call-center'],
  },

  // Emergency help
  emergency: { categoryIds: ['emergency'] },
  crisis_hotline: {
    serviceTypeIds: ['crisis_hotline'],
    resourceIds: ['us-988'],
  },
  victim_support: { serviceTypeIds: ['victim_support'] },
  child_abuse_support: { serviceTypeIds: ['child_abuse_support'] },
  emergency_shelter: {
    serviceTypeIds: ['emergency_shelter'],
    resourceIds: ['us-211'],
  },
  emergency_assistance: {
    serviceTypeIds: ['emergency_assistance'],
    resourceIds: ['us-211'],
  },

  // Danger, in the order of their hotlines in the results.
  self_harm: {
    serviceTypeIds: ['crisis_hotline'],
    resourceIds: ['us-988'],
    isDanger: true,
  },
  poisoning: {
    serviceTypeIds: ['crisis_hotline'],
    resourceIds: ['us-poison'],
    isDanger: true,
  },
  sexual_assault: {
    serviceTypeIds: ['crisis_hotline', 'domestic_violence'],
    resourceIds: ['us-sexual-assault'],
    isDanger: true,
  },
  trafficking: {
    serviceTypeIds: ['crisis_hotline', 'emergency_shelter'],
    resourceIds: ['us-trafficking'],
    isDanger: true,
  },
  domestic_violence: {
    serviceTypeIds: [
      'domestic_violence',
      'emergency_shelter',
      'crisis_hotline',
    ],
    resourceIds: ['us-domestic-violence'],
    isDanger: true,
  },
  forced_marriage: {
    serviceTypeIds: ['domestic_violence', 'crisis_hotline'],
    resourceIds: ['us-domestic-violence', 'us-tahirih'],
    isDanger: true,
  },
  child_abuse: {
    serviceTypeIds: ['crisis_hotline', 'domestic_violence'],
    resourceIds: ['us-domestic-violence'],
    isDanger: true,
  },
  // No hotline replaces 911 for these two topics, so they name no resource.
  medical_emergency: { serviceTypeIds: ['crisis_hotline'], isDanger: true },
  general_danger: { serviceTypeIds: ['crisis_hotline'], isDanger: true },

  // Context, in order of precedence.
  // Words that are figurative beside a need: "danger of eviction".
  context_danger: {
    serviceTypeIds: ['crisis_hotline'],
    isDanger: true,
    isContext: true,
  },
  context_job_loss: {
    serviceTypeIds: ['job_search'],
    resourceIds: ['us-careeronestop'],
    isContext: true,
  },
  context_law: { categoryIds: ['legal'], isContext: true },
  context_body: {
    serviceTypeIds: ['primary_care'],
    resourceIds: ['us-find-health-center'],
    isContext: true,
  },
  context_work: { categoryIds: ['jobs'], isContext: true },
  context_no_english: {
    serviceTypeIds: ['english_classes'],
    resourceIds: ['us-usa-learns', 'us-literacy-directory'],
    isContext: true,
  },
  context_learning: { categoryIds: ['education'], isContext: true },
  context_food: {
    serviceTypeIds: ['food_pantry', 'food_bank'],
    resourceIds: ['us-find-food-bank'],
    isContext: true,
  },
  context_home: { serviceTypeIds: ['housing_assistance'], isContext: true },
  context_refugee: {
    serviceTypeIds: ['refugee_resettlement'],
    resourceIds: ['us-refugee-coordinators'],
    isContext: true,
  },
  context_money: {
    serviceTypeIds: [
      'public_benefits',
      'utility_assistance',
      'housing_assistance',
    ],
    isContext: true,
  },
  context_urgent: { categoryIds: ['emergency'], isContext: true },
  context_child: { categoryIds: ['youth'], isContext: true },
  // Follows `context_child`, as the education category is for adults.
  context_school: { categoryIds: ['education'], isContext: true },
  context_immigrant: { categoryIds: ['immigration'], isContext: true },
  context_origin: {
    serviceTypeIds: ['cultural_association', 'community_center'],
    isContext: true,
    isProperNoun: true,
  },
  context_woman: {
    serviceTypeIds: ['family_support', 'community_center'],
    isContext: true,
  },
  context_family: { serviceTypeIds: ['family_support'], isContext: true },
  context_organization: {
    serviceTypeIds: [
      'community_center',
      'cultural_association',
      'family_support',
    ],
    isContext: true,
  },
  context_help: {
    serviceTypeIds: ['emergency_assistance', 'crisis_hotline'],
    resourceIds: ['us-211'],
    isContext: true,
  },
} as const satisfies Record<string, Topic>;

export type TopicId = keyof typeof TOPICS;

// The filter removes nothing; it narrows the type of the keys with no cast.
export const TOPIC_IDS = Object.keys(TOPICS).filter((id): id is TopicId =>
  Object.hasOwn(TOPICS, id),
);
