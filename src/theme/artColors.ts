export interface CoverPalette {
  background: string;
  title: string;
  /** Small bright shapes: a sun, a moon, a fish. */
  highlight: string;
  /** Large foreground shapes: a hill, a wave, a roof. */
  primary: string;
  /** Shapes behind the primary ones. */
  secondary: string;
  /** The lightest shapes: a sail, a cloud, a window. */
  light: string;
}

export const COVER_PALETTES = {
  midnight: {
    background: '#25306B',
    title: '#FFFFFF',
    highlight: '#FFD66B',
    primary: '#4656A8',
    secondary: '#35428A',
    light: '#E9ECFF',
  },
  apricot: {
    background: '#FFD9A8',
    title: '#40220A',
    highlight: '#F2683C',
    primary: '#2F8F6B',
    secondary: '#8DBF86',
    light: '#FFF8EC',
  },
  harbor: {
    background: '#BFE6F2',
    title: '#0E3350',
    highlight: '#FF8A5C',
    primary: '#2B7FB8',
    secondary: '#74B2D6',
    light: '#FFFFFF',
  },
  blossom: {
    background: '#F9C9D4',
    title: '#54122A',
    highlight: '#FFC247',
    primary: '#D6456B',
    secondary: '#E8879F',
    light: '#FFF3CF',
  },
  forest: {
    background: '#1F5C4A',
    title: '#FFFFFF',
    highlight: '#FFC857',
    primary: '#4A9E78',
    secondary: '#32795D',
    light: '#E6F5E4',
  },
  lilac: {
    background: '#E3D9FC',
    title: '#2A1760',
    highlight: '#FFC24D',
    primary: '#7A52D6',
    secondary: '#B29BEE',
    light: '#FFFFFF',
  },
  butter: {
    background: '#FFE98F',
    title: '#3D2E00',
    highlight: '#EF5B4C',
    primary: '#23808C',
    secondary: '#7CC0B0',
    light: '#FFFDF2',
  },
  brick: {
    background: '#B93A2B',
    title: '#FFFFFF',
    highlight: '#FFD27A',
    primary: '#6E1F24',
    secondary: '#E2704F',
    light: '#FFEFE0',
  },
  mint: {
    background: '#CDEFD9',
    title: '#123D2B',
    highlight: '#F7707F',
    primary: '#27866B',
    secondary: '#7DC7A2',
    light: '#FFFFFF',
  },
  plum: {
    background: '#4B2357',
    title: '#FFFFFF',
    highlight: '#FFB86B',
    primary: '#A8529B',
    secondary: '#743A78',
    light: '#FDE7F3',
  },
  linen: {
    background: '#F6EAD6',
    title: '#33261A',
    highlight: '#E9A020',
    primary: '#C4553A',
    secondary: '#E2A583',
    light: '#FFFFFF',
  },
  lagoon: {
    background: '#0F6480',
    title: '#FFFFFF',
    highlight: '#FFCF70',
    primary: '#4DBDB9',
    secondary: '#2890A0',
    light: '#EAFBF8',
  },
} as const satisfies Record<string, CoverPalette>;

export const COVER_SPINE_COLOR = '#00000026';

/** Colors of the empty-state illustrations and the confetti, the same in both schemes. */
export const ART_COLORS = {
  gold: '#FFC857',
  darkGold: '#E9A020',
  coral: '#F2683C',
  rose: '#E8879F',
  green: '#4A9E78',
  blue: '#74B2D6',
  navy: '#3F4FA3',
  white: '#FFFFFF',
} as const;
