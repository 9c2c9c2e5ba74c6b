import {
  MAX_GUIDE_COUNT,
  MAX_SOURCE_COUNT,
  MAX_STEP_COUNT,
} from '@/lib/guides/guideLimits';
import { guideSchema, guideTextSchema } from '@/lib/guides/guideSchema';
import {
  type Guide,
  GUIDE_ACTIONS,
  GUIDE_GROUP_IDS,
  type GuideText,
} from '@/lib/guides/types';
import { GUIDE_COLOR_NAMES } from '@/lib/theme/guideColors';

import { FieldReader } from './fieldReader';
import {
  createChoiceParser,
  createOrdinalParser,
  parseCategoryIds,
  parseGuideDate,
  parseIcon,
  parseParagraph,
  parseTitle,
} from './fieldValues';
import { type Field, type GuideFields, parseGuideFields } from './guideFields';
import { parseServiceTypes } from '../cells/serviceTypes';
import { parseTopics } from '../cells/topics';

const parseGroupId = createChoiceParser(GUIDE_GROUP_IDS);
const parseColor = createChoiceParser(GUIDE_COLOR_NAMES);
const parseAction = createChoiceParser(GUIDE_ACTIONS);
const parseOrder = createOrdinalParser(MAX_GUIDE_COUNT);

export interface OrderedGuide {
  guide: Guide;
  /** The guide's position within its group. */
  order: number;
}

/** Returns an unvalidated GuideText, in which a field with a problem is undefined. */
function readText(reader: FieldReader, { header, steps }: GuideFields): object {
  if (steps.length === 0 || steps.length > MAX_STEP_COUNT) {
    reader.reportProblem(
      steps[MAX_STEP_COUNT]?.[0],
      `A guide has 1 to ${MAX_STEP_COUNT} "Step:" lines, and this one has ${steps.length}.`,
    );
  }
  return {
    title: reader.readRequired(header, 'Title', parseTitle),
    updatedAt: reader.readRequired(header, 'Date', parseGuideDate),
    steps: steps.map((step) => ({
      title: reader.readRequired(step, 'Step', parseTitle),
      text: reader.readRequired(step, 'Text', parseParagraph),
    })),
  };
}

function readSources(reader: FieldReader, header: Field[]): unknown[] {
  const fields = header.filter(({ label, text }) => label === 'Source' && text);
  if (fields.length === 0 || fields.length > MAX_SOURCE_COUNT) {
    reader.reportProblem(
      fields[MAX_SOURCE_COUNT],
      `A guide has 1 to ${MAX_SOURCE_COUNT} "Source:" lines, and this one has ${fields.length}.`,
    );
  }
  return fields.map((field) => reader.parseField(field, parseParagraph));
}

/** Parses the English file, which also holds what every language shares. Throws an InputError. */
export function parseEnglishFile(
  file: string,
  fileText: string,
  guideId: string,
): OrderedGuide {
  const fields = parseGuideFields(file, fileText);
  const { header, steps } = fields;
  const reader = new FieldReader(file);
  const parseStepNumber = createOrdinalParser(steps.length);

  const order = reader.readOptional(header, 'Order', parseOrder);
  const keyStepNumber = reader.readOptional(
    header,
    'Key step',
    parseStepNumber,
  );
  const record = {
    id: guideId,
    groupId: reader.readRequired(header, 'Group', parseGroupId),
    icon: reader.readRequired(header, 'Icon', parseIcon),
    color: reader.readOptional(header, 'Color', parseColor),
    keyStepIndex: (keyStepNumber ?? 1) - 1,
    action: reader.readOptional(header, 'Button', parseAction),
    categoryIds: reader.readOptional(header, 'Categories', parseCategoryIds),
    serviceTypeIds: reader.readRequired(
      header,
      'Service types',
      parseServiceTypes,
    ),
    topicIds: reader.readRequired(header, 'Topics', parseTopics),
    texts: { en: readText(reader, fields) },
    stepIcons: steps.map((step) =>
      reader.readRequired(step, 'Icon', parseIcon),
    ),
    sources: readSources(reader, header),
  };
  reader.assertNoProblems();
  return { guide: guideSchema.parse(record), order: order ?? MAX_GUIDE_COUNT };
}

/**
 * Parses a translation of `englishText`. Ignores the shared fields, which remain
 * when a translator starts from a copy of the English file. Throws an InputError.
 */
export function parseTranslationFile(
  file: string,
  fileText: string,
  englishText: GuideText,
): GuideText {
  const fields = parseGuideFields(file, fileText);
  const reader = new FieldReader(file);
  const record = readText(reader, fields);
  if (fields.steps.length !== englishText.steps.length) {
    reader.reportProblem(
      fields.steps.at(-1)?.[0],
      `The number of steps is ${fields.steps.length} here and ${englishText.steps.length} in the English guide. Make them match, or remove this file so that users get the English.`,
    );
  }
  reader.assertNoProblems();
  return guideTextSchema.parse(record);
}
