import { createVocabulary } from '../text';

const PUBLISHER_BY_SOURCE_ID = {
  orr: 'Office of Refugee Resettlement',
  prm: 'U.S. Department of State',
  doj: 'U.S. Department of Justice',
  eoir: 'U.S. Department of Justice',
  dol: 'U.S. Department of Labor (CareerOneStop)',
  hud: 'U.S. Department of Housing and Urban Development',
  hrsa: 'Health Resources and Services Administration',
  imls: 'Institute of Museum and Library Services',
  head_start: 'Office of Head Start',
  nces: 'National Center for Education Statistics',
  samhsa: 'Substance Abuse and Mental Health Services Administration',
  lsc: 'Legal Services Corporation',
  ian: 'Immigration Advocates Network',
  nld: 'National Literacy Directory',
  nafc: 'National Association of Free and Charitable Clinics',
  feeding_america: 'Feeding America',
  pantry: 'The regional food bank',
  cap: 'Community Action Partnership',
  ccusa: 'Catholic Charities USA',
  bgca: 'Boys & Girls Clubs of America',
  salvation_army: 'The Salvation Army',
  provider: "The provider's website",
};

const PUBLISHERS = createVocabulary(
  Object.entries(PUBLISHER_BY_SOURCE_ID).map(([sourceId, publisher]) => [
    publisher,
    [sourceId],
  ]),
);

/** Returns the publisher of the first source. A source that is not an id stays as written. */
export function parseSourceName(text: string): string | undefined {
  // A comma separates ids, but may be part of a publisher's name.
  const [firstId = ''] = text.split(/[;,]/);
  return (
    PUBLISHERS.findValue(firstId) ??
    text
      .split(';')
      .map((source) => source.trim())
      .find((source) => source !== '')
  );
}
