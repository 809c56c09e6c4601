import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry, uses24HourClock } from 'react-native-localize';

import type { Device } from '@/services/Device';

export function createDevice(appVersion: string): Device {
  return {
    appVersion,
    getRegionCode: getCountry,
    uses24HourClock,
    copyText(text) {
      Clipboard.setString(text);
    },
    overrideColorScheme(scheme) {
      Appearance.setColorScheme(scheme ?? 'unspecified');
    },
    hideSplashScreen() {
      void BootSplash.hide({ fade: true });
    },
  };
}
