import type { Device } from '@/services/Device';

export interface FakeDevice extends Device {
  regionCode: string;
  is24HourClock: boolean;
  clipboardText: string | null;
  colorSchemeOverride: 'light' | 'dark' | null;
  isSplashScreenVisible: boolean;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    appVersion: '1.0.0',
    regionCode: 'US',
    is24HourClock: false,
    clipboardText: null,
    colorSchemeOverride: null,
    isSplashScreenVisible: true,
    getRegionCode: () => device.regionCode,
    uses24HourClock: () => device.is24HourClock,
    copyText(text) {
      device.clipboardText = text;
    },
    overrideColorScheme(scheme) {
      device.colorSchemeOverride = scheme;
    },
    hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
  };
  return device;
}
