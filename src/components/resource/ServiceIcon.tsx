import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';
import type { DisplayService } from '@/lib/format/displayService';

import { useCategoryDisplay } from './useCategoryDisplay';

export const SERVICE_TYPE_ICONS: Record<ServiceTypeId, IconName> = {
  community_center: 'account-group',
  cultural_association: 'earth',
  family_support: 'human-male-female-child',
  interpretation: 'translate',
  public_library: 'bookshelf',
  transportation: 'bus',
  job_search: 'briefcase-search',
  job_training: 'hammer-wrench',
  workers_rights: 'account-hard-hat',
  tax_assistance: 'calculator-variant',
  primary_care: 'stethoscope',
  dental_care: 'tooth',
  mental_health: 'head-heart',
  substance_use: 'sprout',
  health_insurance: 'shield-plus',
  immigration_lawyer: 'account-tie',
  immigration_legal_help: 'file-sign',
  deportation_defense: 'shield-account',
  civil_legal_aid: 'scale-balance',
  rights_information: 'book-information-variant',
  immigration_court: 'gavel',
  english_classes: 'alphabetical-variant',
  adult_education: 'school',
  school_enrollment: 'bag-personal',
  food_bank: 'basket',
  food_pantry: 'food-apple',
  hot_meals: 'pot-steam',
  wic: 'baby-bottle',
  clothing: 'tshirt-crew',
  housing_assistance: 'home-heart',
  utility_assistance: 'lightbulb-on',
  public_benefits: 'hand-coin',
  refugee_resettlement: 'hand-heart',
  asylum_assistance: 'shield-check',
  immigration_applications: 'file-document-edit',
  citizenship_assistance: 'flag',
  consular_services: 'passport',
  detention_information: 'account-search',
  early_childhood: 'teddy-bear',
  youth_programs: 'soccer',
  children_legal_aid: 'human-male-child',
  crisis_hotline: 'phone-in-talk',
  domestic_violence: 'shield-home',
  victim_support: 'account-heart',
  child_abuse_support: 'account-child',
  emergency_shelter: 'bed',
  emergency_assistance: 'lifebuoy',
};

/** The icon of a service type, in its category's color. */
export function ServiceIcon({
  service: { serviceTypeId, categoryId },
}: {
  service: DisplayService;
}): ReactElement {
  const category = useCategoryDisplay(categoryId);
  const icon = serviceTypeId
    ? SERVICE_TYPE_ICONS[serviceTypeId]
    : category.icon;
  return <IconTile icon={icon} size={44} solidColor={category.color} />;
}
