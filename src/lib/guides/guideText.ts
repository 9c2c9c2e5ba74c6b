import { differenceInDays } from 'date-fns/differenceInDays';
import { isBefore } from 'date-fns/isBefore';

import { formatCalendarMonth } from '@/lib/format/date';
import { allowLineBreaks } from '@/lib/format/lineBreaks';
import { isolateLeftToRight, isolateTaggedText } from '@/lib/i18n/bidi';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';

import type { Guide, GuideStep, GuideText } from './types';

export const MAX_GUIDE_AGE_DAYS = 180;

/** "800-898-7180" and "2150#", whose parts change order inside right-to-left text. */
const DIALED_NUMBER_PATTERN = /\d+(?:-\d+)+|\d+#/g;

const WORD_JOINER = '\u2060';

const SENTENCE_END_PATTERN = /[.?!؟]\s?["”»]?$/;

export interface ResolvedGuideText extends GuideText {
  language: Language;
}

/** Returns the guide in `language`, or in English if there is no translation. */
export function resolveGuideText(
  { texts }: Guide,
  language: Language,
): ResolvedGuideText {
  const text = texts[language];
  return text ? { ...text, language } : { ...texts.en, language: 'en' };
}

/** Returns the title for a screen in `language`. An English fallback is marked. */
export function formatGuideTitle(guide: Guide, language: Language): string {
  const t = getTranslator(language);
  return (
    guide.texts[language]?.title ??
    `${isolateLeftToRight(guide.texts.en.title, language)} ${t('common.englishFallback')}`
  );
}

/** Keeps the phone numbers in `text`, which is written in `language`, left to right. */
function isolateDialedNumbers(text: string, language: Language): string {
  return text.replace(DIALED_NUMBER_PATTERN, (number) =>
    isolateLeftToRight(number, language),
  );
}

/** Lets a long web address wrap, and keeps a phone or form number on one line and in order. */
export function formatDisplayText(text: string, language: Language): string {
  return allowLineBreaks(isolateDialedNumbers(text, language)).replace(
    /-(?=\d)/g,
    `-${WORD_JOINER}`,
  );
}

/** Returns a step's command and text as one paragraph. */
export function formatStepParagraph({ title, text }: GuideStep): string {
  return SENTENCE_END_PATTERN.test(title)
    ? `${title} ${text}`
    : `${title}. ${text}`;
}

/** Returns the key step for a screen in `language`. */
export function formatKeyStep(guide: Guide, language: Language): string {
  const { steps, language: textLanguage } = resolveGuideText(guide, language);
  const step = steps[guide.keyStepIndex];
  const text = step
    ? formatDisplayText(formatStepParagraph(step), textLanguage)
    : '';
  return isolateTaggedText({ text, language: textLanguage }, language);
}

export function formatDisclaimer(
  { updatedAt }: GuideText,
  language: Language,
): string {
  return getTranslator(language)('guides.disclaimer', {
    month: formatCalendarMonth(updatedAt, language),
  });
}

/** Returns the guide as plain text. It names no office, which would reveal where the user is. */
export function formatGuideShareText(guide: Guide, language: Language): string {
  const text = resolveGuideText(guide, language);
  const t = getTranslator(text.language);
  const steps = text.steps.map((step, index) =>
    isolateDialedNumbers(
      `${index + 1}. ${step.title}\n${step.text}`,
      text.language,
    ),
  );
  const sources = isolateLeftToRight(guide.sources.join('\n'), text.language);

  return [
    text.title,
    ...steps,
    formatDisclaimer(text, text.language),
    `${t('guides.sources')}\n${sources}`,
  ].join('\n\n');
}

/** Returns true if `text` is dated over MAX_GUIDE_AGE_DAYS before `now`. */
export function isGuideTextOld({ updatedAt }: GuideText, now: Date): boolean {
  return differenceInDays(now, updatedAt) > MAX_GUIDE_AGE_DAYS;
}

/** Returns true if the guide has a text in `language` that is dated before the English. */
export function isTranslationOutdated(
  guide: Guide,
  language: Language,
): boolean {
  return isBefore(
    resolveGuideText(guide, language).updatedAt,
    guide.texts.en.updatedAt,
  );
}
