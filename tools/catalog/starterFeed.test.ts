import { loadBundledFeed } from '@/lib/catalog/bundledFeed';

import { STARTER_VERSION } from './build/versions';
import { buildStarterFeed } from './starterFeed';

describe('the bundled feed', () => {
  it('is a published feed or the output of `npm run catalog:bundle`', async () => {
    const bundledFeed = loadBundledFeed();
    const isPublishedFeed = bundledFeed.version > STARTER_VERSION;

    const starterFeed = await buildStarterFeed();

    expect(bundledFeed).toEqual(isPublishedFeed ? bundledFeed : starterFeed);
  });
});
