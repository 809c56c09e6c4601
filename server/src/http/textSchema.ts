import { z } from 'zod';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** PostgreSQL rejects U+0000, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** A string that PostgreSQL can store, with its length limits counted in Unicode code points. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits): z.ZodString {
  return z
    .string()
    .refine(isStorableText, { error: 'must not contain U+0000 or a lone surrogate' })
    .refine((text) => countCodePoints(text) >= minLength, {
      error: `must have at least ${minLength} ${minLength === 1 ? 'character' : 'characters'}`,
    })
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: `must have at most ${maxLength} characters`,
    })
    .meta({ minLength, maxLength });
}
