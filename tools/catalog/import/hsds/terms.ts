import { isPlainObject, uniq } from 'es-toolkit';

import type { Service } from './schema';
import { cleanCell } from '../../spreadsheet/cleanCell';

/** The fields in which publishers put categories outside the standard's attributes. */
const CATEGORY_KEY_PATTERN = /(?:^|[_-])(?:categor(?:y|ies)|need_focus)$/i;

const EXTENSION_KEY_PATTERN = /^x[_-]/i;

function listCategoryValues(record: Record<string, unknown>): unknown[] {
  return Object.entries(record).flatMap(([key, value]) => {
    if (CATEGORY_KEY_PATTERN.test(key)) {
      return value;
    }
    return EXTENSION_KEY_PATTERN.test(key) && isPlainObject(value)
      ? listCategoryValues(value)
      : [];
  });
}

/** Returns the terms that classify the `service` parsed from `record`, or its name if there are none. */
export function listTerms(
  service: Service,
  record: Record<string, unknown>,
): string[] {
  const terms = [
    ...service.attributes.map(
      ({ taxonomy_term: term }) => term.name || term.code,
    ),
    ...listCategoryValues(record)
      .map((value) => (isPlainObject(value) ? value.name : value))
      .map((value) => (typeof value === 'string' ? cleanCell(value) : '')),
  ].filter(Boolean);
  return terms.length > 0 ? uniq(terms) : [service.name].filter(Boolean);
}
