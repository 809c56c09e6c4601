import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';

export interface ClockState {
  now: Date;
  /** The start of the local day. The same object until the date or the time zone changes. */
  today: Date;
}

export interface ClockStore extends Omit<StoreApi<ClockState>, 'setState'> {
  refresh(): void;
}

/** The time that screens display. Commands read the exact time from `getNow` instead. */
export function createClockStore(getNow: () => Date): ClockStore {
  function readClock(previous?: ClockState): ClockState {
    const now = getNow();
    const today = parseCalendarDate(toCalendarDate(now));
    return { now, today: previous?.today.getTime() === today.getTime() ? previous.today : today };
  }
  const store = createStore(() => readClock());
  return { ...store, refresh: () => store.setState(readClock) };
}
