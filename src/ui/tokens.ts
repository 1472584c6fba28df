export const LIGHT_COLORS = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EADD',
  /** The selected segment of a control whose track is `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E6DECF',
  text: '#221F2E',
  textMuted: '#655F70',
  accent: '#9A4A2C',
  accentMuted: '#F6E3D2',
  primary: '#272447',
  onPrimary: '#FFF9EE',
  danger: '#A8322D',
  switchTrack: '#8D8798',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(9, 10, 22, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#11121F',
  surface: '#1B1D2F',
  surfaceMuted: '#25273C',
  surfaceRaised: '#3D405E',
  border: '#2C2E45',
  text: '#F3EEE4',
  textMuted: '#A8A5B8',
  accent: '#F0BE82',
  accentMuted: '#3A3034',
  primary: '#F3E7D0',
  onPrimary: '#1D1B33',
  danger: '#F2A09A',
  switchTrack: '#6F6C84',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** The colours of everything inside `Sky`, in both appearances. */
export const SKY_COLORS: Colors = {
  ...DARK_COLORS,
  surfaceMuted: 'rgba(255, 249, 238, 0.12)',
  surfaceRaised: 'rgba(255, 249, 238, 0.16)',
  border: 'rgba(255, 249, 238, 0.18)',
  text: '#FFF9EE',
  textMuted: '#E4DEE6',
  accent: '#FFD58E',
  primary: '#FFF6E5',
  // Light enough that the verse stays legible behind a sheet.
  scrim: 'rgba(9, 10, 22, 0.2)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 };
export const RADIUS = { field: 16, card: 20, sheet: 28, pill: 999 };

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 48;

/** Centres content in a column that stays readable on a tablet. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const;
