const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `formatCount(1200, 'book')` is "1,200 books". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `formatList(['Hana', 'Ren', 'Mio'])` is "Hana, Ren and Mio". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** A no-break space keeps each number on the line of its unit. */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}
