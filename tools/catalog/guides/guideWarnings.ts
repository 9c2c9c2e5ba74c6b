import { isAfter } from 'date-fns';
import path from 'node:path';

import {
  isGuideTextOld,
  isTranslationOutdated,
  MAX_GUIDE_AGE_DAYS,
} from '@/lib/guides/guideText';
import type { Guide } from '@/lib/guides/types';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';

import { formatTimestamp } from '../cells/date';
import type { Problem } from '../problems';

function findWarning(
  guide: Guide,
  language: Language,
  now: Date,
): string | null {
  const text = guide.texts[language];
  if (text === undefined) {
    return 'This translation is missing, so users get the guide in English.';
  }
  if (isAfter(text.updatedAt, formatTimestamp(now))) {
    return 'The date of this guide is in the future. Correct it.';
  }
  if (isTranslationOutdated(guide, language)) {
    return 'This translation is older than the English guide. Translate what changed, then update its date.';
  }
  if (language === 'en' && isGuideTextOld(text, now)) {
    return `This guide is over ${MAX_GUIDE_AGE_DAYS} days old, so the app warns that the rules may have changed. Have a lawyer check it, then update its date in every language.`;
  }
  return null;
}

/** Lists the guide files that are old, behind their English, misdated or missing. */
export function listGuideWarnings(
  guides: readonly Guide[],
  guidesDirectory: string,
  now: Date,
): Problem[] {
  return guides.flatMap((guide) =>
    LANGUAGES.flatMap((language) => {
      const message = findWarning(guide, language, now);
      const file = path.join(guidesDirectory, language, `${guide.id}.txt`);
      return message === null ? [] : [{ file, message }];
    }),
  );
}
