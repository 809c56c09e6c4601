export interface Device {
  appVersion: string;
  /** The ISO 3166-1 alpha-2 code of the phone's region setting, such as `US`. */
  getRegionCode(): string;
  uses24HourClock(): boolean;
  copyText(text: string): void;
  /** Makes the system's dialogs and keyboard use `scheme`, or the phone's setting if it is null. */
  overrideColorScheme(scheme: 'light' | 'dark' | null): void;
  hideSplashScreen(): void;
}
