const light = {
  page: '#FFFFFF',
  tile: '#F6F6F6',
  /** Fields, tracks and secondary buttons. */
  well: '#EBEBEB',
  /** Dialogs and toasts. */
  raised: '#FFFFFF',
  /** The chosen segment, on a well. */
  chosen: '#FFFFFF',
  line: '#E4E4E4',
  /** The unfilled part of a slider, and a switch that is off. */
  track: '#CFCFCF',
  ink: '#262627',
  muted: '#666666',
  primary: '#333333',
  'on-primary': '#FEFEFF',
  success: '#25703F',
  warning: '#A34A08',
  danger: '#C22424',
  info: '#1D5FC2',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  page: '#121212',
  tile: '#1A1A1A',
  well: '#282828',
  raised: '#202020',
  chosen: '#434343',
  line: '#2B2B2B',
  track: '#434343',
  ink: '#F5F5F5',
  muted: '#A3A3A3',
  primary: '#E0E0E0',
  'on-primary': '#171717',
  success: '#5DB57E',
  warning: '#FB954B',
  danger: '#F87171',
  info: '#6FA8FF',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** Each weight is a family of its own, because Android does not pick among loaded fonts by weight. */
export const FONTS = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

/** Milliseconds. */
export const MOTION = { segment: 150, toggle: 180, dialog: 180, tab: 200, sheet: 300, toast: 3000 } as const;

export const TOUCH_TARGET = 44;
export const BREAKPOINTS = { tablet: 768, desktop: 1024 } as const;
export const SHEET_MAX_WIDTH = 540;
