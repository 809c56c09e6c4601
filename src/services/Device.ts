export interface Device {
  appVersion: string;
  /** The ISO 3166-1 alpha-2 code of the phone's region setting, such as `US`. */
  getRegionCode(): string;
  uses24HourClock(): boolean;
  copyText(text: string): void;
  hideSplashScreen(): void;
}
