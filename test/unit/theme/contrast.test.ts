import { ACCENT_COLORS } from '@/domain/records';
import { COVER_PALETTES } from '@/theme/artColors';
import { createColors } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  function getLinearChannel(offset: number): number {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES_BY_FOREGROUND = [
  ['accent', ['accentTint', 'card', 'background', 'warningTint']],
  ['onAccent', ['accent', 'danger']],
  [
    'text',
    ['background', 'card', 'field', 'selectedSegment', 'accentTint', 'warningTint', 'dangerTint'],
  ],
  ['textSecondary', ['background', 'card', 'field', 'accentTint']],
  ['danger', ['background', 'card', 'dangerTint']],
  ['warning', ['background', 'card', 'warningTint']],
] as const;

test('black on white has the maximum contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  test.each(ACCENT_COLORS)('all text is readable with the %s accent', (accentColor) => {
    const colors = createColors(scheme, accentColor);

    const unreadablePairs = SURFACES_BY_FOREGROUND.flatMap(([foreground, surfaces]) =>
      surfaces
        .filter((surface) => getContrast(colors[foreground], colors[surface]) < MIN_TEXT_CONTRAST)
        .map((surface) => `${foreground} on ${surface}`),
    );

    expect(unreadablePairs).toEqual([]);
  });
});

test.each(Object.entries(COVER_PALETTES))(
  'the title is readable on a %s cover',
  (_name, palette) => {
    expect(getContrast(palette.title, palette.background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
