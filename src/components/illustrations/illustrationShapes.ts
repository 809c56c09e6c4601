import type { ART_COLORS } from '@/theme/artColors';

import { createEllipse, createSparkle } from '../svgPaths';

/** A theme color, or one of the fixed art colors. */
type ShapeColor =
  | 'accent'
  | 'accentTint'
  | 'accentMuted'
  | 'card'
  | 'border'
  | 'onAccent'
  | keyof typeof ART_COLORS;

/** A path in a 270 × 130 view box, whose shelf is at y = 122. */
export interface Shape {
  path: string;
  fill?: ShapeColor;
  stroke?: ShapeColor;
  strokeWidth?: number;
  isDashed?: boolean;
}

function createBox(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}Z`;
}

const CLOUD_PATH = 'M103 98a22 22 0 0 1-3-43.8a33 33 0 0 1 63-8a26 26 0 0 1 4 51.8Z';

const BACKDROP: Shape[] = [
  { path: 'M70 122V72a65 65 0 0 1 130 0v50Z', fill: 'accentTint' },
  { path: createSparkle(52, 44, 8) + createSparkle(216, 26, 6), fill: 'gold' },
  { path: createEllipse(228, 56, 2.5) + createEllipse(68, 18, 2), fill: 'accentMuted' },
  { path: createBox(36, 82, 12, 40, 2.5) + createBox(208, 102, 34, 9, 2.5), fill: 'rose' },
  { path: createBox(50, 90, 11, 32, 2.5), fill: 'green' },
  { path: createBox(205, 112, 42, 10, 2.5), fill: 'blue' },
];

const OPEN_BOOK: Shape[] = [
  {
    path: 'M135 66q-20-12-46-6v56q26-6 46 5q20-11 46-5V60q-26-6-46 6Zv55',
    fill: 'card',
    stroke: 'accent',
  },
  { path: 'M100 76q12-1 24 4M100 89q12-1 24 4M146 93q12-5 24-4', stroke: 'accentMuted' },
];

export const ILLUSTRATION_SHAPES = {
  shelf: [
    {
      path: 'M80 122V24a5 5 0 0 1 5-5h85a12 12 0 0 1 12 12v91',
      fill: 'accentTint',
      stroke: 'accent',
      strokeWidth: 2,
      isDashed: true,
    },
    { path: 'M131 62v20M121 72h20', stroke: 'accent', strokeWidth: 2.5 },
  ],
  noMatches: [
    ...BACKDROP,
    { path: createBox(94, 44, 66, 78, 6), fill: 'navy' },
    { path: 'M106 58h26M106 67h16', stroke: 'white', strokeWidth: 3.5 },
    { path: 'M166 96l18 19', stroke: 'accent', strokeWidth: 9 },
    { path: createEllipse(150, 79, 23), fill: 'card', stroke: 'accent', strokeWidth: 6 },
    {
      path: 'M144 73a6.5 6.5 0 1 1 9 6q-3 1.5-3 4.5M150 90v.1',
      stroke: 'accent',
      strokeWidth: 3.5,
    },
  ],
  offline: [
    ...BACKDROP,
    { path: CLOUD_PATH, fill: 'card', stroke: 'accent' },
    { path: 'M114 72q6 6 12 0M144 72q6 6 12 0M132 85h6', stroke: 'accent' },
    { path: 'M170 28h9l-9 10h9', stroke: 'accent', strokeWidth: 2.5 },
  ],
  error: [
    ...BACKDROP,
    ...OPEN_BOOK,
    { path: createEllipse(172, 54, 18), fill: 'coral' },
    { path: 'M172 45v10M172 63v.1', stroke: 'white', strokeWidth: 4.5 },
  ],
  openBook: [
    ...BACKDROP,
    ...OPEN_BOOK,
    { path: 'M146 80q12-5 24-4', stroke: 'accentMuted' },
    { path: 'M135 22a15 15 0 1 0 14.5 20.5a13 13 0 0 1-14.5-20.5Z', fill: 'gold' },
  ],
  tag: [
    ...BACKDROP,
    { path: 'M146 58l18-4l12 18l-10 47h-26Z', fill: 'coral', stroke: 'coral', strokeWidth: 6 },
    { path: 'M104 66l24-24l24 24v52h-48Z', fill: 'accent', stroke: 'accent', strokeWidth: 8 },
    { path: createEllipse(128, 62, 6), fill: 'accentTint' },
    { path: 'M128 60q-4-30 22-34', stroke: 'darkGold' },
    { path: 'M114 88h28M114 100h18', stroke: 'onAccent', strokeWidth: 4 },
  ],
  bin: [
    ...BACKDROP,
    { path: 'M106 64h58l-6 57h-46Z', fill: 'card', stroke: 'accent' },
    { path: 'M122 78l2 30M135 78v30M148 78l-2 30', stroke: 'accentMuted', strokeWidth: 4 },
    { path: 'M124 52V42h22v10', stroke: 'accent', strokeWidth: 5 },
    { path: createBox(98, 52, 74, 13, 5), fill: 'accent' },
  ],
  key: [
    ...BACKDROP,
    { path: 'M135 72v44M135 98h16M135 113h20', stroke: 'darkGold', strokeWidth: 10 },
    { path: createEllipse(135, 53, 25), fill: 'gold' },
    { path: createSparkle(135, 53, 14), fill: 'white' },
  ],
  bookmark: [
    ...BACKDROP,
    { path: createBox(98, 36, 74, 86, 7), fill: 'navy' },
    { path: 'M108 40v78', stroke: 'blue', strokeWidth: 2 },
    { path: 'M140 32h22v48l-11-9l-11 9Z', fill: 'coral' },
    { path: createSparkle(130, 98, 10) + createSparkle(152, 106, 5), fill: 'gold' },
  ],
  trophy: [
    ...BACKDROP,
    { path: 'M110 46H96q-1 26 20 28M160 46h14q1 26-20 28', stroke: 'darkGold', strokeWidth: 5 },
    { path: 'M129 84h12v22h-12Z', fill: 'darkGold' },
    { path: 'M108 36h54v26a27 27 0 0 1-54 0Z', fill: 'gold' },
    { path: createSparkle(135, 60, 13), fill: 'white' },
    { path: createBox(111, 104, 48, 18, 5), fill: 'accent' },
  ],
  goal: [
    ...BACKDROP,
    { path: createBox(92, 106, 86, 16, 4), fill: 'navy' },
    { path: createBox(102, 90, 70, 15, 4), fill: 'coral' },
    { path: createBox(109, 75, 52, 14, 4), fill: 'gold' },
    { path: 'M102 114h30M112 97.5h22M119 82h14', stroke: 'white', strokeWidth: 2.5 },
    { path: 'M130 74V28h34l-9 11l9 11h-34', fill: 'accent', stroke: 'accent' },
  ],
  family: [
    ...BACKDROP,
    { path: createEllipse(107, 54, 14) + 'M83 122V96a24 24 0 0 1 48 0v26Z', fill: 'accent' },
    { path: createEllipse(163, 58, 13) + 'M140 122V98a23 23 0 0 1 46 0v24Z', fill: 'coral' },
    { path: createEllipse(135, 82, 11) + 'M119 122v-10a16 16 0 0 1 32 0v10Z', fill: 'gold' },
    {
      path: 'M135 105q-10-6-22-4v18q12-2 22 3q10-5 22-3v-18q-12-2-22 4Zv17',
      fill: 'white',
      stroke: 'navy',
      strokeWidth: 2,
    },
    { path: 'M135 44c-14-9-7-20 0-13c7-7 14 4 0 13Z', fill: 'rose' },
  ],
  cloud: [
    ...BACKDROP,
    { path: CLOUD_PATH, fill: 'accent' },
    { path: 'M134 84V54M121 66l13-13l13 13', stroke: 'onAccent', strokeWidth: 5 },
    { path: 'M120 107v5M134 107v8M148 107v5', stroke: 'accentMuted' },
  ],
  download: [
    ...BACKDROP,
    { path: CLOUD_PATH, fill: 'accent' },
    { path: 'M134 53v30M121 71l13 13l13-13', stroke: 'onAccent', strokeWidth: 5 },
    { path: 'M120 107v5M134 107v8M148 107v5', stroke: 'accentMuted' },
  ],
  report: [
    ...BACKDROP,
    { path: createBox(98, 30, 74, 91, 9), fill: 'card', stroke: 'accent' },
    { path: 'M112 48h34M112 58h20', stroke: 'accentMuted', strokeWidth: 4 },
    { path: createBox(110, 90, 13, 20, 3), fill: 'rose' },
    { path: createBox(128.5, 80, 13, 30, 3), fill: 'gold' },
    { path: createBox(147, 68, 13, 42, 3), fill: 'accent' },
  ],
  camera: [
    ...BACKDROP,
    { path: createBox(88, 58, 94, 64, 13) + 'M114 60l7-13h28l7 13Z', fill: 'accent' },
    { path: createEllipse(135, 89, 19), fill: 'navy', stroke: 'white', strokeWidth: 5 },
    { path: createSparkle(135, 89, 9) + createEllipse(168, 71, 4), fill: 'gold' },
  ],
} satisfies Record<string, Shape[]>;
