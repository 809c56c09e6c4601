import { COVER_PALETTES } from '@/theme/artColors';

import { MOTIFS } from './motifs';

export interface CoverDesign {
  motifName: keyof typeof MOTIFS;
  paletteName: keyof typeof COVER_PALETTES;
}

const MOTIF_NAMES = Object.keys(MOTIFS) as CoverDesign['motifName'][];
const PALETTE_NAMES = Object.keys(COVER_PALETTES) as CoverDesign['paletteName'][];

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** The same title gives the same design on every phone, whatever its case or outer spaces. */
export function getCoverDesign(title: string): CoverDesign {
  const hash = hashText(title.trim().toLowerCase());
  return {
    motifName: MOTIF_NAMES[(hash >>> 16) % MOTIF_NAMES.length] ?? 'moon',
    paletteName: PALETTE_NAMES[hash % PALETTE_NAMES.length] ?? 'midnight',
  };
}
