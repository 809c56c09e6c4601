import { getTitleAndAuthorKey } from '../bookMatching';
import type { Book } from '../records';

export interface TextKeys {
  titleKey: string;
  titleAndAuthorKey: string;
}

/** A log repeats each title on many rows, and normalizing text is slow. */
export function createBookKeyCache(): (book: Pick<Book, 'title' | 'author'>) => TextKeys {
  const cache = new Map<string, TextKeys>();
  return ({ title, author }) => {
    const text = `${title}\0${author ?? ''}`;
    const keys = cache.get(text) ?? {
      titleKey: getTitleAndAuthorKey({ title, author: null }),
      titleAndAuthorKey: getTitleAndAuthorKey({ title, author }),
    };
    cache.set(text, keys);
    return keys;
  };
}
