import type { TextStyle } from 'react-native';

/** A colour with a meaning. Each has a tint to use behind it. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'teal' | 'neutral';

const light = {
  canvas: '#FAF6F9',
  surface: '#FFFFFF',
  input: '#F4EDF3',
  border: '#EBE1E9',
  text: '#231021',
  textSecondary: '#6E5C6C',
  brand: '#86206F',
  onBrand: '#FFFFFF',
  success: '#12733F',
  warning: '#8F5600',
  danger: '#BE2332',
  info: '#2556C4',
  teal: '#0A6F7D',
  neutral: '#6E5C6C',
  /** Fills of bars and charts, which carry no text. */
  successFill: '#34B073',
  warningFill: '#DE8A0B',
  scrim: 'rgba(19, 10, 19, 0.55)',
  shadow: 'rgba(67, 13, 64, 0.28)',
  tints: {
    brand: '#F3E9F1',
    success: '#E7F1EC',
    warning: '#F4EEE6',
    danger: '#F9E9EB',
    info: '#E9EEF9',
    teal: '#E7F1F2',
    neutral: '#F1EFF0',
  } satisfies Record<Tone, string>,
};

export type Colors = typeof light;

const dark: Colors = {
  canvas: '#130A13',
  surface: '#1F121F',
  input: '#2C1B2B',
  border: '#3A2639',
  text: '#FBF5FA',
  textSecondary: '#B9A5B6',
  brand: '#EE93D6',
  onBrand: '#2A0822',
  success: '#5CD394',
  warning: '#F2B84F',
  danger: '#FF8A92',
  info: '#8DB0FF',
  teal: '#5BCBD9',
  neutral: '#B9A5B6',
  successFill: '#5CD394',
  warningFill: '#F2B84F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  tints: {
    brand: '#3E253A',
    success: '#282F31',
    warning: '#3F2B26',
    danger: '#412430',
    info: '#302A41',
    teal: '#282E3B',
    neutral: '#362836',
  },
};

export const themes = { light, dark };

/** Colours on the brand gradient, which is the same in both themes. */
export const heroColors = {
  gradient: ['#430D40', '#86206F', '#AB2F7E'],
  text: '#FFFFFF',
  onText: '#86206F',
  gold: '#F2C265',
  stitch: 'rgba(242, 194, 101, 0.55)',
  overlay: 'rgba(255, 255, 255, 0.16)',
  glow: 'rgba(255, 255, 255, 0.09)',
} as const;

/** Colours of the full-screen image viewer, which is dark in both themes. */
export const viewerColors = { canvas: '#000000', text: '#FFFFFF', control: 'rgba(255, 255, 255, 0.18)' } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { control: 14, card: 18, hero: 24, sheet: 28, pill: 999 } as const;
export const sizes = { control: 50, touchTarget: 44 } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  figure: { fontSize: 19, lineHeight: 24, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

/** Larger system text sizes are capped here, where every layout still holds. */
export const MAX_FONT_SCALE = 1.5;
