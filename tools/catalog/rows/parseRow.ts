import { resourceSchema } from '@/lib/catalog/resourceSchema';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';
import { LOCALES, TRANSLATED_LANGUAGES } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';

import { parseWebsiteCell } from '../cells/contact';
import { parseCost } from '../cells/cost';
import { parseTranslation } from '../cells/damagedText';
import { parseServiceArea } from '../cells/geography';
import { parseHours } from '../cells/hours';
import { parseLanguages } from '../cells/languages';
import { splitIds } from '../cells/list';
import { parseServiceTypes } from '../cells/serviceTypes';
import { parseSourceName } from '../cells/sources';
import { parseTopics } from '../cells/topics';
import { parseYesNo } from '../cells/yesNo';
import { checkAddressLeaks } from '../confidential/addressLeaks';
import type { SourcePosition } from '../problems';
import { type Address, createAddressFields, readAddress } from './address';
import { REQUIRED_COLUMNS } from './columns';
import { readPhoneFields } from './phoneFields';
import type { RowReader } from './rowReader';

export interface ParsedRow {
  position: SourcePosition;
  resource: Resource;
  /** Unredacted, so it must never be written out. */
  address: Address;
  /** Undefined if neither the editor nor the service type decides. */
  isConfidential: boolean | undefined;
}

type LocationFields = Partial<Resource> & Pick<Resource, 'nationwide'>;

/** A remark that an editor writes in place of a secret street, or beside it. */
const WITHHELD_STREET_PATTERN =
  /confiden[ct]ial|undisclosed|withheld|unlisted|internal use|(?:\(|keep )(?:hidden|private|secret)(?: address| location)?(?:\)|$)|(?:\bnot?|n['’]t|\bnever) (?:for )?(?:disclose|give|list|publi|share)/i;

function readLocalizedText(
  row: RowReader,
  column: 'name' | 'description',
): LocalizedText | undefined {
  const en = row.readText(column);
  const translations = Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language) => [
      language,
      row.readCell(`${column}_${language}`, (text) =>
        parseTranslation(text, LOCALES[language].script),
      ),
    ]),
  );
  return en === undefined ? undefined : { en, ...translations };
}

function checkRequiredCells(row: RowReader): void {
  for (const column of REQUIRED_COLUMNS) {
    if (!row.hasValue(column)) {
      row.reportProblem(
        column,
        'The cell is empty. Fill it in, or delete the row.',
      );
    }
  }
  if (
    TRANSLATED_LANGUAGES.some((language) =>
      row.hasValue(`description_${language}`),
    ) &&
    !row.hasValue('description')
  ) {
    row.reportProblem(
      'description',
      'The cell is empty, but it has a translation. Add the English text.',
    );
  }
}

function readIsConfidential(
  row: RowReader,
  serviceTypeIds: ServiceTypeId[] = [],
): boolean | undefined {
  const isConfidentialByDefault =
    serviceTypeIds.includes('domestic_violence') ||
    WITHHELD_STREET_PATTERN.test(row.getText('street') ?? '');
  return (
    row.readCell('is_confidential', parseYesNo) ??
    (isConfidentialByDefault ? true : undefined)
  );
}

function checkContact(row: RowReader): void {
  if (!row.hasValue('phone', 'text_number', 'website')) {
    row.reportProblem(
      'phone',
      'This row has no public street address, so people cannot reach it. Add a phone or a website.',
    );
  }
}

function readLocalFields(row: RowReader, address: Address): LocationFields {
  if (!row.hasValue('zip', 'lat', 'lon')) {
    row.reportProblem(
      'zip',
      'This row has no ZIP code. Write it in a column headed "zip". For help by phone or online, write "nationwide" or state codes in service_area instead.',
    );
  } else if (address.isMailbox || !row.hasValue('street', 'lat', 'lon')) {
    checkContact(row);
  }
  return { ...createAddressFields(address), nationwide: false };
}

/** A row that is reached by phone or website publishes no street, ZIP code or coordinates. */
function readServiceAreaFields(
  row: RowReader,
  { city, state }: Address,
): LocationFields {
  checkContact(row);
  if (!row.hasValue('service_area', 'state', 'zip')) {
    row.reportProblem(
      'state',
      'A confidential row is listed for its whole state. Fill in the state.',
    );
  }
  const serviceArea = row.readCell('service_area', parseServiceArea);
  if (serviceArea === 'nationwide') {
    return { city, state, nationwide: true };
  }
  return {
    city,
    state,
    nationwide: false,
    serviceStates: serviceArea ?? (state ? [state] : []),
  };
}

function getCategoryIds([mainId, ...otherIds]: [
  ServiceTypeId,
  ...ServiceTypeId[],
]): Resource['categoryIds'] {
  const mainCategoryId = CATEGORY_ID_BY_SERVICE_TYPE[mainId];
  const otherCategoryIds = new Set(
    otherIds.map((id) => CATEGORY_ID_BY_SERVICE_TYPE[id]),
  );
  otherCategoryIds.delete(mainCategoryId);
  return [mainCategoryId, ...otherCategoryIds];
}

/** Returns the row's resource, or null if `row.problems` is not empty afterwards. */
export function parseRow(
  row: RowReader,
  parseSourceDate: (text: string) => string,
): ParsedRow | null {
  checkRequiredCells(row);
  const id = row.readText('id');
  const name = readLocalizedText(row, 'name');
  const description = readLocalizedText(row, 'description');
  const serviceTypeIds = row.readCell('service_types', parseServiceTypes);
  const address = readAddress(row);
  const isConfidential = readIsConfidential(row, serviceTypeIds);
  const locationFields =
    isConfidential || row.hasValue('service_area')
      ? readServiceAreaFields(row, address)
      : readLocalFields(row, address);

  const details = {
    aliasIds: row.readCell('alias_ids', splitIds),
    ...locationFields,
    ...readPhoneFields(row),
    topicIds: row.readCell('topics', parseTopics),
    website: row.readCell('website', parseWebsiteCell),
    languagesSpoken: row.readCell('languages', parseLanguages) ?? [],
    ...row.readCell('cost', parseCost),
    ...row.readCell('hours', (text) => parseHours(text, locationFields)),
    sourceName: row.readCell('sources', parseSourceName),
    updatedAt: row.readCell('source_date', parseSourceDate),
  };
  if (isConfidential) {
    checkAddressLeaks(row, address);
  }
  if (!id || !name || !serviceTypeIds || row.problems.length > 0) {
    return null;
  }

  const categoryIds = getCategoryIds(serviceTypeIds);
  const resource = resourceSchema.parse({
    id,
    name,
    description,
    categoryIds,
    serviceTypeIds,
    ...details,
  });
  return { position: row.position, resource, address, isConfidential };
}
