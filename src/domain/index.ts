export { matchesSearchQuery } from './bookSearch';
export { compareTitles } from './bookSort';
export { parseImportFile } from './csv/parseImportFile';
export { normalizeIsbn } from './isbn';
