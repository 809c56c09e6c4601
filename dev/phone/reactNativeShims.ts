// Fills the gaps of react-native-web that the app and its libraries would otherwise run into.
import { Appearance, BackHandler, TextInput } from 'react-native';

import { createEmitter } from '../standIns/createEmitter';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

export function installReactNativeShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  BackHandler.addEventListener = (_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  };

  installColorSchemeOverride();
}

/** Adds `Appearance.setColorScheme`, which also changes the result of `useColorScheme`. */
function installColorSchemeOverride(): void {
  const getSystemScheme = Appearance.getColorScheme;
  const changes = createEmitter<Appearance.AppearancePreferences>();
  let override: 'light' | 'dark' | null = null;

  const getColorScheme = (): 'light' | 'dark' =>
    override ?? (getSystemScheme() === 'dark' ? 'dark' : 'light');
  const emitChange = (): void => changes.emit({ colorScheme: getColorScheme() });
  Appearance.addChangeListener(emitChange);

  const replacements: typeof Appearance = {
    getColorScheme,
    addChangeListener: (listener) => ({ remove: changes.subscribe(listener) }),
    setColorScheme(scheme) {
      override = scheme === 'light' || scheme === 'dark' ? scheme : null;
      emitChange();
    },
  };
  Object.assign(Appearance, replacements);
}

/** Calls the listeners from newest to oldest until one handles the press, as Android does. */
export function pressBack(): void {
  const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
  [...backListeners].reverse().some((listener) => listener(event));
}
