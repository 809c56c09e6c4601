import type { Book } from '@/domain/records';

/** "Author · Publisher", without the missing parts. */
export function formatCredits({ author, publisher }: Pick<Book, 'author' | 'publisher'>): string {
  return [author, publisher].filter(Boolean).join(' · ');
}
