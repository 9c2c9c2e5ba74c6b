import { getStateName } from '@/lib/geo/states';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import { splitFoldedWords } from '@/lib/search/text/foldText';

import type { ParsedRow } from '../rows/parseRow';
import { getBuildingWords, isStreetQualifier } from '../rows/streetWords';
import { createLookupKey } from '../text';

export type OrganizationRow = Pick<ParsedRow, 'resource' | 'address'>;

/** Words of a name that do not tell one organization from another. */
const GENERIC_WORDS = new Set(
  splitFoldedWords(`
    a against and at de del el for in la of the to
    agency association center centers coalition corp council inc llc network
    office organization program project service services
    area city community county government national regional state
    abuse assault crisis domestic emergency help helpline hotline line sexual
    shelter victim victims violence
    aid clinic food health immigration legal pantry
    children childrens families family women womens
  `),
);

/** Hosts on which many organizations have their pages. */
const SHARED_HOST_PATTERN =
  /\.gov$|\.[a-z]{2}\.us$|(?:^|\.)(?:facebook|google|instagram)\.com$/;

/** Stands for the state of a nationwide row. */
const ANY_STATE = '*';

/** Short codes such as 211 belong to no organization. */
function listPhoneKeys({ resource }: OrganizationRow): string[] {
  return [resource.phone, resource.textNumber].flatMap(
    (phone) => phone?.match(/^\+\d+/) ?? [],
  );
}

function listHostKeys({ resource }: OrganizationRow): string[] {
  const host = resource.website?.split('/')[2]?.replace(/^www\./, '');
  return host && !SHARED_HOST_PATTERN.test(host) ? [`host:${host}`] : [];
}

function listBuildingKeys({ address }: OrganizationRow): string[] {
  const { street = '', city, zipRecord, coordinates } = address;
  const [houseNumber = '', streetName] = getBuildingWords(street).filter(
    (word) => !isStreetQualifier(word),
  );
  const areas = /^\d/.test(houseNumber) ? [zipRecord?.zip, city] : [];
  return [
    ...areas.flatMap((area) =>
      area
        ? `street:${houseNumber} ${streetName} ${createLookupKey(area)}`
        : [],
    ),
    ...(coordinates ? [`point:${coordinates.lat},${coordinates.lon}`] : []),
  ];
}

/**
 * `lead` is the first two distinctive words of the row's name, or the whole name
 * if it has none. `phrases` are the parts of the name that another `lead` can match.
 */
function splitName({ resource, address }: OrganizationRow): {
  lead: string;
  phrases: string[];
} {
  const stateNames = listStates({ resource, address }).map(getStateName);
  const areaWords = splitFoldedWords([address.city, ...stateNames].join(' '));
  const nameWords = splitFoldedWords(resource.name.en);
  const fullName = nameWords.join(' ');
  const words = nameWords.filter(
    (word) => !GENERIC_WORDS.has(word) && !areaWords.includes(word),
  );
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return {
    lead: pairs[0] ?? words[0] ?? fullName,
    phrases: [fullName, ...words.slice(0, 1), ...pairs],
  };
}

function listStates({ resource, address }: OrganizationRow): string[] {
  const state =
    address.state ??
    (address.coordinates &&
      bundledZipLookup.findNearest(address.coordinates)?.state);
  return [...(state ? [state] : []), ...(resource.serviceStates ?? [])];
}

/** An id or a phone matches anywhere. A name, website or building matches within `states`. */
function listKeys(
  row: OrganizationRow,
  nameKeys: string[],
  states: string[],
): string[] {
  const stateKeys = [
    ...nameKeys,
    ...listHostKeys(row),
    ...listBuildingKeys(row),
  ];
  return [
    `id:${row.resource.id}`,
    ...listPhoneKeys(row),
    ...states.flatMap((state) => stateKeys.map((key) => `${state}|${key}`)),
  ];
}

/**
 * Returns a function that finds the one of `confidentialRows` whose organization
 * a row may belong to. It errs toward a match, which only asks the editor.
 */
export function createOrganizationIndex<Row extends OrganizationRow>(
  confidentialRows: Row[],
): (row: Row) => Row | undefined {
  const rowsByKey = new Map<string, Row>();
  for (const row of confidentialRows) {
    const { lead, phrases } = splitName(row);
    const nameKeys = [`lead:${lead}`, ...phrases.map((text) => `part:${text}`)];
    const states = listStates(row);
    for (const key of listKeys(
      row,
      nameKeys,
      row.resource.nationwide ? [ANY_STATE] : states,
    )) {
      rowsByKey.set(key, row);
    }
  }

  return (row) => {
    // Each name's lead is looked up among the other's phrases.
    const { lead, phrases } = splitName(row);
    const nameKeys = [`part:${lead}`, ...phrases.map((text) => `lead:${text}`)];
    return listKeys(row, nameKeys, [ANY_STATE, ...listStates(row)])
      .map((key) => rowsByKey.get(key))
      .find(Boolean);
  };
}
