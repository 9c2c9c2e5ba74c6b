import { InputError, type Problem } from '../problems';
import { createVocabulary } from '../text';

const LABELS = [
  'Title',
  'Date',
  'Group',
  'Order',
  'Icon',
  'Color',
  'Key step',
  'Button',
  'Categories',
  'Service types',
  'Topics',
  'Step',
  'Text',
  'Source',
] as const;

export type Label = (typeof LABELS)[number];

const LABEL_VOCABULARY = createVocabulary(
  LABELS.map((label) => [label, [label]]),
);

/** One or two words and a colon. The number in "Step 2:" is ignored. */
const LABELED_LINE_PATTERN =
  /^(\p{L}+(?:[ _-]\p{L}+)?) ?\d* ?:(?!\/\/) ?(.*)$/u;

/** One "Label: text" line of a guide file, with the lines that continue it. */
export interface Field {
  label: Label;
  text: string;
  lineNumber: number;
}

export interface GuideFields {
  /** The fields that describe the whole guide. */
  header: Field[];
  /** For each step, its "Step" field and the "Text" and "Icon" fields below it. */
  steps: Field[][];
}

function normalizeLine(line: string): string {
  return line
    .normalize()
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function splitFields(file: string, fileText: string): Field[] {
  const fields: Field[] = [];
  const problems: Problem[] = [];
  const lines = fileText.split(/\r\n?|\n/).map(normalizeLine);

  for (const [index, line] of lines.entries()) {
    const lineNumber = index + 1;
    const [, labelText, text = ''] = LABELED_LINE_PATTERN.exec(line) ?? [];
    const label = labelText && LABEL_VOCABULARY.findValue(labelText);
    const continuedField = lines[index - 1] ? fields.at(-1) : undefined;

    if (label) {
      fields.push({ label, text, lineNumber });
    } else if (labelText) {
      problems.push({
        file,
        lineNumber,
        message: `"${labelText}:" is not a label. Did you mean "${LABEL_VOCABULARY.findClosestValue(labelText)}:"? Labels stay in English. If this line continues the one above, join the two.`,
      });
    } else if (line !== '' && continuedField) {
      continuedField.text = `${continuedField.text} ${line}`.trim();
    } else if (line !== '') {
      problems.push({
        file,
        lineNumber,
        message:
          'This line has no label. Start it with one, such as "Text:", or join it to the line that it continues.',
      });
    }
  }

  if (problems.length > 0) {
    throw new InputError(problems);
  }
  return fields;
}

/** Splits a guide file into its header and steps. Throws an InputError for each line that has no known label. */
export function parseGuideFields(file: string, fileText: string): GuideFields {
  const header: Field[] = [];
  const steps: Field[][] = [];
  for (const field of splitFields(file, fileText)) {
    const currentStep = steps.at(-1);
    if (field.label === 'Step') {
      steps.push([field]);
    } else if (currentStep && ['Text', 'Icon'].includes(field.label)) {
      currentStep.push(field);
    } else if (field.label === 'Text') {
      // Reported later as a step that lacks its "Step" line.
      steps.push([field]);
    } else {
      header.push(field);
    }
  }
  return { header, steps };
}
