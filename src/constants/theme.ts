/** Design tokens. tailwind.config.js exposes them as kebab-case classes; Skia and SVG code reads them directly. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  brand: '#0B4F6C',
  brandPressed: '#083B51',
  brandTint: '#E3F1F7',
  accent: '#FF6B1A',
  accentPressed: '#F0600F',
  accentTint: '#FFEEE3',
  ink: '#14181D',
  secondary: '#4D5763',
  placeholder: '#66717E',
  page: '#F4F6F8',
  divider: '#E1E5EA',
  outline: '#C9D0D8',
  inputBorder: '#87919D',
  scrim: '#14181D80',
  success: '#096334',
  successTint: '#E2F5E9',
  warning: '#804500',
  warningTint: '#FFF2DC',
  danger: '#A51F15',
  dangerPressed: '#851810',
  dangerTint: '#FDEBE9',
  fixFixed: '#096334',
  fixFloat: '#804500',
  fixDgps: '#1249A3',
  fixSingle: '#39424D',
  fixNone: '#A51F15',
  position: '#1668E3',
  positionStale: '#87919D',
} as const;

export const fonts = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const fontSizes = {
  display: {size: 56, lineHeight: 64},
  title: {size: 28, lineHeight: 36},
  readout: {size: 24, lineHeight: 30},
  header: {size: 20, lineHeight: 28},
  button: {size: 17, lineHeight: 22},
  body: {size: 16, lineHeight: 22},
  small: {size: 14, lineHeight: 20},
  caption: {size: 12, lineHeight: 16},
} as const;

export const radii = {input: 12, button: 14, card: 16, sheet: 20} as const;

export const shadows = {
  floating: {boxShadow: '0 2px 8px rgba(20, 24, 29, 0.22)'},
} as const;

/** The style of a chart or log that an Arabic or Persian layout must not mirror. */
export const LEFT_TO_RIGHT_STYLE = {direction: 'ltr'} as const;

/** Colours for layers and features. Each keeps 3:1 contrast with a white icon or halo. */
export const FEATURE_COLORS = [
  '#0B4F6C',
  '#7A3CC8',
  '#0A7A3F',
  '#C22A1E',
  '#1668E3',
  '#B05A00',
  '#C2237F',
  '#00838F',
  '#6B7A00',
  '#B08900',
  '#6D4C41',
  '#39424D',
] as const;
