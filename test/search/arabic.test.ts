import * as townSearch from '@/lib/geo/townSearch';

import { planSearch } from './createSearch';

const planArabicSearch = (query) => planSearch(query, { language: 'ar' });

describe('search in Arabic', () => {
  it.each([
    ['a plural verb with a tense marker', 'الاولاد ما بيصحوا'],
    ['a negation attached to its verb', 'البنية ماتتنفس'],
    ['a subject inside a phrase', 'سكر امي ٣٥ وبتخرف'],
    ['a person and an incident', 'العامل اندفن تحت التراب'],
  ])('signals danger for %s', async (_, query) => {
    expect((await planArabicSearch(query)).isDanger).toBe(true);
  });

  it.each([
    'ساعدونا بدنا اكل للاولاد',
    'انا في شرق شيكاغو',
    'ابني مريض بدي عيادة',
    'ابني سقط بالامتحان',
  ])('signals no danger in "%s"', async (query) => {
    expect((await planArabicSearch(query)).isDanger).toBe(false);
  });

  it('does not look up a town for each combination of attached words', async () => {
    const findTowns = jest.spyOn(townSearch, 'findTowns');

    await planArabicSearch('وووووووووو '.repeat(4));

    expect(findTowns.mock.calls.length).toBeLessThan(500);
  });
});
