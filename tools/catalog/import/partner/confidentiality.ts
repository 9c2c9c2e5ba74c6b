import { isAlwaysOpen } from '@/lib/schedule/schedule';

import { readSchedule } from '../../hours/readSchedule';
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

const RESIDENCE_NAME_PATTERN = createWordPattern(
  'casa|haven|home|house|place|refuge|residence',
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

/** A shelter often has a discreet name, such as "Willow House", and differs from an office only in never closing. */
function hasShelterName({ cells, organization }: PartnerRow): boolean {
  const { name, hours = '' } = cells;
  if (findSkipReasonByName(`${name} ${organization}`, [SHELTER_NAME_RULE])) {
    return true;
  }
  const schedule =
    matchesAny(RESIDENCE_NAME_PATTERN, [name]) && readSchedule(hours);
  return schedule ? isAlwaysOpen(schedule) : false;
}

function isDescribedAsShelter({
  cells,
  categories,
  remarks,
}: PartnerRow): boolean {
  const { name, street, description, service_types: serviceTypes = '' } = cells;
  return (
    serviceTypes.split(';').some((id) => SHELTER_SERVICE_TYPES.includes(id)) ||
    matchesAny(SHELTER_CATEGORY_PATTERN, categories) ||
    matchesAny(WITHHELD_ADDRESS_PATTERN, [street]) ||
    matchesAny(SECRECY_REMARK_PATTERN, [name, street, description, ...remarks])
  );
}

/** A name alone is too weak a reason to hide a whole organization, as with "Mobile pantry at the YWCA". */
function classifyRow(row: PartnerRow): 'confidential' | 'suspected' | 'public' {
  const { is_confidential: answer, street, lat } = row.cells;
  if (answer) {
    return answer === 'yes' ? 'confidential' : 'public';
  }
  if (isDescribedAsShelter(row)) {
    return 'confidential';
  }
  if (hasShelterName(row)) {
    return street || lat ? 'suspected' : 'confidential';
  }
  return 'public';
}

function listBuildingKeys({ position, cells }: PartnerRow): string[] {
  const {
    street = '',
    city = '',
    state,
    zipRecord,
    coordinates,
  } = readAddress(new RowReader(position, cells));
  const buildingKey = createBuildingKey(street);
  return [
    buildingKey && `${buildingKey}|${createLookupKey(city)}|${state}`,
    buildingKey && zipRecord && `${buildingKey}|${zipRecord.zip}`,
    coordinates?.lat && `${coordinates.lat},${coordinates.lon}`,
  ].flatMap((key) => key || []);
}

/** Returns keys for the row's organization, phones and building. */
function listLinkKeys(row: PartnerRow): string[] {
  const { name = '', phone = '', state } = row.cells;
  return [
    `${getNameWords(row.organization || name).join('')}|${state}`,
    ...listPhoneNumbers(phone),
    ...listBuildingKeys(row),
  ];
}

/**
 * Sets `is_confidential` on each shelter, and skips suspected shelters and the rows linked to one,
 * unless the partner answered no. A skipped shelter links too, because `release` never sees it.
 */
export function protectShelters(rows: PartnerRow[]): PartnerRow[] {
  const classifiedRows = rows.map((row) => ({ row, kind: classifyRow(row) }));
  const linkKeys = new Set(
    classifiedRows
      .filter(({ kind }) => kind !== 'public')
      .flatMap(({ row, kind }) =>
        kind === 'confidential' ? listLinkKeys(row) : listBuildingKeys(row),
      ),
  );
  return classifiedRows.map(({ row, kind }): PartnerRow => {
    if (kind === 'confidential') {
      return { ...row, cells: { ...row.cells, is_confidential: 'yes' } };
    }
    if (kind === 'suspected') {
      return {
        ...row,
        skipReason: row.skipReason ?? 'possible shelter or residence',
      };
    }
    const isLinked =
      linkKeys.size > 0 &&
      !row.cells.is_confidential &&
      listLinkKeys(row).some((key) => linkKeys.has(key));
    return isLinked
      ? { ...row, skipReason: row.skipReason ?? 'possibly part of a shelter' }
      : row;
  });
}
