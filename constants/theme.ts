export type TintName = 'accent' | 'green' | 'yellow' | 'red' | 'blue' | 'violet' | 'neutral';

/** A text color and the container that it is readable on. */
export interface Tint {
  text: string;
  container: string;
}

export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceVariant: string;
  /** A panel inside a surface. */
  inset: string;
  border: string;
  text: string;
  secondaryText: string;
  tints: Record<TintName, Tint>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E5E5EA',
  inset: '#F2F2F7',
  border: '#D1D1D6',
  text: '#11181C',
  secondaryText: '#5F666B',
  tints: {
    accent: { text: '#B03C0B', container: '#FCE9DF' },
    green: { text: '#08734A', container: '#DDF5E8' },
    yellow: { text: '#7A5600', container: '#FFF0B8' },
    red: { text: '#BE123C', container: '#FFE4EA' },
    blue: { text: '#1D5FBF', container: '#E1ECFC' },
    violet: { text: '#6438C9', container: '#ECE5FC' },
    neutral: { text: '#5F666B', container: '#E5E5EA' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#000000',
  surface: '#1C1C1E',
  surfaceVariant: '#2C2C2E',
  inset: '#2C2C2E',
  border: '#48484A',
  text: '#FFFFFF',
  secondaryText: '#A0A0A5',
  tints: {
    accent: { text: '#FF8A5C', container: '#3A1A0D' },
    green: { text: '#5BDB9B', container: '#0E2E20' },
    yellow: { text: '#FAD14B', container: '#352B08' },
    red: { text: '#FF8098', container: '#3D111C' },
    blue: { text: '#7DB2FF', container: '#10233F' },
    violet: { text: '#B79CFF', container: '#241845' },
    neutral: { text: '#A0A0A5', container: '#2C2C2E' },
  },
};

/** Fills that are the same in both themes. */
export const COLORS = {
  primary: '#CC4710',
  onFill: '#FFFFFF',
  success: '#0E9F6E',
  danger: '#BE123C',
  flame: '#F35B0A',
  gold: '#D99A00',
  blue: '#1D5FBF',
  violet: '#6438C9',
  teal: '#24606B',
  scrim: 'rgba(0, 0, 0, 0.45)',
  caption: 'rgba(17, 17, 19, 0.78)',
};

/** The tints that tell missions and read topics apart. */
export const DECORATIVE_TINTS: readonly TintName[] = ['blue', 'violet', 'yellow', 'green', 'red'];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, giant: 48 };
export const GUTTER = SPACING.lg;
export const RADIUS = { word: 8, tile: 12, button: 14, list: 16, card: 20, sheet: 28, pill: 999 };
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.7;

/** The largest font scale at which short labels fit side by side, as in the tab bar. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Headings are large already, so they scale less than body text. */
export const MAX_HEADING_FONT_SCALE = 1.5;

export const TYPOGRAPHY = {
  display: { fontSize: 38, fontWeight: '700' },
  title: { fontSize: 28, fontWeight: '700' },
  heading: { fontSize: 22, fontWeight: '700' },
  sentence: { fontSize: 22, fontWeight: '600' },
  label: { fontSize: 17, fontWeight: '600' },
  large: { fontSize: 17, fontWeight: '400' },
  body: { fontSize: 16, fontWeight: '400' },
  detail: { fontSize: 14, fontWeight: '400' },
  chip: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '400' },
  overline: { fontSize: 12, fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;
