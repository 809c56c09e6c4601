export { matchesSearchQuery } from './bookSearch';
export { compareTitles } from './bookSort';
export { normalizeIsbn } from './isbn';
