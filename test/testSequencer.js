const DefaultSequencer = require('@jest/test-sequencer').default;
const { partition, uniq, uniqBy } = require('es-toolkit/array');

function getProjectName(test) {
  return test.context.config.displayName.name;
}

/**
 * On a cold cache, workers that load React Native at the same time each transform
 * all of it. So one file of each platform fills the cache while the Node tests run.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const [nodeTests, platformTests] = partition(
      super.sort(tests),
      (test) => getProjectName(test) === 'node',
    );
    const firstPlatformTests = uniqBy(platformTests, getProjectName);
    return uniq([...firstPlatformTests, ...nodeTests, ...platformTests]);
  }
};
