import path from 'node:path';

import { GUIDE_ID_PATTERN } from '@/lib/guides/guideLimits';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';

import { listDirectory } from '../files';
import { InputError, type Problem } from '../problems';

/** Editors' backups, and what Windows adds to a directory. */
const IGNORED_PATH_PATTERN = /(?:~|\.bak|desktop\.ini|thumbs\.db)$/i;

/** Notepad doubles the extension when Windows hides the first one. */
const EXTENSION_PATTERN = /(?:\.txt)+$/i;

export interface GuideFile {
  file: string;
  guideId: string;
  language: Language;
}

async function listEntries(directory: string): Promise<string[]> {
  const paths = await listDirectory(directory);
  return paths.filter((entryPath) => !IGNORED_PATH_PATTERN.test(entryPath));
}

function findNameProblem(
  { file, guideId, language }: GuideFile,
  earlierFiles: GuideFile[],
): string | null {
  if (!EXTENSION_PATTERN.test(file)) {
    return 'A guide is a plain text file. Save it with a name that ends in .txt, or move it out of this folder.';
  }
  if (!GUIDE_ID_PATTERN.test(guideId)) {
    return 'Name the file with English letters, digits and hyphens only, such as ice-at-door.txt. If it is a spare copy, move it out of this folder.';
  }
  const duplicate = earlierFiles.find(
    (other) => other.guideId === guideId && other.language === language,
  );
  return duplicate
    ? `This is the same guide as ${duplicate.file}. Remove one of the two.`
    : null;
}

/** Lists the files in each language's subdirectory of `guidesDirectory`. Throws an InputError for each misnamed entry. */
export async function listGuideFiles(
  guidesDirectory: string,
): Promise<GuideFile[]> {
  const guideFiles: GuideFile[] = [];
  const problems: Problem[] = [];

  for (const directory of await listEntries(guidesDirectory)) {
    const directoryName = path.basename(directory);
    const language = LANGUAGES.find(
      (code) => code === directoryName.toLowerCase(),
    );
    if (language === undefined) {
      problems.push({
        file: directory,
        message: `Each guide goes in the folder of its language: ${LANGUAGES.join(', ')}. Move or rename this.`,
      });
      continue;
    }

    for (const file of await listEntries(directory)) {
      const fileName = path.basename(file);
      const guideId = fileName.replace(EXTENSION_PATTERN, '').toLowerCase();
      const message = findNameProblem({ file, guideId, language }, guideFiles);
      if (message === null) {
        guideFiles.push({ file, guideId, language });
      } else {
        problems.push({ file, message });
      }
    }
  }

  if (problems.length > 0) {
    throw new InputError(problems);
  }
  return guideFiles;
}
