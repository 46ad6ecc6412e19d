// jest-expo's environment, with a real network for Firebase to reach the emulators over.
const { getIOSPreset } = require('jest-expo/config');

const XMLHttpRequest = require('./streamingRequest');

const { TestEnvironment } = require(getIOSPreset().testEnvironment);

module.exports = class PhoneEnvironment extends TestEnvironment {
  timers = [];

  constructor(...args) {
    super(...args);
    this.global.realNetwork = { fetch, XMLHttpRequest, URL, URLSearchParams };
    this.global.problems = [];
    this.global.setTimeout = (...timerArgs) => {
      const timer = setTimeout(...timerArgs);
      this.timers.push(timer);
      return timer;
    };
  }

  handleTestEvent({ name, test }) {
    if (name !== 'test_done') return;
    const problems = this.global.problems.splice(0);
    if (test.errors.length === 0) return;
    for (const problem of problems) console.warn(`"${test.name}" had a problem while ${problem}`);
  }

  // Firestore and react-query leave timers behind, which would keep Jest running.
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
