export interface DeviceLocale {
  /** In order of preference. */
  languageCodes: readonly (string | null)[];
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
}
