export type ColorScheme = 'light' | 'dark';
export type ThemePlatform = 'ios' | 'android';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, field: 14, button: 16, card: 18, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  floatingButton: 56,
  narrowWindow: 360,
} as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 160, normal: 200, slow: 260 } as const;
