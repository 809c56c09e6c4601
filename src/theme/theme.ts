import { type AccentName, type Colors, createColors } from './colors';
import type { ColorScheme, ThemePlatform } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  platform: ThemePlatform;
  accentColor: AccentName;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { raised: string; floating: string };
}

const SHADOWS = {
  light: { raised: '0 1px 4px #17151F29', floating: '0 8px 24px #17151F2E' },
  dark: { raised: '0 1px 4px #00000066', floating: '0 8px 24px #00000080' },
};

const themeCache = new Map<string, Theme>();

/** Returns the same object for equal arguments, so a theme can be a cache key or a dependency. */
export function getTheme(
  scheme: ColorScheme,
  accentColor: AccentName,
  platform: ThemePlatform,
): Theme {
  const key = `${scheme}/${accentColor}/${platform}`;
  let theme = themeCache.get(key);
  if (!theme) {
    const colors = createColors(scheme, accentColor);
    theme = { scheme, platform, accentColor, colors, shadows: SHADOWS[scheme] };
    themeCache.set(key, theme);
  }
  return theme;
}
