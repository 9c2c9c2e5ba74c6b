import type { CategoryId } from '@/lib/catalog/categories';
import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';
import type { Language } from '@/lib/i18n/languages';
import type { GuideColor } from '@/lib/theme/guideColors';

/** The sections of the Guides tab, in order. The Emergency screen lists `urgent`. */
export const GUIDE_GROUP_IDS = ['urgent', 'case', 'daily_life'] as const;

type GuideGroupId = (typeof GUIDE_GROUP_IDS)[number];

/** The buttons that a guide can have above its steps. */
export const GUIDE_ACTIONS = ['rights_card', 'call_911'] as const;

type GuideAction = (typeof GUIDE_ACTIONS)[number];

export interface GuideStep {
  /** A short command. */
  title: string;
  text: string;
}

/** A whole guide in one language. */
export interface GuideText {
  title: string;
  /** An ISO 8601 timestamp. */
  updatedAt: string;
  steps: GuideStep[];
}

/** A validated record of the feed's `guides` list. */
export interface Guide {
  id: string;
  groupId: GuideGroupId;
  /** A MaterialCommunityIcons glyph name. */
  icon: string;
  color: GuideColor;
  /** One glyph name for each step. */
  stepIcons: string[];
  /** The step that search shows. */
  keyStepIndex: number;
  action?: GuideAction;
  /** The categories whose lists offer the guide. */
  categoryIds: CategoryId[];
  /** Select the offices under "Who can help". */
  serviceTypeIds: ServiceTypeId[];
  /** Select the statewide and nationwide lines under "Who can help", most relevant first. */
  topicIds: string[];
  /** English citations. */
  sources: string[];
  texts: { en: GuideText } & Partial<Record<Language, GuideText>>;
}
