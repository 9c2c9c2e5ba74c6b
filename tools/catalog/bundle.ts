import { describeOutput } from './build/summary';
import { writeFeedFile } from './feedFile';
import { bundleGuides } from './guides/bundleGuides';
import { runCommand } from './runCommand';
import { buildStarterFeed, BUNDLED_FEED_PATH } from './starterFeed';

void runCommand(async () => {
  const feed = await buildStarterFeed();
  const guidesLine = await bundleGuides();
  const feedText = await writeFeedFile(BUNDLED_FEED_PATH, feed);
  return [...describeOutput(BUNDLED_FEED_PATH, feed, feedText), guidesLine];
});
