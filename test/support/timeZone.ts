const SystemDateTimeFormat = Intl.DateTimeFormat;

/** Makes new `Intl.DateTimeFormat` instances default to `timeZone`, as a phone's zone change does. */
export function setDeviceTimeZone(timeZone) {
  Intl.DateTimeFormat = function DateTimeFormat(locale, options) {
    return new SystemDateTimeFormat(locale, { timeZone, ...options });
  };
}
