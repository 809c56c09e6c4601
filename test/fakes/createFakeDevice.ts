import type { Device } from '@/services/Device';

export interface FakeDevice extends Device {
  regionCode: string;
  is24HourClock: boolean;
  clipboardText: string | null;
  isSplashScreenVisible: boolean;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    appVersion: '1.0.0',
    regionCode: 'US',
    is24HourClock: false,
    clipboardText: null,
    isSplashScreenVisible: true,
    getRegionCode: () => device.regionCode,
    uses24HourClock: () => device.is24HourClock,
    copyText(text) {
      device.clipboardText = text;
    },
    hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
  };
  return device;
}
