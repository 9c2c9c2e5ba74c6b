import { createResource } from '@test/factories/resource';

import { listSpokenLanguageCodes } from './spokenLanguages';

describe('listSpokenLanguageCodes', () => {
  it('lists each code once, the most listed first', () => {
    const resources = [['so', 'es'], ['es', 'ar'], []].map((languagesSpoken) =>
      createResource({ languagesSpoken }),
    );

    expect(listSpokenLanguageCodes(resources)).toEqual(['es', 'ar', 'so']);
  });
});
