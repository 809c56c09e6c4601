export const MAX_TITLE_LENGTH = 300;
export const MAX_NAME_LENGTH = 200;

export interface EditionRecord {
  type: 'edition';
  isbns: string[];
  title: string;
  publisher: string | null;
  /** Names that the source spells out. For a dump, they apply only when no author key resolves. */
  authorText: string | null;
  authorKeys: string[];
  workKey: string | null;
  isChildrensBook: boolean;
  isCurated: boolean;
  /** ISO 8601. The later record wins when two share an ISBN. */
  modifiedAt: string | null;
}

export interface WorkRecord {
  type: 'work';
  key: string;
  authorKeys: string[];
  isChildrensBook: boolean;
}

export interface AuthorRecord {
  type: 'author';
  key: string;
  name: string;
}

export type SourceRecord = EditionRecord | WorkRecord | AuthorRecord;

export type ParseResult = SourceRecord | { type: 'skipped'; reason: string };

export interface ParsedLine {
  lineNumber: number;
  result: ParseResult;
}

/** Returns one line of storable NFC text within `maxLength` code points, or null when blank. */
export function cleanText(text: string | undefined, maxLength: number): string | null {
  const line = (text ?? '')
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (line.length <= maxLength) return line || null;
  return Array.from(line).slice(0, maxLength).join('').trimEnd();
}
