import { z } from 'zod';

import { acceptRecords } from '@/lib/catalog/acceptRecords';
import { isCategoryId } from '@/lib/catalog/categories';
import {
  ignoreInvalid,
  textSchema,
  timestampSchema,
} from '@/lib/catalog/fieldSchemas';
import { isServiceTypeId } from '@/lib/catalog/serviceTypes';
import { mapLanguages } from '@/lib/i18n/languages';
import { GUIDE_COLOR_NAMES } from '@/lib/theme/guideColors';

import {
  GUIDE_ID_PATTERN,
  MAX_GUIDE_COUNT,
  MAX_SOURCE_COUNT,
  MAX_STEP_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from './guideLimits';
import { type Guide, GUIDE_ACTIONS, GUIDE_GROUP_IDS } from './types';

const titleSchema = textSchema.max(MAX_TITLE_LENGTH);
const paragraphSchema = textSchema.max(MAX_TEXT_LENGTH);
const idListSchema = z.array(z.string()).default([]).catch([]);

export const guideTextSchema = z.object({
  title: titleSchema,
  updatedAt: timestampSchema,
  steps: z
    .array(z.object({ title: titleSchema, text: paragraphSchema }))
    .min(1)
    .max(MAX_STEP_COUNT),
});

/** The steps of every language share one list of icons and one key step. */
function removeMismatchedTranslations(texts: Guide['texts']): Guide['texts'] {
  const matchingEntries = Object.entries(texts).filter(
    ([, text]) => text?.steps.length === texts.en.steps.length,
  );
  return { en: texts.en, ...Object.fromEntries(matchingEntries) };
}

function hasMatchingSteps({ texts, stepIcons, keyStepIndex }: Guide): boolean {
  const stepCount = texts.en.steps.length;
  return stepIcons.length === stepCount && keyStepIndex < stepCount;
}

/** Validates one guide. A bad translation, action or id in a list is left out of the result. */
export const guideSchema: z.ZodType<Guide> = z
  .object({
    id: z.string().regex(GUIDE_ID_PATTERN),
    groupId: z.enum(GUIDE_GROUP_IDS).catch('daily_life'),
    icon: textSchema,
    color: z.enum(GUIDE_COLOR_NAMES).catch('blue'),
    stepIcons: z.array(textSchema),
    keyStepIndex: z.int().nonnegative(),
    action: ignoreInvalid(z.enum(GUIDE_ACTIONS)),
    categoryIds: idListSchema.transform((ids) => ids.filter(isCategoryId)),
    serviceTypeIds: idListSchema.transform((ids) =>
      ids.filter(isServiceTypeId),
    ),
    topicIds: idListSchema,
    sources: z.array(paragraphSchema).min(1).max(MAX_SOURCE_COUNT),
    texts: z
      .object({
        ...mapLanguages(() => ignoreInvalid(guideTextSchema)),
        en: guideTextSchema,
      })
      .transform(removeMismatchedTranslations),
  })
  .refine(hasMatchingSteps);

/** Returns the valid guides among the first MAX_GUIDE_COUNT `records`. Keeps the first of duplicate ids. */
export function parseGuides(records: readonly unknown[]): Guide[] {
  return acceptRecords(guideSchema, records.slice(0, MAX_GUIDE_COUNT));
}
