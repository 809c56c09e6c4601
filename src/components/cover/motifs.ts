import type { CoverPalette } from '@/theme/artColors';

import { createEllipse, createSparkle } from '../svgPaths';

/** A filled path in a 100 × 100 view box, and the palette entry that colors it. */
type MotifLayer = readonly [color: keyof CoverPalette, path: string];

function createCloud(x: number, y: number): string {
  return `M${x} ${y}a4 4 0 0 1 0-8a6 6 0 0 1 11.5-1.5a4.8 4.8 0 0 1 2 9.5Z`;
}

function createPine(x: number, y: number, height: number): string {
  const step = height / 10;
  return `M${x} ${y}l${2.4 * step} ${4.5 * step}h${-step}l${2.6 * step} ${5.5 * step}h${-8 * step}l${2.6 * step} ${-5.5 * step}h${-step}Z`;
}

function createPetals(x: number, y: number, size: number): string {
  return [0, 1, 2, 3, 4]
    .map((index) => (index * 2 * Math.PI) / 5)
    .map((angle) =>
      createEllipse(x + Math.sin(angle) * size, y - Math.cos(angle) * size, size * 0.72),
    )
    .join('');
}

// The top 45 units stay empty for the title, and "+1" covers the bottom right corner.
export const MOTIFS = {
  moon: [
    ['highlight', 'M60 47a15 15 0 1 0 14.5 20.5a13 13 0 0 1-14.5-20.5Z'],
    [
      'light',
      createSparkle(22, 60, 3.5) +
        createSparkle(86, 50, 2.6) +
        createEllipse(35, 70, 1) +
        createEllipse(76, 57, 0.9),
    ],
    ['secondary', 'M0 90C25 92 55 76 100 80V100H0Z'],
    ['primary', 'M0 84C22 70 40 80 58 88S88 92 100 87V100H0Z'],
  ],
  sunrise: [
    ['highlight', createEllipse(34, 72, 17)],
    ['light', createCloud(68, 60)],
    ['secondary', 'M36 100C52 72 78 64 100 72V100Z'],
    ['primary', 'M0 88C22 76 44 80 62 88S90 94 100 92V100H0Z'],
  ],
  sailboat: [
    ['light', 'M47 46Q62 58 64 72H47ZM44.5 53V72H32Z' + createCloud(75, 58)],
    ['highlight', 'M28 74.5H68L61 86H35Z'],
    ['secondary', 'M0 82q12.5-7 25 0t25 0t25 0t25 0V100H0Z'],
    ['primary', 'M0 90q12.5 7 25 0t25 0t25 0t25 0V100H0Z'],
  ],
  rainbow: [
    ['primary', createEllipse(54, 98, 44)],
    ['highlight', createEllipse(54, 98, 36)],
    ['light', createEllipse(54, 98, 28)],
    ['secondary', createEllipse(54, 98, 20)],
    ['background', createEllipse(54, 98, 12)],
    ['light', createCloud(76, 66)],
  ],
  pines: [
    ['highlight', createEllipse(80, 56, 7.5)],
    ['secondary', createPine(46, 60, 36) + createPine(88, 70, 28) + 'M0 94Q50 86 100 94V100H0Z'],
    ['primary', createPine(25, 52, 48) + createPine(66, 66, 34)],
  ],
  balloons: [
    ['secondary', 'M27.6 76h.8v24h-.8ZM50.6 70h.8v30h-.8ZM73.6 80h.8v20h-.8Z'],
    ['primary', createEllipse(28, 70, 9.5, 11.5) + 'M28 80l2.2 4h-4.4Z'],
    ['highlight', createEllipse(51, 61, 11, 13.5) + 'M51 73l2.2 4h-4.4Z'],
    ['light', createEllipse(74, 72, 8.5, 10.5) + 'M74 81l2.2 4h-4.4Z'],
  ],
  village: [
    ['highlight', createEllipse(82, 55, 6)],
    ['secondary', 'M62 100V80l14-12l14 12v20Z'],
    ['light', 'M38 100V70h26v30Z'],
    ['primary', 'M34 71l17-17l17 17ZM12 100V80l13-12l13 12v20ZM47 100V90a4 4 0 0 1 8 0v10Z'],
    ['highlight', 'M21 82h8v8h-8Z' + createEllipse(51, 78, 3.2)],
  ],
  whale: [
    ['light', 'M36 62q-1-8-8-9q7-4 9 4q2-9 10-5q-8 1-9 10Z'],
    [
      'primary',
      'M14 88C12 58 52 60 60 78C64 84 70 80 70 73C64 72 62 66 63 62C68 63 71 65 73 68C75 65 79 63 84 63C84 68 82 72 77 74C78 84 72 94 60 94H14Z',
    ],
    ['light', createEllipse(27, 78, 1.8)],
    ['highlight', createEllipse(32, 83, 2.6, 1.6) + createSparkle(88, 50, 3)],
    ['secondary', 'M0 90q10-6 20 0t20 0t20 0t20 0t20 0V100H0Z'],
  ],
  flowers: [
    ['secondary', 'M0 96Q50 86 100 96V100H0Z'],
    [
      'primary',
      'M25.2 74h1.6v26h-1.6ZM51.2 64h1.6v36h-1.6ZM77.2 76h1.6v24h-1.6ZM52 92q0-12 13-13q-1 12-13 13ZM52 87q0-9-11-10q1 10 11 10ZM26 96q0-8-10-9q1 9 10 9Z',
    ],
    ['light', createPetals(52, 61, 7.5)],
    ['highlight', createPetals(26, 72, 5.5) + createPetals(78, 74, 5) + createEllipse(52, 61, 4.5)],
    ['light', createEllipse(26, 72, 3) + createEllipse(78, 74, 2.8)],
  ],
  bear: [
    [
      'primary',
      createEllipse(27, 66, 9) + createEllipse(65, 66, 9) + createEllipse(46, 87, 29, 26),
    ],
    ['secondary', createEllipse(26, 65, 4.2) + createEllipse(66, 65, 4.2)],
    [
      'light',
      createEllipse(46, 92, 11, 9) + createEllipse(35, 79, 2.2) + createEllipse(57, 79, 2.2),
    ],
    ['primary', createEllipse(46, 88.5, 3.8, 2.7) + 'M45.4 90h1.2v5h-1.2Z'],
    [
      'highlight',
      createEllipse(27, 88, 3.6, 2.4) +
        createEllipse(65, 88, 3.6, 2.4) +
        createSparkle(85, 55, 4.5),
    ],
  ],
  mountains: [
    ['highlight', createEllipse(66, 62, 10)],
    ['secondary', 'M44 100L78 64L100 86V100Z'],
    ['primary', 'M0 100V94L36 52L78 100Z'],
    ['light', 'M36 52l11.4 13l-6.4-2l-5 5l-4.5-5l-6.6 2Z'],
  ],
  umbrella: [
    [
      'secondary',
      createEllipse(44, 100, 34, 6) +
        createEllipse(14, 62, 1.2, 2.6) +
        createEllipse(78, 54, 1.2, 2.6) +
        createEllipse(88, 66, 1.2, 2.6) +
        createEllipse(20, 85, 1.2, 2.6) +
        createEllipse(72, 84, 1.2, 2.6),
    ],
    ['primary', 'M44 47h2v41a5 5 0 0 1-10 0h2a3 3 0 0 0 6 0Z'],
    ['highlight', 'M19 74a26 24 0 0 1 52 0q-8.5-6-17 0q-9-6-18 0q-8.5-6-17 0Z'],
    ['light', 'M45 50q9 8 9 24q-9-6-18 0q0-16 9-24Z'],
  ],
} as const satisfies Record<string, readonly MotifLayer[]>;
