import { useRef } from 'react';

import type { Book } from '@/domain/records';
import { useApp } from '@/state/AppContext';

const DOUBLE_TAP_MS = 500;

type BookAction = (book: Book) => void;

/** For an action that removes its card: a double tap would also hit the card that moves up. */
export function useDoubleTapGuard(action: BookAction | undefined): BookAction | undefined {
  const { getNow } = useApp().services;
  const lastTapTimeRef = useRef(-Infinity);
  if (!action) return undefined;
  return (book) => {
    const time = getNow().getTime();
    if (Math.abs(time - lastTapTimeRef.current) < DOUBLE_TAP_MS) return;
    lastTapTimeRef.current = time;
    action(book);
  };
}
