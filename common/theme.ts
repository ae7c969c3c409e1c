/** The design tokens of the app, the report page and the live share page. */

export const LIGHT_COLORS = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  border: '#D9E0E5',
  text: '#0F1B24',
  textSecondary: '#4F606D',
  primary: '#08666B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF1F1',
  segmentTrack: '#D9E0E5',
  selectedSegment: '#FFFFFF',
  readoutBackground: '#0B2B33',
  readoutText: '#FFFFFF',
  readoutTextSecondary: '#B9D4D9',
  readoutSuccess: '#7FE0A3',
  readoutWarning: '#FFC766',
  suction: '#1257C4',
  liquid: '#C0261F',
  success: '#166B37',
  successContainer: '#DFF3E5',
  warning: '#855000',
  warningContainer: '#FDEFD2',
  danger: '#A8300C',
  dangerContainer: '#FDE5DC',
  normalRange: '#5BBD7F',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B1318',
  surface: '#16222A',
  border: '#2A3A45',
  text: '#EEF3F6',
  textSecondary: '#9FB0BC',
  primary: '#56CFD0',
  onPrimary: '#04282A',
  primaryContainer: '#12393C',
  segmentTrack: '#1F2D37',
  selectedSegment: '#344754',
  suction: '#7DB3FF',
  liquid: '#FF8F86',
  success: '#7FE0A3',
  successContainer: '#123522',
  warning: '#FFC766',
  warningContainer: '#3D2C0A',
  danger: '#FFA285',
  dangerContainer: '#45190C',
  normalRange: '#3E9A62',
};

export const TONES = ['neutral', 'primary', 'success', 'warning', 'danger'] as const;
export type Tone = (typeof TONES)[number];

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'border' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const CORNER_RADIUS = 14;
export const MIN_TOUCH_SIZE = 48;

export const FONT_SIZES = {
  caption: 13,
  body: 15,
  subtitle: 17,
  title: 20,
  value: 24,
  heading: 28,
  readout: 44,
};
