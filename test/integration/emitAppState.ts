import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to the background or the foreground, through React Native's mock of AppState. */
export function emitAppState(status: AppStateStatus) {
  return act(async () => {
    AppState.currentState = status;
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(status);
    }
  });
}
