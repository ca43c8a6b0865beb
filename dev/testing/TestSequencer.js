/* eslint-env node */
const DefaultSequencer = require('@jest/test-sequencer').default;

/** Starts one component test first, so that the others find React Native compiled in the cache. */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const [first, ...others] = sortedTests.filter(({path}) =>
      path.endsWith('.tsx'),
    );
    const domainTests = sortedTests.filter(({path}) => !path.endsWith('.tsx'));
    return first ? [first, ...domainTests, ...others] : domainTests;
  }
};
