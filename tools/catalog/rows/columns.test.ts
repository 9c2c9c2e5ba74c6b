import { difference } from 'es-toolkit';
import { readFileSync } from 'node:fs';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  getServiceTypeText,
  SERVICE_TYPE_IDS,
} from '@/lib/catalog/serviceTypes';

import { getProjectPath } from '../projectPaths';
import { COLUMNS, TRANSLATION_COLUMNS } from './columns';

/** Returns the cells of the table under `heading`, without its header. */
function readDocumentedTable(heading) {
  const section = readFileSync(
    getProjectPath('docs/catalog-columns.md'),
    'utf8',
  )
    .split('\n## ')
    .find((text) => text.startsWith(heading));
  return section
    .match(/(?<=^\|).*(?=\|$)/gm)
    .slice(2)
    .map((line) =>
      line.split('|').map((cell) => cell.replaceAll('`', '').trim()),
    );
}

describe('docs/catalog-columns.md', () => {
  it('describes every column', () => {
    const documentedColumns = readDocumentedTable('Columns').flatMap(
      ([names]) => names.split(', '),
    );

    expect(difference(documentedColumns, TRANSLATION_COLUMNS)).toEqual(
      difference(COLUMNS, TRANSLATION_COLUMNS),
    );
  });

  it('lists every service type with its category and label', () => {
    const expectedRows = SERVICE_TYPE_IDS.map((id) => [
      DEFAULT_CATEGORIES[CATEGORY_ID_BY_SERVICE_TYPE[id]].label.en,
      id,
      getServiceTypeText(id, 'en').label,
    ]);

    expect(readDocumentedTable('Service types')).toEqual(expectedRows);
  });
});
