import { renderHook } from '@testing-library/react-native';

import { useClockRefresh } from '@/features/shell/useClockRefresh';
import { AppContext } from '@/state/AppContext';
import { createClockStore } from '@/state/clockStore';

afterEach(() => jest.useRealTimers());

test('the date changes at midnight while the app stays open', () => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 23, 58, 30) });
  const clock = createClockStore(() => new Date());
  const wrapper = ({ children }) => <AppContext value={{ clock }}>{children}</AppContext>;
  renderHook(useClockRefresh, { wrapper });

  jest.advanceTimersByTime(90_000);

  expect(clock.getState().today).toEqual(new Date(2026, 5, 16));
});
