const light = {
  canvas: '#FFFFFF',
  surface: '#FFFFFF',
  muted: '#EFF5F6',
  /** Dividers and card edges. */
  line: '#D9E5E8',
  /** Edges of controls, which need 3:1 against the canvas. */
  outline: '#748F97',
  scrim: 'rgba(7, 19, 22, 0.56)',
  text: '#0A2229',
  secondary: '#3F5F68',
  brand: '#064B5C',
  onBrand: '#FFFFFF',
  success: '#23694A',
  warning: '#8A5A00',
  danger: '#B3261E',
  /** Saturdays, as Korean calendars draw them. */
  blue: '#1D5FC4',
  /** Ratings, which must not read as warnings. Too light for text. */
  star: '#C27C00',
  brandTint: '#E1F0F4',
  successTint: '#E4F4EB',
  warningTint: '#FCF2DA',
  dangerTint: '#FCEBE9',
};

export type Palette = typeof light;

const dark: Palette = {
  canvas: '#071316',
  surface: '#0E1F24',
  muted: '#162C33',
  line: '#233D45',
  outline: '#62818A',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#F3F9FA',
  secondary: '#AFC8CF',
  brand: '#7FD1E3',
  onBrand: '#071316',
  success: '#6CCB9F',
  warning: '#E8BE5A',
  danger: '#FF8A80',
  blue: '#8DB8FF',
  star: '#FFC53D',
  brandTint: '#11343D',
  successTint: '#11312A',
  warningTint: '#332B14',
  dangerTint: '#3A1F1F',
};

export const palettes = { light, dark };

export type Scheme = keyof typeof palettes;

/** The colours that text and icons may take. */
export type Ink =
  'text' | 'secondary' | 'brand' | 'onBrand' | 'success' | 'warning' | 'danger' | 'blue' | 'star';
