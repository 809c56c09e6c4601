// Fills the gaps of react-native-web that the app and its libraries would otherwise run into.
import { BackHandler, TextInput } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

export function installReactNativeShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  BackHandler.addEventListener = (_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  };
}

/** Calls the listeners from newest to oldest until one handles the press, as Android does. */
export function pressBack(): void {
  const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
  [...backListeners].reverse().some((listener) => listener(event));
}
