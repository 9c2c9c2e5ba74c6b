import { readAddress } from '../../rows/address';
import { getNameWords, splitWords } from '../../rows/nameWords';
import { RowReader } from '../../rows/rowReader';
import { createBuildingKey } from '../../rows/streetWords';
import { createLookupKey } from '../../text';
import {
  createWordPattern,
  findSkipReasonByName,
  SHELTER_NAME_RULE,
} from '../siteNames';
import { listPhoneNumbers } from './phones';
import type { PartnerRow } from './types';

const SHELTER_SERVICE_TYPES = ['domestic_violence', 'emergency_shelter'];

const SHELTER_CATEGORY_PATTERN = createWordPattern(
  'domestic (?:abuse|violence)|dv|safe ?houses?|^shelters?$|shelter emergency',
  '(?:crisis|emergency|family|homeless|overnight|trafficking|womens|youth) shelters?',
);

const WITHHELD_ADDRESS_PATTERN = createWordPattern(
  'confiden[ct]ial|undisclosed|withheld|suppressed|^(?:private|secret)$',
);

/** "Free and confidential" describes the service, so the word alone is not enough. */
const SECRECY_REMARK_PATTERN = createWordPattern(
  '^confiden[ct]ial$|safe ?house|(?:violence|dv) shelter',
  '(?:confidential|undisclosed|secret) (?:address|location|shelter|site)',
  '(?:address|location) (?:is )?(?:kept )?(?:confidential|undisclosed|secret|private|withheld)',
  '(?:not|dont|never) (?:publish|(?:disclose|give out|list|share) (?:\\w+ )?(?:address|location))',
);

function matchesAny(pattern: RegExp, texts: (string | undefined)[]): boolean {
  return texts.some((text) => text && pattern.test(splitWords(text).join(' ')));
}

function isConfidential({
  cells,
  organization,
  categories,
  remarks,
}: PartnerRow): boolean {
  if (cells.is_confidential) {
    return cells.is_confidential === 'yes';
  }
  const { name, street, description, service_types: serviceTypes = '' } = cells;
  return (
    serviceTypes.split(';').some((id) => SHELTER_SERVICE_TYPES.includes(id)) ||
    findSkipReasonByName(`${name} ${organization}`, [SHELTER_NAME_RULE]) !==
      undefined ||
    matchesAny(SHELTER_CATEGORY_PATTERN, categories) ||
    matchesAny(WITHHELD_ADDRESS_PATTERN, [street]) ||
    matchesAny(SECRECY_REMARK_PATTERN, [name, street, description, ...remarks])
  );
}

/** Returns a key for each of the row's organization, phones, building and coordinates. */
function listLinkKeys({ position, cells, organization }: PartnerRow): string[] {
  const {
    street = '',
    city = '',
    state,
    zipRecord,
    coordinates,
  } = readAddress(new RowReader(position, cells));
  const nameKey = getNameWords(organization || (cells.name ?? '')).join('');
  const buildingKey = createBuildingKey(street);
  return [
    nameKey && `${nameKey}|${state}`,
    buildingKey && `${buildingKey}|${createLookupKey(city)}|${state}`,
    buildingKey && zipRecord && `${buildingKey}|${zipRecord.zip}`,
    coordinates?.lat && `${coordinates.lat},${coordinates.lon}`,
    ...listPhoneNumbers(cells.phone ?? ''),
  ].flatMap((key) => key || []);
}

/**
 * Sets `is_confidential` on each row that may be a shelter or is linked to one, unless the
 * partner answered no. A skipped shelter counts too, and `release` never sees its address.
 */
export function markConfidentialRows(rows: PartnerRow[]): PartnerRow[] {
  const confidentialRows = new Set(rows.filter(isConfidential));
  const linkKeys = new Set([...confidentialRows].flatMap(listLinkKeys));
  return rows.map((row) => {
    const isLinked =
      linkKeys.size > 0 &&
      !row.cells.is_confidential &&
      listLinkKeys(row).some((key) => linkKeys.has(key));
    return confidentialRows.has(row) || isLinked
      ? { ...row, cells: { ...row.cells, is_confidential: 'yes' } }
      : row;
  });
}
