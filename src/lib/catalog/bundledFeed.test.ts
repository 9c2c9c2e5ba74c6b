import { loadBundledFeed } from './bundledFeed';
import { validateFeed } from './validateFeed';

describe('loadBundledFeed', () => {
  it('returns a feed that validation leaves unchanged', () => {
    const bundledFeed = loadBundledFeed();

    const result = validateFeed(bundledFeed);

    expect(result).toEqual({ feed: bundledFeed, droppedCount: 0 });
  });
});
