import { createGuide } from '@test/factories/guide';
import { createTestRepository } from '@test/factories/repository';
import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

import { findGuideHelp } from './findGuideHelp';

const CHICAGO = { lat: 41.88, lon: -87.63, state: 'IL' };
const GUIDE = createGuide({
  serviceTypeIds: ['immigration_lawyer', 'civil_legal_aid'],
  topicIds: ['court_date', 'bond'],
});
const LAWYER = { serviceTypeIds: ['immigration_lawyer'] };

async function findHelpIds(resources, origin = CHICAGO) {
  const repository = await createTestRepository(resources);
  const { statewide, local, nationwide } = await findGuideHelp(
    repository,
    GUIDE,
    {
      origin,
      radiusMiles: 25,
      language: 'en',
    },
  );
  return [...statewide, ...local, ...nationwide].map(
    ({ resource }) => resource.id,
  );
}

it('lists the three nearest offices that offer the service', async () => {
  const offices = [3, 1, 4, 2].map((index) =>
    createResource({
      ...LAWYER,
      id: `office-${index}`,
      lat: 41.88 + index / 100,
    }),
  );

  expect(await findHelpIds([createResource(), ...offices])).toEqual([
    'office-1',
    'office-2',
    'office-3',
  ]);
});

it('puts an office of the first service type before a nearer one', async () => {
  const resources = [
    createResource({ serviceTypeIds: ['civil_legal_aid'], id: 'legal-aid' }),
    createResource({ ...LAWYER, id: 'lawyer', lat: 41.98 }),
  ];

  expect(await findHelpIds(resources)).toEqual(['lawyer', 'legal-aid']);
});

it('omits an office beyond the radius when one is within it', async () => {
  const resources = [
    createResource({ ...LAWYER, id: 'near' }),
    createResource({ ...LAWYER, id: '138-miles', lat: 39.88 }),
  ];

  expect(await findHelpIds(resources)).toEqual(['near']);
});

it('looks up to 200 miles away when the radius has no office', async () => {
  const resources = [
    createResource({ ...LAWYER, id: '138-miles', lat: 39.88 }),
    createResource({ ...LAWYER, id: '207-miles', lat: 38.88 }),
  ];

  expect(await findHelpIds(resources)).toEqual(['138-miles']);
});

it("lists only the lines of the user's state", async () => {
  const resources = [
    createStatewideResource({ ...LAWYER, id: 'illinois' }),
    createStatewideResource({ ...LAWYER, id: 'texas', serviceStates: ['TX'] }),
  ];

  expect(await findHelpIds(resources)).toEqual(['illinois']);
});

it('omits a line that offers the service but is made for another topic', async () => {
  const resources = [
    createStatewideResource({ ...LAWYER, topicIds: ['scams'] }),
  ];

  expect(await findHelpIds(resources)).toEqual([]);
});

it("lists one national line for each topic, in the guide's order", async () => {
  const resources = [
    createNationwideResource({ id: 'bond', topicIds: ['bond'] }),
    createNationwideResource({
      id: 'general',
      topicIds: ['scams', 'court_date'],
    }),
    createNationwideResource({ id: 'court', topicIds: ['court_date'] }),
  ];

  expect(await findHelpIds(resources)).toEqual(['court', 'bond']);
});

it.each(['detention_information', 'consular_services'])(
  'puts a line of type %s last',
  async (serviceTypeId) => {
    const resources = [
      createNationwideResource({
        id: 'government',
        serviceTypeIds: [serviceTypeId],
        topicIds: ['court_date'],
      }),
      createNationwideResource({ id: 'bond', topicIds: ['bond'] }),
    ];

    expect(await findHelpIds(resources)).toEqual(['bond', 'government']);
  },
);

it('lists only national lines with no location', async () => {
  const resources = [
    createResource(LAWYER),
    createStatewideResource(LAWYER),
    createNationwideResource({ id: 'court', topicIds: ['court_date'] }),
  ];

  expect(await findHelpIds(resources, null)).toEqual(['court']);
});
