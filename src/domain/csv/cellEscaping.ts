import Papa from 'papaparse';

/** A formula, or digits that a spreadsheet would turn into a date or another number. */
const CONVERTIBLE_TEXT = /^'*(?:[=+\-@＝＋－＠]|(?![1-9]\d{0,8}$)\d[\d\s/:.,%eE-]*$)/;
const TAG_DELIMITER = ', ';

/** Adds an apostrophe before text that a spreadsheet would not keep as text. */
export function escapeText(text: string): string {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  return text.startsWith("'") && CONVERTIBLE_TEXT.test(text.slice(1)) ? text.slice(1) : text;
}

/** The cell is a CSV row itself, so a tag can hold a comma. */
export function joinExportedTags(tags: readonly string[]): string {
  return Papa.unparse([[...tags]], { delimiter: TAG_DELIMITER });
}

export function splitExportedTags(text: string): string[] {
  return Papa.parse<string[]>(text, { delimiter: TAG_DELIMITER }).data.flat();
}
