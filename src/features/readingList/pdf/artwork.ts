import escapeHtml from 'escape-html';

import { getCoverDesign } from '@/components/cover/coverDesign';
import { MOTIFS } from '@/components/cover/motifs';
import { getTitleInitial } from '@/components/getInitial';
import { createSparkle } from '@/components/svgPaths';
import { type Mood, MOODS } from '@/domain/records';
import { COVER_PALETTES, COVER_SPINE_COLOR } from '@/theme/artColors';

import { BANNER_HEIGHT } from './pageLayout';

// All color areas are SVG, because iOS omits CSS backgrounds from print by default.

const FACE_SIZE = 24;
const DOT_EYES = 'M9 9.5v.5M15 9.5v.5';

const FACE_PATHS: Record<Mood, string> = {
  1: `${DOT_EYES}M8.5 16.5q3.5-3.5 7 0`,
  2: 'M7.5 10h2.5M14 10h2.5M8.5 15.5h7',
  3: `${DOT_EYES}M8.5 15.5h7`,
  4: `${DOT_EYES}M8 14q4 4.5 8 0`,
  5: `${DOT_EYES}M7.5 13.5h9a4.5 4.5 0 0 1-9 0Z`,
};

/** Defines the drawings that `renderMoodFaces` refers to. A document includes it once. */
export function renderMoodDefinitions(): string {
  const definitions = MOODS.map((mood) => {
    const face = `M2 12a10 10 0 0 0 20 0a10 10 0 0 0-20 0${FACE_PATHS[mood]}`;
    const faces = MOODS.slice(0, mood).map(
      (_, index) => `<path d="${face}" transform="translate(${index * FACE_SIZE})"/>`,
    );
    return `<g id="mood-${mood}">${faces.join('')}</g>`;
  });
  return `<svg class="definitions" aria-hidden="true"><defs>${definitions.join('')}</defs></svg>`;
}

export function renderMoodFaces(mood: Mood): string {
  return `<svg class="faces" viewBox="0 0 ${MOODS.length * FACE_SIZE} ${FACE_SIZE}" role="img" aria-label="Mood ${mood} of ${MOODS.length}"><use href="#mood-${mood}"/></svg>`;
}

/** The illustration that the app shows for a book without a cover image. */
export function renderCover(title: string): string {
  const { motifName, paletteName } = getCoverDesign(title);
  const palette = COVER_PALETTES[paletteName];
  const shapes = MOTIFS[motifName].map(
    ([color, path]) => `<path d="${path}" fill="${palette[color]}"/>`,
  );
  return `<svg class="cover" viewBox="0 0 100 100" aria-hidden="true">
<rect width="100" height="100" fill="${palette.background}"/>${shapes.join('')}
<rect width="3.5" height="100" fill="${COVER_SPINE_COLOR}"/>
<text x="11" y="36" fill="${palette.title}">${escapeHtml(getTitleInitial(title))}</text></svg>`;
}

/** A crescent moon above an open book. The left two thirds stay free for text. */
export function renderNightSky(): string {
  const { background, highlight, primary, secondary, light } = COVER_PALETTES.midnight;
  const stars = [
    createSparkle(500, 42, 6),
    createSparkle(662, 34, 4),
    createSparkle(650, 96, 6),
    createSparkle(520, 100, 3.5),
    createSparkle(440, 22, 3),
  ];
  return `<svg class="sky" viewBox="0 0 704 ${BANNER_HEIGHT}" preserveAspectRatio="xMaxYMid slice" aria-hidden="true">
<rect width="704" height="${BANNER_HEIGHT}" fill="${background}"/>
<path d="M250 190C380 186 440 136 560 146S660 134 704 126V190Z" fill="${secondary}"/>
<path d="M0 182C150 160 290 192 430 174S620 150 704 166V190H0Z" fill="${primary}"/>
<path d="M580 24a34 34 0 1 0 33 46a29 29 0 0 1-33-46Z" fill="${highlight}"/>
<path d="${stars.join('')}" fill="${light}"/>
<path d="M528 126v44q30-8 54 4q24-12 54-4v-44Z" fill="${highlight}"/>
<path d="M580.5 126q-20-15-46-8v45q26-6 46 6ZM583.5 126q20-15 46-8v45q-26-6-46 6Z" fill="${light}"/></svg>`;
}
