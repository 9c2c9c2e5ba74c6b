import path from 'node:path';

import { MAX_GUIDE_COUNT } from '@/lib/guides/guideLimits';
import { type Guide, GUIDE_GROUP_IDS } from '@/lib/guides/types';
import { LOCALES } from '@/lib/i18n/languages';

import { isMisdecodedScript } from '../cells/damagedText';
import { decodeText } from '../decodeText';
import { readInputFile } from '../files';
import {
  collectProblems,
  createFileError,
  InputError,
  type Problem,
} from '../problems';
import { getProjectPath } from '../projectPaths';
import { type GuideFile, listGuideFiles } from './guideFiles';
import {
  type OrderedGuide,
  parseEnglishFile,
  parseTranslationFile,
} from './parseGuideFile';

export const GUIDES_DIRECTORY = getProjectPath('catalog/guides');

const MAX_GUIDE_FILE_BYTES = 100 * 1024;

async function readFileText({ file, language }: GuideFile): Promise<string> {
  const text = decodeText(await readInputFile(file, MAX_GUIDE_FILE_BYTES));
  if (isMisdecodedScript(text, LOCALES[language].script)) {
    throw createFileError(
      file,
      'The letters cannot be read in the format that this file was saved in. Choose the encoding "UTF-8" in "Save as".',
    );
  }
  return text;
}

/** Returns one guide with its translations, or null. Adds the problems of its files to `problems`. */
async function readGuide(
  englishFile: GuideFile,
  translationFiles: GuideFile[],
  problems: Problem[],
): Promise<OrderedGuide | null> {
  const { file, guideId } = englishFile;
  const orderedGuide = await collectProblems(
    readFileText(englishFile).then((text) =>
      parseEnglishFile(file, text, guideId),
    ),
    problems,
  );
  if (orderedGuide === null) {
    return null;
  }

  const { texts } = orderedGuide.guide;
  for (const translation of translationFiles) {
    const guideText = await collectProblems(
      readFileText(translation).then((text) =>
        parseTranslationFile(translation.file, text, texts.en),
      ),
      problems,
    );
    if (guideText !== null) {
      texts[translation.language] = guideText;
    }
  }
  return orderedGuide;
}

function compareGuides(left: OrderedGuide, right: OrderedGuide): number {
  return (
    GUIDE_GROUP_IDS.indexOf(left.guide.groupId) -
      GUIDE_GROUP_IDS.indexOf(right.guide.groupId) || left.order - right.order
  );
}

/** Returns the guides in the order that the app lists them. Throws one InputError with the problems of all files. */
export async function readGuides(guidesDirectory: string): Promise<Guide[]> {
  const files = await listGuideFiles(guidesDirectory);
  const englishFiles = files.filter(({ language }) => language === 'en');
  const translationFiles = files.filter(({ language }) => language !== 'en');
  if (englishFiles.length === 0 || englishFiles.length > MAX_GUIDE_COUNT) {
    throw createFileError(
      path.join(guidesDirectory, 'en'),
      `The app takes 1 to ${MAX_GUIDE_COUNT} guides, and this folder has ${englishFiles.length}.`,
    );
  }

  const problems: Problem[] = translationFiles
    .filter(
      ({ guideId }) => !englishFiles.some((other) => other.guideId === guideId),
    )
    .map(({ file }) => ({
      file,
      message:
        'No English guide has this file name. Rename the file, or remove it.',
    }));
  const orderedGuides: (OrderedGuide | null)[] = [];
  for (const englishFile of englishFiles) {
    const translations = translationFiles.filter(
      ({ guideId }) => guideId === englishFile.guideId,
    );
    orderedGuides.push(await readGuide(englishFile, translations, problems));
  }

  if (problems.length > 0) {
    throw new InputError(problems);
  }
  return orderedGuides
    .filter((orderedGuide) => orderedGuide !== null)
    .sort(compareGuides)
    .map(({ guide }) => guide);
}
