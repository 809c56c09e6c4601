/** Defined by TimeZoneEnvironment.js. */
declare const setProcessTimeZone: (timeZone: string) => void;

/**
 * Sets the local time zone to the IANA name `timeZone` until the current test ends. An existing
 * `Intl.DateTimeFormat` keeps its zone; for code that caches one, use the `@timeZone` pragma.
 */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
