import { useCallback, useState } from 'react';

/** Returns the entries, oldest first, and a stable `register` that returns its own cleanup. */
export function useRegistrationStack<Entry>(): [Entry[], (entry: Entry) => () => void] {
  const [entries, setEntries] = useState<Entry[]>([]);
  const register = useCallback((entry: Entry) => {
    setEntries((current) => [...current, entry]);
    return (): void => setEntries((current) => current.filter((other) => other !== entry));
  }, []);
  return [entries, register];
}
