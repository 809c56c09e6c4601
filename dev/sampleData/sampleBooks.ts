export interface SampleBook {
  title: string;
  author: string;
  publisher: string;
  tags: string[];
  readingCount: number;
}

// The titles, authors and publishers are fictional.
const SAMPLE_BOOK_ROWS: [string, string, string, string[], number][] = [
  ['The Moon Forgot Her Slippers', 'I. Marsh', 'Lantern Press', ['Bedtime'], 35],
  ['Fox Goes Over the Hill', 'T. Okada', 'Lantern Press', ['Animals'], 31],
  ['Small Boat, Big Sea', 'L. Ferreira', 'Harbor Books', ['Library'], 31],
  ['Where Rain Comes From', 'N. Adeyemi', 'Harbor Books', ['Nature', 'Library'], 18],
  ['Ten Sleepy Pines', 'R. Holm', 'Northwood', ['Bedtime', 'Nature'], 12],
  ['Up, Up, Umbrella', 'C. Duval', 'Northwood', ['Rhymes'], 14],
  ['Otter’s Odd Socks', 'P. Whitlock', 'Lantern Press', ['Animals', 'Rhymes'], 26],
  ['おつきさまの おさんぽ', 'もり はるか', 'こだま書房', ['Bedtime'], 22],
  ['Grandpa’s Green Tractor', 'D. Novak', 'Fieldgate', [], 19],
  ['A Whale in the Bathtub', 'S. Rahman', 'Harbor Books', ['Animals'], 17],
  ['Goodnight, Little Lighthouse', 'E. Brandt', 'Harbor Books', ['Bedtime', 'Library'], 15],
  ['Pancakes for Penguin', 'J. Amari', 'Fieldgate', ['Animals'], 9],
  ['The Quietest Drum', 'M. Osei', 'Northwood', ['Library'], 6],
  ['Snail Mail', 'B. Lindqvist', 'Fieldgate', ['Animals', 'Nature'], 4],
];

export const SAMPLE_BOOKS: SampleBook[] = SAMPLE_BOOK_ROWS.map(
  ([title, author, publisher, tags, readingCount]) => ({
    title,
    author,
    publisher,
    tags,
    readingCount,
  }),
);

export const SAMPLE_WANT_TO_READ_BOOKS = [
  { title: 'Badger Bakes a Cloud', note: 'Recommended by Grandma' },
  { title: 'The Puddle Express', note: 'Saw it at library story time' },
  { title: 'Hush, Little Forest', note: 'Recommended by daycare' },
];

export const SAMPLE_COMMENTS = [
  'Said the last page before I turned to it.',
  'Asked for it twice in a row.',
  'Fell asleep halfway through.',
  'Did all the voices herself.',
  'Giggled at the picture on the back cover.',
];
