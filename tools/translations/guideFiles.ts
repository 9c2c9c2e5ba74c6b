import path from 'node:path';

import type { Guide } from '@/lib/guides/types';
import type { Language } from '@/lib/i18n/languages';

import type { TextFile } from './types';
import { parseParagraph, parseTitle } from '../catalog/guides/fieldValues';
import { readGuides } from '../catalog/guides/readGuides';
import { createFileError } from '../catalog/problems';

function createGuideFile(
  filePath: string,
  { id, texts }: Guide,
  language: Language,
): TextFile {
  const translatedText = texts[language];
  const titleEntry = {
    key: `guides/${id}.title`,
    englishText: texts.en.title,
    translation: translatedText?.title ?? '',
    validateText: parseTitle,
  };
  const steps = texts.en.steps.map((step, index) => ({
    title: {
      key: `guides/${id}.step${index + 1}.title`,
      englishText: step.title,
      translation: translatedText?.steps[index]?.title ?? '',
      validateText: parseTitle,
    },
    text: {
      key: `guides/${id}.step${index + 1}.text`,
      englishText: step.text,
      translation: translatedText?.steps[index]?.text ?? '',
      validateText: parseParagraph,
    },
  }));
  const entries = [
    titleEntry,
    ...steps.flatMap(({ title, text }) => [title, text]),
  ];

  return {
    filePath,
    entries,
    formatContent(getText) {
      const emptyEntry = entries.find((entry) => getText(entry) === '');
      if (emptyEntry) {
        throw createFileError(
          filePath,
          `A guide needs all of its texts. Fill in the row with the key ${emptyEntry.key}.`,
        );
      }
      const [date] = (translatedText ?? texts.en).updatedAt.split('T');
      return [
        `Title: ${getText(titleEntry)}\nDate: ${date}\n`,
        ...steps.map(
          ({ title, text }) =>
            `Step: ${getText(title)}\nText: ${getText(text)}\n`,
        ),
      ].join('\n');
    },
  };
}

/** Returns a file for each English guide, whether or not `language` has it yet. */
export async function readGuideFiles(
  guidesDirectory: string,
  language: Language,
): Promise<TextFile[]> {
  const guides = await readGuides(guidesDirectory);
  return guides.map((guide) =>
    createGuideFile(
      path.join(guidesDirectory, language, `${guide.id}.txt`),
      guide,
      language,
    ),
  );
}
