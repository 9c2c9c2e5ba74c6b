import { LOCALES } from '@/lib/i18n/languages';

import {
  createSearch,
  createService,
  HOUSTON,
  planSearch,
} from './createSearch';

async function listTopicIds(query, options) {
  return (await planSearch(query, options)).topicIds;
}

describe('spelling', () => {
  it.each([
    ['one edit from a common word, in a sentence', 'I need a lawer ', 'lawyer'],
    [
      'two edits that sound almost right',
      'sitisenchip ',
      'citizenship_assistance',
    ],
  ])('corrects %s', async (_description, query, topicId) => {
    expect(await listTopicIds(query)).toEqual([topicId]);
  });

  it.each([
    ['a short word of a sentence', 'I have a goat '],
    ['one of several unknown words', 'pointing zebra '],
    ['an English word to a Spanish one', 'this is my bacuna '],
  ])('does not correct %s', async (_description, query) => {
    expect(await listTopicIds(query)).toEqual([]);
  });

  it('does not complete a whole word to another need', async () => {
    expect(await listTopicIds('road')).toEqual([]);
  });

  it('corrects a word that sounds like a keyword, although a record has it', async () => {
    const search = createSearch([
      createService('Alder', 'dental_care', {
        description: { en: 'Has a dentizt.' },
      }),
    ]);

    expect((await search('dentizt')).plan.correctedQuery).toBe('dentist');
  });
});

describe("another language's lexicon", () => {
  it.each([
    ['is not loaded for English words', 'I need food', 0],
    ['is loaded for any other word', 'I need comida', 1],
  ])('%s', async (_description, query, expectedCallCount) => {
    const loadLexicon = jest.spyOn(LOCALES.es, 'loadLexicon').mockClear();

    await planSearch(query);

    expect(loadLexicon).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('keywords', () => {
  it.each([
    ['"aid" is not "AIDS"', 'aid ', []],
    ['the exact form outranks its stem', 'got shots ', ['vaccines']],
    ['a whole keyword outranks a completed one', 'I need a car', []],
    ["the app's language outranks another", 'dentist comida', ['dental_care']],
    ['a phrase of stop words has no gaps', 'my problem is people ', []],
    [
      'an attack of illness is no violence',
      'he has a heart attack',
      ['medical_emergency'],
    ],
    [
      'a situation explains its own words',
      'my landlord took me to court',
      ['tenant_problem'],
    ],
  ])('are chosen so that %s', async (_description, query, topicIds) => {
    expect(await listTopicIds(query)).toEqual(topicIds);
  });

  it("keep the meaning that the app's language gives a word", async () => {
    expect((await planSearch('gas stove for sale')).isDanger).toBe(false);
  });

  it("take the meaning of the sentence's own language", async () => {
    expect((await planSearch('sale humo del apartamento')).isDanger).toBe(true);
  });

  it('bring no general guide under the 911 card', async () => {
    expect(
      (await planSearch('not breathing, need a doctor')).guideId,
    ).toBeNull();
  });
});

describe('a small town', () => {
  const OGALLALA = { city: 'Ogallala', state: 'NE', lat: 41.13, lon: -101.72 };

  it('of ordinary words is found after a cue', async () => {
    expect((await planSearch('food in cold spring')).locations[0].city).toBe(
      'Cold Spring',
    );
  });

  it.each([
    ['yields to a name elsewhere', HOUSTON, '60601', undefined],
    ['outranks a name in that town', OGALLALA, '60601', 'Ogallala'],
    ["outranks any name in the user's own state", HOUSTON, '69201', 'Ogallala'],
  ])('%s', async (_description, address, zip, expectedCity) => {
    const search = createSearch([
      createService('Ogallala Trust', 'food_pantry', address),
    ]);

    expect((await search('ogallala', { zip })).location?.city).toBe(
      expectedCity,
    );
  });
});

describe('a name', () => {
  it.each(['Dallas', 'San Antonio'])(
    'does not remove the large town %s that it repeats',
    async (name) => {
      const search = createSearch([createService(name, 'food_pantry')]);

      expect((await search(name)).location.state).toBe('TX');
    },
  );

  it('of a nationwide line does not hide the help nearby', async () => {
    const search = createSearch([
      createService('Alder', 'food_pantry'),
      createService('Zenith Line', 'food_pantry', { nationwide: true }),
    ]);

    expect((await search('food zenith')).ids).toContain('Alder');
  });

  it('is not picked out of a sentence that is not understood', async () => {
    const search = createSearch([createService('Zenith Line', 'food_pantry')]);

    expect((await search('the zenith is qqqq ')).ids).toEqual([]);
  });
});
