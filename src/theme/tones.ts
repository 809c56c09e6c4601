import type { Colors } from './colors';

const TONE_COLOR_NAMES = {
  primary: 'text',
  secondary: 'textSecondary',
  accent: 'accent',
  danger: 'danger',
  warning: 'warning',
  onAccent: 'onAccent',
  onCamera: 'onCamera',
} as const satisfies Record<string, keyof Colors>;

/** The foreground color of text or an icon. */
export type Tone = keyof typeof TONE_COLOR_NAMES;

export function getToneColor(colors: Colors, tone: Tone): string {
  return colors[TONE_COLOR_NAMES[tone]];
}
