import { splitWords } from '../../../rows/nameWords';
import { fixCapitalization } from '../../capitalization';
import { formatName, formatStreet, selectPhone } from '../../formatCells';
import { createSiteKey } from '../../siteKey';
import { createWordPattern, SHELTER_NAME_RULE } from '../../siteNames';
import { defineSource } from '../types';

const VICTIM_SERVICE_PATTERN = createWordPattern(
  SHELTER_NAME_RULE.pattern.source,
  'abuse|crisis|rape|sexual|trafficking|trauma|transitional living|womens center|oasis for women',
  // Programs for victims of domestic violence whose names do not say so.
  'casa myrna|daya|enlace comunitario|harborcov|human options|maitri|my sisters place|rainbow services',
  'saathi|safe (?:horizon|passage)|sanctuary for families|sojourner|tapestri',
);

export const dojSource = defineSource({
  idPrefix: 'doj',
  source: 'doj',
  title: 'Recognized immigration legal help (Department of Justice)',
  mainFile: {
    description:
      "the Department of Justice's roster of recognized organizations by state and city (PDF)",
    downloadUrl: 'https://www.justice.gov/eoir/media/1398081/dl?inline',
    headings: ['recognizedOrganization', 'street', 'city', 'state', 'zip'],
    // An organization's second office in a city has no status of its own.
    optionalHeadings: ['phone', 'status', 'reportDate'],
    typicalRowCount: 1500,
  },
  maxAgeMonths: 6,
  // An office whose renewal is pending stays active after its expiration date.
  codeTables: { status: { Active: null, Inactive: 'closed' } },
  getEditionDate: (record) => record.reportDate,
  convertRecord({ recognizedOrganization, city, state, zip, ...record }) {
    const name = formatName(recognizedOrganization);
    const street = formatStreet(...record.street.split(', '));
    // Recognition does not mean that an office has a lawyer or is free.
    const cells = {
      name,
      service_types: 'immigration_legal_help;immigration_applications',
      state,
      phone: selectPhone(record.phone),
    };
    const isVictimService = VICTIM_SERVICE_PATTERN.test(
      splitWords(recognizedOrganization).join(' '),
    );
    // A confidential office's id must not depend on its address, which could be guessed from it.
    return isVictimService
      ? { ...cells, id: createSiteKey({ name, state }), is_confidential: 'yes' }
      : {
          ...cells,
          id: createSiteKey({ name, street, zip }),
          street,
          city: fixCapitalization(city),
          zip,
        };
  },
});
