import type { ColorScheme } from './tokens';

export const ACCENTS = {
  violet: {
    light: { color: '#6B3FD4', tint: '#EDE6FD' },
    dark: { color: '#B39AFA', tint: '#2A2247' },
  },
  teal: {
    light: { color: '#0B7568', tint: '#DDF3EF' },
    dark: { color: '#5ED3C2', tint: '#12332F' },
  },
  rose: {
    light: { color: '#B8274F', tint: '#FDE4EA' },
    dark: { color: '#FA93AE', tint: '#40202B' },
  },
  amber: {
    light: { color: '#8F5500', tint: '#FCEDD0' },
    dark: { color: '#F2C14E', tint: '#3A2D12' },
  },
  sky: {
    light: { color: '#1763B0', tint: '#E0EEFC' },
    dark: { color: '#84BEFA', tint: '#182C44' },
  },
  green: {
    light: { color: '#37701F', tint: '#E5F3DB' },
    dark: { color: '#9BD77F', tint: '#213319' },
  },
} as const;

export type AccentName = keyof typeof ACCENTS;

const LIGHT_COLORS = {
  background: '#F8F7FB',
  card: '#FFFFFF',
  field: '#ECEAF2',
  selectedSegment: '#FFFFFF',
  border: '#E0DEE8',
  text: '#17151F',
  textSecondary: '#5F5B6E',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: '#FCE8E6',
  warning: '#8F5500',
  warningTint: '#FCEDD0',
  scrim: '#17151F73',
  ripple: '#17151F1F',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0D0C12',
  card: '#17161E',
  field: '#24222E',
  selectedSegment: '#3B3849',
  border: '#2C2A37',
  text: '#F3F2F7',
  textSecondary: '#A5A1B5',
  onAccent: '#0D0C12',
  danger: '#FF8F87',
  dangerTint: '#3D1D1C',
  warning: '#F2C14E',
  warningTint: '#3A2D12',
  scrim: '#000000A6',
  ripple: '#F3F2F71F',
};

const SCHEME_INDEPENDENT_COLORS = {
  cameraBackground: '#17161E',
  onCamera: '#FFFFFF',
  qrBackground: '#FFFFFF',
  qrForeground: '#17151F',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS &
  typeof SCHEME_INDEPENDENT_COLORS & { accent: string; accentTint: string; accentMuted: string };

/** Appends `alpha` (0 to 1) to a `#RRGGBB` color. */
export function withAlpha(hexColor: string, alpha: number): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function createColors(scheme: ColorScheme, accentName: AccentName): Colors {
  const { color, tint } = ACCENTS[accentName][scheme];
  return {
    ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    ...SCHEME_INDEPENDENT_COLORS,
    accent: color,
    accentTint: tint,
    accentMuted: withAlpha(color, 0.42),
  };
}
