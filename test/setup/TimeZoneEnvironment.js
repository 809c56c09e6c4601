const { TestEnvironment } = require('jest-environment-node');

// A zone with an offset and daylight saving time exposes code that confuses local time with UTC.
const DEFAULT_TIME_ZONE = 'America/Chicago';

/**
 * Runs a file in the zone of its `@timeZone` docblock pragma, and backs `setTimeZone`. A test cannot
 * assign `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.fileTimeZone = context.docblockPragmas.timeZone ?? DEFAULT_TIME_ZONE;
    this.global.setProcessTimeZone = setProcessTimeZone;
    setProcessTimeZone(this.fileTimeZone);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(this.fileTimeZone);
  }
};

function setProcessTimeZone(timeZone) {
  // The constructor throws a RangeError for an unknown zone, which TZ would treat as UTC.
  process.env.TZ = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
}
