export type ColorScheme = 'light' | 'dark';

/** The same in both themes. */
export const ILLUSTRATION_COLORS = {
  black: '#231A14',
  white: '#FFFFFF',
  cream: '#FFF8E7',
  darkCream: '#EBDDBB',
  mutedText: '#6B5B49',
  red: '#C93A2B',
  yellow: '#F2B632',
  green: '#2C6C54',
  brown: '#8A4B25',
  tan: '#DDB583',
  steel: '#D8D2C4',
  gray: '#A89F90',
  cheek: '#F2A08C',
  tongue: '#E8604C',
} as const;

/** The palette colors, for icon tiles that belong to no activity. */
export const TILE_COLORS = {
  yellow: '#F2B632',
  coral: '#F08A6C',
  mint: '#8CC7A1',
  sky: '#86BBD8',
  pink: '#F0A8B8',
  lilac: '#BBA6D9',
  tan: '#DDB583',
  olive: '#C5CC6A',
  neutral: '#D8D2C4',
} as const;

/** The levels of the history heat map, lowest first, under black text. */
export const HEAT_COLORS = ['#CFE6C6', '#8CC7A1', '#55A87E'] as const;

const lightColors = {
  background: '#F9EFD9',
  surface: '#FFFAEE',
  text: '#231A14',
  textMuted: '#6B5B49',
  outline: '#231A14',
  divider: '#E2D2B0',
  primary: '#2C6C54',
  onPrimary: '#FFF8E7',
  accent: '#F2B632',
  onAccent: '#231A14',
  danger: '#C93A2B',
  onDanger: '#FFF8E7',
  dangerText: '#B53022',
  warningBackground: '#FBE3A6',
  backgroundRay: '#F3E4C2',
  mascotBackdrop: 'transparent',
  tabBarBackground: '#231A14',
  onTabBar: '#F6EBD3',
  favorite: '#A87400',
  shadow: '#231A14',
  scrim: 'rgba(35, 26, 20, 0.5)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#1B1714',
  surface: '#2A241F',
  text: '#F6EBD3',
  textMuted: '#BBAA90',
  outline: '#8A7A64',
  divider: '#3B332B',
  primary: '#5FBF98',
  onPrimary: '#231A14',
  dangerText: '#F4907F',
  warningBackground: '#4A3A14',
  backgroundRay: '#231E19',
  mascotBackdrop: '#6E5C43',
  tabBarBackground: '#342C25',
  favorite: '#F2B632',
  shadow: '#000000',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { light: lightColors, dark: darkColors };
