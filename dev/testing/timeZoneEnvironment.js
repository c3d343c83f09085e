const { TestEnvironment } = require('jest-environment-node');

/** Inside Jest `process.env` is a copy, so a test cannot change the time zone by itself. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = this.global.process.env.TZ;
  }
};
