const { testEnvironment } = require('@react-native/jest-preset');

/**
 * Runs a test file in a time zone with daylight saving. A test's own
 * `process.env` is a copy, so only its environment can change Node's zone.
 */
module.exports = class BerlinEnvironment extends require(testEnvironment) {
  async setup() {
    this.outerZone = process.env.TZ;
    process.env.TZ = 'Europe/Berlin';
    await super.setup();
  }

  async teardown() {
    if (this.outerZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.outerZone;
    }
    await super.teardown();
  }
};
