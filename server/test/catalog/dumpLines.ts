export function createIsbn(index: number): string {
  return String(9780000000000 + index);
}

function formatDumpLine(type: string, key: string, fields: object, year = 2020): string {
  return `/type/${type}\t${key}\t1\t${year}-01-01T00:00:00\t${JSON.stringify(fields)}\n`;
}

export function formatEdition(index: number, fields: object, year?: number): string {
  const edition = { isbn_13: [createIsbn(index)], ...fields };
  return formatDumpLine('edition', `/books/OL${index}M`, edition, year);
}

export function formatWork(index: number, fields: object): string {
  return formatDumpLine('work', `/works/OL${index}W`, fields);
}

export function formatAuthor(index: number, name: string): string {
  return formatDumpLine('author', `/authors/OL${index}A`, { name });
}
