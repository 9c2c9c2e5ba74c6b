import { planSearch } from './createSearch';

const planCreoleSearch = (query) => planSearch(query, { language: 'ht' });

describe('search in Haitian Creole', () => {
  it.each([
    ['mwen bezwen yon avoka', 'lawyer'],
    ['dan m ap fè m mal', 'dental_care'],
    ['m pa ka peye lwaye a', 'housing_assistance'],
    ['map cheche travay', 'job_search'],
    ['pèmi travay', 'work_permit'],
    ['kote pou m aprann angle', 'english_classes'],
  ])('finds the need in "%s"', async (query, expectedTopicId) => {
    expect((await planCreoleSearch(query)).topicIds).toEqual([expectedTopicId]);
  });

  it.each([
    ['moin bezoin docteur', 'primary_care'],
    ['moin bezoin manger', 'food'],
    ['m bezwen lunette', 'eye_care'],
  ])('reads the French spelling in "%s"', async (query, expectedTopicId) => {
    expect((await planCreoleSearch(query)).topicIds).toEqual([expectedTopicId]);
  });

  it.each([
    ['mari mwen ap bat mwen', 'domestic_violence'],
    ["mari'm ap bat'm", 'domestic_violence'],
    ['lap batm', 'domestic_violence'],
    ['m anvi touye tèt mwen', 'self_harm'],
    ['pitit la bwè klowòks', 'poisoning'],
    ['papa m bwè twòp grenn', 'poisoning'],
    ['pitit mwen poko rantre lakay', 'general_danger'],
    ['patwon an pran paspò m', 'trafficking'],
    ['m pa ka respire', 'medical_emergency'],
    ['mpaka respire', 'medical_emergency'],
    ['kay la pran dife', 'general_danger'],
  ])('signals danger in "%s"', async (query, expectedTopicId) => {
    const { isDanger, topicIds } = await planCreoleSearch(query);

    expect([isDanger, topicIds[0]]).toEqual([true, expectedTopicId]);
  });

  it.each([
    'mari m bezwen travay',
    'm ap mouri grangou',
    'pitit mwen fèt isit',
    'bil dlo a monte',
    'm pa pale angle m bezwen manje',
    'klinik pou moun san asirans',
  ])('signals no danger in "%s"', async (query) => {
    expect((await planCreoleSearch(query)).isDanger).toBe(false);
  });

  it.each(['I need a tire', 'he needs a bat', 'dog mode'])(
    'signals no danger in the English homograph of "%s"',
    async (query) => {
      expect((await planSearch(`${query} `)).isDanger).toBe(false);
    },
  );

  it.each([
    ['imigrasyon devan pòt mwen', 'ice-at-door'],
    ['ICE arete frè m', 'detained'],
    ['patwon an pa peye m', 'work-rights'],
  ])('finds the guide for "%s"', async (query, expectedGuideId) => {
    expect((await planCreoleSearch(query)).guideId).toBe(expectedGuideId);
  });

  it('does not read Spanish "dan" as the Creole word for tooth', async () => {
    expect((await planSearch('donde dan comida')).topicIds).toEqual(['food']);
  });

  it('finds a town by its Creole name', async () => {
    const { locations } = await planCreoleSearch('manje nan Miyami');

    expect(locations[0]).toMatchObject({ city: 'Miami', state: 'FL' });
  });

  it('reads a state code that is a French stop word', async () => {
    const { locations } = await planCreoleSearch('gadri spring valley ny');

    expect(locations[0]).toMatchObject({ city: 'Spring Valley', state: 'NY' });
  });
});
