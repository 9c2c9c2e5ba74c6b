import { sortBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { splitWords } from '../../rows/nameWords';

/** The usual headings of each field, without spaces. Where a list has several, the earlier one wins. */
const HEADINGS_BY_FIELD = {
  id: 'id uid uuid recordid uniqueid identifier',
  name: 'sitename locationname pantryname foodpantryname clinicname centername facilityname officename sheltername branchname libraryname schoolname resourcename name nombre site pantry foodpantry clinic center facility resource',
  program: 'programname servicename program',
  organization:
    'organizationname organisationname orgname agencyname providername partnername businessname companyname organization organisation organizacion org agency provider partner partneragency',
  description: 'description servicedescription descripcion summary about',
  service_types: 'servicetypes servicetype',
  category:
    'category categories type services service servicesoffered typeofservice',
  street:
    'street streetaddress address address1 addressline1 street1 streetaddress1 addr addr1 fulladdress direccion location',
  street_2: 'address2 addressline2 street2 streetaddress2 addr2 suite unit',
  city: 'city town citytown cityname municipality locality ciudad',
  city_state_zip: 'citystatezip citystatezipcode citystzip citystate cityzip',
  state:
    'state st statecode statename stateabbr stateprovince stateterritory estado',
  zip: 'zip zipcode zip5 postalcode postcode postal zippostalcode codigopostal',
  lat: 'lat latitude y',
  lon: 'lon lng long longitude x',
  coordinates: 'coordinates latlon latlng latlong latitudelongitude',
  is_approximate: 'approximate isapproximate',
  phone:
    'phone phonenumber phoneno telephone telephonenumber tel telefono phone1 hotline contactphone contactnumber phone2',
  website:
    'website websiteurl webaddress websiteaddress web webpage homepage url link sitioweb',
  languages: 'languages language languagesspoken idiomas',
  cost: 'cost fee fees price costo',
  hours:
    'hours hoursofoperation openinghours operatinghours openhours businesshours servicehours distributionhours schedule dayshours daysandhours dayshoursofoperation daystimes daysandtimes when horario',
  frequency: 'frequency recurrence weeks weekofmonth weeksofmonth',
  season:
    'season seasonopen seasonstart seasonclose seasonend seasondates months monthsopen',
  is_year_round: 'yearround openyearround',
  is_seasonal: 'seasonal isseasonal',
  service_area: 'servicearea',
  source_date:
    'sourcedate checkedon lastchecked lastverified dateverified verifiedon lastupdated dateupdated updated updatedat lastmodified',
  status: 'status operatingstatus',
  is_open: 'active isactive open isopen currentlyopen',
  is_closed: 'closed isclosed inactive permanentlyclosed temporarilyclosed',
  is_confidential:
    'private isprivate privateaddress addressprivate privatelocation hide hidden',
  is_public:
    'publish publishaddress oktopublish showaddress addresspublic addressispublic notconfidential nonconfidential',
};

export type Field = keyof typeof HEADINGS_BY_FIELD;

export const FIELDS = Object.keys(HEADINGS_BY_FIELD) as Field[];

/** A heading that the editor assigned to a field with `--column`. */
export interface NamedColumn {
  field: Field;
  heading: string;
}

export interface FieldColumn {
  field: Field;
  columnIndex: number;
}

interface KnownHeading {
  field: Field;
  key: string;
  rank: number;
}

const KNOWN_HEADINGS: KnownHeading[] = FIELDS.flatMap((field) =>
  HEADINGS_BY_FIELD[field]
    .split(' ')
    .map((key, rank) => ({ field, key, rank })),
);

/** Words that do not change a heading's meaning, as in "Site Phone". "Mailing" and "Contact" do. */
const NEUTRAL_PREFIX_PATTERN =
  /^(?:agency|business|center|clinic|facility|location|main|office|organization|org|pantry|physical|primary|program|provider|public|service|site)+/;

const SECRECY_HEADING_PATTERN =
  /confiden|secret(?!ar)|undisclosed|sensitive|suppress|withh[eo]ld|safehouse|(?:hide|hidden)(?:address|location)|addresshidden|(?:donot|dont)(?:publish|share|list|disclose)/;

/** Shorter headings differ by one letter by chance. */
const MIN_MISSPELLING_LENGTH = 7;

/** "Name of Center" gives "centername", and "Active (Y/N)" gives "active". */
function createHeadingKey(heading: string): string {
  return splitWords(heading.replace(/(?<=.)\(.*\)/, ''))
    .join(' ')
    .replace(/ (?:y n|yes no)$/, '')
    .replace(/^name of (?:the )?(.+)/, '$1 name')
    .replaceAll(' ', '');
}

function findKnownHeading(heading: string): KnownHeading | undefined {
  const key = createHeadingKey(heading);
  const shortKey = key.replace(NEUTRAL_PREFIX_PATTERN, '');
  const knownHeading =
    KNOWN_HEADINGS.find((known) => known.key === key) ??
    KNOWN_HEADINGS.find((known) => known.key === shortKey);
  if (knownHeading) {
    return knownHeading;
  }
  if (SECRECY_HEADING_PATTERN.test(key) || distance(key, 'confidential') <= 2) {
    return { field: 'is_confidential', key, rank: 0 };
  }
  // "Address 3" is another column, not a misspelling.
  return KNOWN_HEADINGS.find(
    (known) =>
      known.key.length >= MIN_MISSPELLING_LENGTH &&
      !/\d/.test(key) &&
      distance(known.key, key) === 1,
  );
}

export function isSameHeading(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** Returns the columns that hold a field, the preferred column of each field first. */
export function mapHeadings(
  headings: string[],
  namedColumns: NamedColumn[],
): FieldColumn[] {
  const columns = headings.flatMap((heading, columnIndex) => {
    const namedColumn = namedColumns.find((column) =>
      isSameHeading(column.heading, heading),
    );
    if (namedColumn) {
      return { field: namedColumn.field, rank: 0, columnIndex };
    }
    const known = findKnownHeading(heading);
    return known && !namedColumns.some(({ field }) => field === known.field)
      ? { field: known.field, rank: known.rank, columnIndex }
      : [];
  });
  return sortBy(columns, ['rank']);
}

const NAME_FIELDS: Field[] = ['name', 'program', 'organization'];
const CONTACT_FIELDS: Field[] = [
  'street',
  'city',
  'zip',
  'lat',
  'coordinates',
  'phone',
  'website',
];

/** Returns true if `cells` head a name and a way to find or reach it. A title has one cell. */
export function isListHeader(
  cells: string[],
  namedColumns: NamedColumn[],
): boolean {
  const columns = mapHeadings(cells, namedColumns);
  return [NAME_FIELDS, CONTACT_FIELDS].every((fields) =>
    columns.some(({ field }) => fields.includes(field)),
  );
}
