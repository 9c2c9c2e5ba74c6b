import type { Page } from '@playwright/test';

import { isolateUserText, markDigitGroups } from '@/lib/i18n/bidi';

import { expect, isolatedTest as test } from './support/fixtures';

const TEXTS = [
  'رقم الطبيب 773-254-1400',
  'رقم الطبيب +1 (773) 254 1400 غدا',
  'رقم الطبيب ٧٧٣-٢٥٤-١٤٠٠',
  'شماره داکتر ۷۷۳ ۲۵۴ ۱۴۰۰',
  '773 254 1400 رقم الطبيب',
  'رقمي A123-456-789',
];

/** Lays out `text` with Chromium's bidirectional algorithm, and returns its digits from left to right. */
function readDrawnDigits(
  page: Page,
  text: string,
  direction: string,
): Promise<string> {
  return page.evaluate(
    (sample) => {
      const paragraph = document.body.appendChild(
        document.createElement('pre'),
      );
      paragraph.dir = sample.direction;
      const textNode = paragraph.appendChild(new Text(sample.text));

      return Array.from(sample.text.matchAll(/\p{Nd}/gu), (match) => {
        const range = new Range();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + 1);
        return { digit: match[0], x: range.getBoundingClientRect().x };
      })
        .sort((first, second) => first.x - second.x)
        .map(({ digit }) => digit)
        .join('');
    },
    { text, direction },
  );
}

for (const formatText of [markDigitGroups, isolateUserText]) {
  for (const [language, direction] of [
    ['en', 'ltr'],
    ['ar', 'rtl'],
  ] as const) {
    test(`${formatText.name} keeps digits in typed order in "${language}"`, async ({
      page,
    }) => {
      for (const text of TEXTS) {
        const digits = await readDrawnDigits(
          page,
          formatText(text, language),
          direction,
        );

        expect(digits, text).toBe(text.replace(/\P{Nd}/gu, ''));
      }
    });
  }
}
