import type { CategoryId } from '@/lib/catalog/categories';
import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';

/** Something that a user asks for. The lines made for it list its id in `Resource.topicIds`. */
export interface Topic {
  /** A resource with any of these matches. The first gives the topic its category. */
  serviceTypeIds?: readonly ServiceTypeId[];
  /** A resource in any of these categories matches. */
  categoryIds?: readonly CategoryId[];
  /** The topic yields to a more specific one of its category. */
  isGeneral?: boolean;
  /** 911 and the lines made for the topic come before every other result. */
  isDanger?: boolean;
  /** The line made for the topic answers the question itself, so it comes before local results. */
  isAnsweredRemotely?: boolean;
  /**
   * Words that usually describe who asks or the setting ("my son", "at work").
   * The topic applies only if the query names no need. Of several, the first in TOPICS applies.
   */
  isContext?: boolean;
  /** Nationalities and countries. They may be in an organization's name, and are no US town. */
  isProperNoun?: boolean;
}

/** Each language's vocabulary maps keywords to these ids. */
export const TOPICS = {
  // Community
  community: { categoryIds: ['community'], isGeneral: true },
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
  disability: { serviceTypeIds: ['family_support'] },
  transportation: { serviceTypeIds: ['transportation', 'family_support'] },
  identification: { serviceTypeIds: ['family_support', 'community_center'] },
  banking: { serviceTypeIds: ['family_support', 'community_center'] },
  lgbtq: { serviceTypeIds: ['community_center'] },

  // Jobs
  jobs: { categoryIds: ['jobs'], isGeneral: true },
  job_search: { serviceTypeIds: ['job_search'] },
  job_training: { serviceTypeIds: ['job_training'] },
  professional_career: { serviceTypeIds: ['job_training', 'job_search'] },
  small_business: { serviceTypeIds: ['job_training'] },
  workers_rights: { serviceTypeIds: ['workers_rights'] },
  tax_assistance: { serviceTypeIds: ['tax_assistance'] },
  unpaid_wages: { serviceTypeIds: ['workers_rights'] },
  work_safety: { serviceTypeIds: ['workers_rights'] },
  job_discrimination: { serviceTypeIds: ['workers_rights'] },

  // Healthcare
  health: { categoryIds: ['health'], isGeneral: true },
  primary_care: { serviceTypeIds: ['primary_care'], isGeneral: true },
  dental_care: { serviceTypeIds: ['dental_care'] },
  mental_health: { serviceTypeIds: ['mental_health'] },
  substance_use: { serviceTypeIds: ['substance_use', 'mental_health'] },
  // Community health centers enroll patients and treat the uninsured.
  health_insurance: { serviceTypeIds: ['health_insurance', 'primary_care'] },
  children_insurance: { serviceTypeIds: ['health_insurance', 'primary_care'] },
  pregnancy: { serviceTypeIds: ['primary_care'] },
  medicine: { serviceTypeIds: ['primary_care'] },
  vaccines: { serviceTypeIds: ['primary_care'] },
  eye_care: { serviceTypeIds: ['primary_care'] },

  // Lawyers and rights
  legal: { categoryIds: ['legal'], isGeneral: true },
  lawyer: {
    serviceTypeIds: [
      'immigration_lawyer',
      'immigration_legal_help',
      'civil_legal_aid',
      'deportation_defense',
    ],
    isGeneral: true,
  },
  immigration_lawyer: {
    serviceTypeIds: ['immigration_lawyer', 'immigration_legal_help'],
  },
  immigration_legal_help: {
    serviceTypeIds: ['immigration_legal_help', 'immigration_lawyer'],
  },
  deportation_defense: { serviceTypeIds: ['deportation_defense'] },
  immigration_enforcement: {
    serviceTypeIds: ['deportation_defense', 'rights_information'],
  },
  officer_stop: {
    serviceTypeIds: ['rights_information', 'deportation_defense'],
  },
  family_plan: {
    serviceTypeIds: [
      'civil_legal_aid',
      'deportation_defense',
      'rights_information',
    ],
  },
  detained_relative: { serviceTypeIds: ['deportation_defense'] },
  detention_information: {
    serviceTypeIds: ['deportation_defense', 'detention_information'],
  },
  bond: { serviceTypeIds: ['deportation_defense'] },
  immigration_court: {
    serviceTypeIds: ['immigration_court', 'deportation_defense'],
  },
  court_date: {
    serviceTypeIds: ['immigration_court', 'deportation_defense'],
    isAnsweredRemotely: true,
  },
  civil_legal_aid: { serviceTypeIds: ['civil_legal_aid'] },
  rights_information: {
    serviceTypeIds: ['rights_information'],
    isGeneral: true,
  },
  discrimination: { serviceTypeIds: ['rights_information', 'civil_legal_aid'] },
  scams: { serviceTypeIds: ['rights_information', 'civil_legal_aid'] },

  // Education and English
  education: { categoryIds: ['education'], isGeneral: true },
  english_classes: { serviceTypeIds: ['english_classes'] },
  adult_education: { serviceTypeIds: ['adult_education'] },
  college: { serviceTypeIds: ['adult_education'] },

  // Housing and food
  housing_food: { categoryIds: ['housing_food'], isGeneral: true },
  food: {
    serviceTypeIds: ['food_pantry', 'food_bank', 'hot_meals'],
    isGeneral: true,
  },
  food_bank: { serviceTypeIds: ['food_bank', 'food_pantry'] },
  food_pantry: { serviceTypeIds: ['food_pantry', 'food_bank'] },
  // Food banks and pantries also take SNAP applications.
  food_stamps: {
    serviceTypeIds: ['public_benefits', 'food_bank', 'food_pantry'],
  },
  hot_meals: { serviceTypeIds: ['hot_meals', 'food_pantry'] },
  wic: { serviceTypeIds: ['wic'] },
  clothing: { serviceTypeIds: ['clothing', 'emergency_assistance'] },
  baby_supplies: { serviceTypeIds: ['wic', 'food_pantry'] },
  housing_assistance: {
    serviceTypeIds: ['housing_assistance'],
    isGeneral: true,
  },
  eviction: { serviceTypeIds: ['housing_assistance', 'civil_legal_aid'] },
  tenant_problem: { serviceTypeIds: ['housing_assistance', 'civil_legal_aid'] },
  utility_assistance: { serviceTypeIds: ['utility_assistance'] },
  public_benefits: {
    serviceTypeIds: ['public_benefits', 'utility_assistance'],
  },
  household_goods: { serviceTypeIds: ['clothing', 'emergency_assistance'] },

  // Resettlement and asylum
  resettlement: { categoryIds: ['resettlement'], isGeneral: true },
  refugee_resettlement: { serviceTypeIds: ['refugee_resettlement'] },
  asylum_assistance: { serviceTypeIds: ['asylum_assistance'] },

  // Citizenship and immigration
  immigration: { categoryIds: ['immigration'], isGeneral: true },
  immigration_applications: { serviceTypeIds: ['immigration_applications'] },
  citizenship_assistance: { serviceTypeIds: ['citizenship_assistance'] },
  consular_services: { serviceTypeIds: ['consular_services'] },
  victim_visa: {
    serviceTypeIds: ['immigration_applications', 'immigration_lawyer'],
  },
  work_permit: { serviceTypeIds: ['immigration_applications'] },
  green_card: { serviceTypeIds: ['immigration_applications'] },
  family_reunification: { serviceTypeIds: ['immigration_applications'] },
  address_change: { serviceTypeIds: ['immigration_applications'] },

  // Children and youth
  youth: { categoryIds: ['youth'], isGeneral: true },
  early_childhood: { serviceTypeIds: ['early_childhood'] },
  youth_programs: { serviceTypeIds: ['youth_programs'] },
  school_enrollment: { serviceTypeIds: ['school_enrollment'] },
  special_education: {
    serviceTypeIds: ['youth_programs', 'early_childhood', 'school_enrollment'],
  },
  children_legal_aid: { serviceTypeIds: ['children_legal_aid'] },
  unaccompanied_child: { serviceTypeIds: ['children_legal_aid'] },

  // Emergency help
  emergency: { categoryIds: ['emergency'], isGeneral: true },
  crisis_hotline: { serviceTypeIds: ['crisis_hotline'] },
  victim_support: { serviceTypeIds: ['victim_support'] },
  child_abuse_support: { serviceTypeIds: ['child_abuse_support'] },
  emergency_shelter: { serviceTypeIds: ['emergency_shelter'] },
  emergency_assistance: { serviceTypeIds: ['emergency_assistance'] },

  // Danger, in the order of their hotlines in the results.
  self_harm: { isDanger: true },
  poisoning: { isDanger: true },
  sexual_assault: { serviceTypeIds: ['victim_support'], isDanger: true },
  trafficking: { serviceTypeIds: ['victim_support'], isDanger: true },
  domestic_violence: { serviceTypeIds: ['domestic_violence'], isDanger: true },
  forced_marriage: { serviceTypeIds: ['domestic_violence'], isDanger: true },
  child_abuse: { serviceTypeIds: ['child_abuse_support'], isDanger: true },
  // No hotline replaces 911 for these two topics.
  medical_emergency: { isDanger: true },
  general_danger: { isDanger: true },

  // Context, in order of precedence.
  // Words that are figurative beside a need: "danger of eviction".
  context_danger: { isDanger: true, isContext: true },
  context_job_loss: { serviceTypeIds: ['job_search'], isContext: true },
  context_law: { categoryIds: ['legal'], isContext: true },
  context_body: { serviceTypeIds: ['primary_care'], isContext: true },
  context_work: { categoryIds: ['jobs'], isContext: true },
  context_no_english: { serviceTypeIds: ['english_classes'], isContext: true },
  context_learning: { categoryIds: ['education'], isContext: true },
  context_food: {
    serviceTypeIds: ['food_pantry', 'food_bank'],
    isContext: true,
  },
  context_home: { serviceTypeIds: ['housing_assistance'], isContext: true },
  context_refugee: {
    serviceTypeIds: ['refugee_resettlement'],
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
  context_help: { serviceTypeIds: ['emergency_assistance'], isContext: true },
} satisfies Record<string, Topic>;
