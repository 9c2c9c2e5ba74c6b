import { createSearch, createService, HOUSTON } from './createSearch';

/** Searches food pantries that have `names`. */
function searchPantries(names, query, overrides) {
  const resources = names.map((name) =>
    createService(name, 'food_pantry', overrides),
  );
  return createSearch(resources)(query);
}

function listTopIds({ sections }) {
  return sections.top.map(({ resource }) => resource.id);
}

describe('the 911 card', () => {
  it.each([
    ['a name that is a keyword', 'ambulance', 'Ambulance', 'food_pantry'],
    [
      "a hotline's name",
      'overdose zenith',
      'Overdose Zenith',
      'crisis_hotline',
    ],
    ['an acronym that begins a danger', 'AMBULA', 'AMBULA Inc', 'food_pantry'],
  ])('stays for %s', async (_description, query, name, serviceTypeId) => {
    const search = createSearch([createService(name, serviceTypeId)]);

    expect((await search(query)).plan.isDanger).toBe(true);
  });
});

describe('the need of a query', () => {
  it.each([
    [
      'a whole name of keywords alone',
      'dentist and lawyer',
      'Dentist and Lawyer',
    ],
    [
      'a phrase that only one name has',
      'zenith dentist',
      'Zenith Dentist West',
    ],
    ['a nationality in a name', 'ethiopian', 'Ethiopian Zenith'],
  ])('stays beside %s', async (_description, query, name) => {
    const { plan } = await searchPantries([name], query);

    expect(plan.topicIds).not.toEqual([]);
  });

  it('is not narrowed by one other word of a sentence', async () => {
    const names = ['Alder', 'Zenith'];

    const { ids } = await searchPantries(names, 'food for the zenith ');

    expect(ids).toEqual(names);
  });

  it('puts no name first that only repeats its keywords', async () => {
    const result = await searchPantries(
      ['Dentist and Lawyer West'],
      'dentist and lawyer',
    );

    expect(listTopIds(result)).toEqual([]);
  });
});

describe('the start of a name', () => {
  it.each([
    ['whose last letters are a word', 'zenith head st', 'Zenith Head Start'],
    ['that is also a town', 'lawndale zenith', 'Lawndale Zenith Center'],
  ])('%s comes first', async (_description, query, name) => {
    const result = await searchPantries([name], query, HOUSTON);

    expect(listTopIds(result)).toEqual([name]);
  });

  it.each([
    ['a need as its second word', 'senior car', 'Senior Care Center'],
    [
      'only a town, far from that town',
      'richmond area',
      'Richmond Area Center',
    ],
  ])('does not come first for %s', async (_description, query, name) => {
    const result = await searchPantries([name], query, HOUSTON);

    expect(listTopIds(result)).toEqual([]);
  });

  it("outranks a small town of the user's state", async () => {
    const { location } = await searchPantries(
      ['Erie Zenith Center'],
      'erie zenith',
    );

    expect(location).toBeNull();
  });

  it('keeps the large town that it has', async () => {
    const { location } = await searchPantries(
      ['Dallas Zenith Center'],
      'dallas zenith',
    );

    expect(location.state).toBe('TX');
  });
});

describe('a nationality', () => {
  it.each([
    ['puts a nearby name first', {}, ['Ethiopian Zenith']],
    ['puts no distant name first', HOUSTON, []],
  ])('%s', async (_description, address, expectedIds) => {
    const result = await searchPantries(
      ['Ethiopian Zenith'],
      'ethiopian',
      address,
    );

    expect(listTopIds(result)).toEqual(expectedIds);
  });
});

describe('an acronym', () => {
  it('stands for the organization with the most offices', async () => {
    const names = ['ZQX North', 'ZQX South', 'Zenith Quill Xylem'];

    const result = await searchPantries(names, 'ZQX');

    expect(listTopIds(result)).toEqual(['ZQX North', 'ZQX South']);
  });

  it('keeps the town that follows it', async () => {
    const { location } = await searchPantries(['ZQX North'], 'zqx houston');

    expect(location.city).toBe('Houston');
  });
});

describe('the text of records', () => {
  it.each([
    ['answers a need that no resource offers', 'dentist', ['Alder']],
    ['answers such a need beside another word', 'zenith dentist', ['Alder']],
    ['answers a state that has no local resource', 'montana', ['Alder']],
    ['does not answer a danger', 'ambulance', []],
  ])('%s', async (_description, query, expectedIds) => {
    const line = { nationwide: true, description: { en: query } };

    const { ids } = await searchPantries(['Alder'], query, line);

    expect(ids).toEqual(expectedIds);
  });
});
