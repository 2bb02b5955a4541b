const { TestEnvironment } = require('jest-environment-node');

/**
 * The Node environment with a global `setTimeZone(name)`. Inside a test, `process.env` is a copy, so assigning `TZ`
 * there has no effect on Date.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
