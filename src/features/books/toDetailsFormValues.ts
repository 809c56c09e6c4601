import type { Book } from '@/domain/records';

type DetailName = 'title' | 'author' | 'publisher' | 'isbn';

export function toDetailsFormValues(
  details: Partial<Pick<Book, DetailName>>,
): Record<DetailName, string> {
  return {
    title: details.title ?? '',
    author: details.author ?? '',
    publisher: details.publisher ?? '',
    isbn: details.isbn ?? '',
  };
}
