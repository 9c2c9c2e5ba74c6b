import { loadBundledFeed, loadBundledTopicIds } from './bundledFeed';
import { validateFeed } from './validateFeed';

describe('loadBundledFeed', () => {
  it('returns a feed that validation leaves unchanged', () => {
    const bundledFeed = loadBundledFeed();

    const result = validateFeed(bundledFeed);

    expect(result).toEqual({ feed: bundledFeed, droppedCount: 0 });
  });
});

describe('loadBundledTopicIds', () => {
  it('has the topics of each bundled resource that lists any', () => {
    const entries = loadBundledFeed()
      .resources.filter(({ topicIds }) => topicIds)
      .map(({ id, topicIds }) => [id, topicIds]);

    expect(loadBundledTopicIds()).toEqual(new Map(entries));
  });
});
