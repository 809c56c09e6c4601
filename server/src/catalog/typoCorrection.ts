import { desc, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { catalogTerms } from './schema.js';

const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');
const MAX_CORRECTIONS_PER_WORD = 5;

export function isCorrectableWord(word: string): boolean {
  return /^[a-z]{3,20}$/.test(word);
}

/** Returns the strings that are one insertion, deletion, substitution or transposition away. */
function generateSingleEdits(word: string): Set<string> {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  return edits;
}

/** Maps each word to the most frequent catalog terms one edit away. Words with none are left out. */
export async function findCorrections(
  database: Queryable,
  words: string[],
): Promise<Map<string, string[]>> {
  const corrections = new Map<string, string[]>();
  for (const word of words.filter(isCorrectableWord)) {
    const rows = await database
      .select({ term: catalogTerms.term })
      .from(catalogTerms)
      .where(sql`${catalogTerms.term} = any(${sql.param([...generateSingleEdits(word)])})`)
      .orderBy(desc(catalogTerms.bookCount), catalogTerms.term)
      .limit(MAX_CORRECTIONS_PER_WORD);
    const terms = rows.map((row) => row.term);
    if (terms.length > 0) corrections.set(word, terms);
  }
  return corrections;
}
