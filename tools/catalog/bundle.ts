import type { Feed } from '@/lib/catalog/types';

import { describeOutput } from './build/summary';
import { writeFeedFile } from './feedFile';
import { writeOutputFile } from './files';
import { bundleGuides } from './guides/bundleGuides';
import { getProjectPath } from './projectPaths';
import { runCommand } from './runCommand';
import { buildStarterFeed, BUNDLED_FEED_PATH } from './starterFeed';

const BUNDLED_TOPICS_PATH = getProjectPath('assets/data/topicIds.json');

async function bundleTopicIds({ resources }: Feed): Promise<void> {
  const lines = resources
    .filter(({ topicIds }) => topicIds !== undefined)
    .map(({ id, topicIds }) => JSON.stringify([id, topicIds]));
  const text = `[\n${lines.join(',\n')}\n]\n`;
  await writeOutputFile(BUNDLED_TOPICS_PATH, '.json', text);
}

void runCommand(async () => {
  const feed = await buildStarterFeed();
  const guidesLine = await bundleGuides();
  const feedText = await writeFeedFile(BUNDLED_FEED_PATH, feed);
  await bundleTopicIds(feed);
  return [...describeOutput(BUNDLED_FEED_PATH, feed, feedText), guidesLine];
});
