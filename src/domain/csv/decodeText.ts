import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

/** What Excel writes as plain "CSV" on Western Windows, on Japanese systems and on a Mac. */
const LEGACY_ENCODINGS = ['windows-1252', 'shift_jis', 'macintosh'] as const;
export type TextEncoding = 'utf-8' | (typeof LEGACY_ENCODINGS)[number];

export interface EncodingChoice {
  encoding: TextEncoding;
  /** The text around the first character outside ASCII, as `encoding` reads it. */
  sample: string;
}

const NON_ASCII_CELL = /[^,;"\t\r\n]{0,24}\P{ASCII}[^,;"\t\r\n]{0,24}/u;

/** Returns null if `bytes` is not text in `encoding`. A byte order mark overrides `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding): string | null {
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes);
    // Binary files, such as workbooks, hold U+0000.
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

/** The user chooses, because statistical detection misreads short files without any sign. */
export function listEncodingChoices(bytes: Uint8Array): EncodingChoice[] {
  return LEGACY_ENCODINGS.flatMap((encoding) => {
    const text = decodeText(bytes, encoding);
    if (text === null) return [];
    const start = Math.max(0, text.search(/\P{ASCII}/u) - 24);
    return [{ encoding, sample: NON_ASCII_CELL.exec(text.slice(start))?.[0].trim() ?? '' }];
  });
}
