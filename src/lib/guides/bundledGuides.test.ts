import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { LANGUAGES } from '@/lib/i18n/languages';
import { createTestRepository } from '@test/factories/repository';

import { loadBundledGuides } from './bundledGuides';
import { findGuideHelp } from './findGuideHelp';

const CHICAGO_CONTEXT = {
  origin: { lat: 41.88, lon: -87.63, state: 'IL' },
  radiusMiles: 25,
  language: 'en',
};

let repository;
beforeAll(async () => {
  repository = await createTestRepository(loadBundledFeed().resources);
});

describe.each(loadBundledGuides())('$id', (guide) => {
  it('is written in every language', () => {
    expect(Object.keys(guide.texts).sort()).toEqual([...LANGUAGES].sort());
  });

  it('finds help in Illinois and a national line in the bundled catalog', async () => {
    const { statewide, local, nationwide } = await findGuideHelp(
      repository,
      guide,
      CHICAGO_CONTEXT,
    );

    expect([...statewide, ...local]).not.toEqual([]);
    expect(nationwide).not.toEqual([]);
  });
});
