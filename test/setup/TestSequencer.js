const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * Runs one screen test, then the logic tests, then the other screen tests. With an empty cache, one
 * worker then compiles the UI libraries, instead of every worker compiling them at the same time.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(({ path }) => path.endsWith('.tsx'));
    const logicTests = sortedTests.filter(({ path }) => !path.endsWith('.tsx'));
    return [...screenTests.slice(0, 1), ...logicTests, ...screenTests.slice(1)];
  }
};
