import type { Book } from '../records';

/** Follows `mergedIntoBookId` to the last book of the chain that `findBook` knows. */
export function findFinalBookId(
  bookId: string,
  findBook: (id: string) => Book | undefined,
): string {
  const visitedIds = new Set<string>();
  let id = bookId;
  while (!visitedIds.has(id)) {
    visitedIds.add(id);
    const targetId = findBook(id)?.mergedIntoBookId;
    if (targetId && findBook(targetId)) id = targetId;
  }
  return id;
}
