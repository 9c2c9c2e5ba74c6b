import { getServiceTypeText } from '@/lib/catalog/serviceTypes';
import { createResource } from '@test/factories/resource';

import {
  formatName,
  formatSource,
  getDescription,
  markEnglishFallback,
} from './resourceText';

it.each([
  ['es', 'Clínica'],
  ['ar', '\u2066Clinic\u2069'],
])('formats a name in "%s" with no fallback marker', (language, expected) => {
  expect(formatName({ en: 'Clinic', es: 'Clínica' }, language)).toBe(expected);
});

it.each([
  ['en', 'Open.'],
  ['es', 'Open. (English)'],
  ['ar', '\u2066Open. (English)\u2069'],
])('shows English text in "%s" as %j', (language, expected) => {
  expect(markEnglishFallback({ text: 'Open.', language: 'en' }, language)).toBe(
    expected,
  );
});

describe('getDescription', () => {
  const serviceTypeIds = ['dental_care', 'primary_care'];

  it('prefers an English description to a translated service sentence', () => {
    const resource = createResource({
      serviceTypeIds,
      description: { en: 'Adults only.' },
    });

    expect(getDescription(resource, 'es')).toEqual({
      text: 'Adults only.',
      language: 'en',
    });
  });

  it('falls back to the sentence of the main service type', () => {
    expect(getDescription(createResource({ serviceTypeIds }), 'es')).toEqual({
      text: getServiceTypeText('dental_care', 'es').sentence,
      language: 'es',
    });
  });

  it('returns null with neither', () => {
    expect(getDescription(createResource(), 'en')).toBeNull();
  });
});

it.each([
  ['HRSA', '2026-10-18', 'Source: HRSA, October 2026'],
  ['HRSA', undefined, 'Source: HRSA'],
  [
    'A&B {{source}} $t(common.save)',
    undefined,
    'Source: A&B {{source}} $t(common.save)',
  ],
  [undefined, '2026-10-18', 'Updated: October 2026'],
  [undefined, undefined, null],
])('formats source %j and date %j as %j', (sourceName, updatedAt, expected) => {
  expect(formatSource(createResource({ sourceName, updatedAt }), 'en')).toBe(
    expected,
  );
});
