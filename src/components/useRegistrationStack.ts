import { useCallback, useState } from 'react';

/** Returns the latest registered entry, and a stable `register` that returns its own cleanup. */
export function useRegistrationStack<Entry>(): [Entry | undefined, (entry: Entry) => () => void] {
  const [entries, setEntries] = useState<Entry[]>([]);
  const register = useCallback((entry: Entry) => {
    setEntries((current) => [...current, entry]);
    return (): void => setEntries((current) => current.filter((other) => other !== entry));
  }, []);
  return [entries.at(-1), register];
}
