export const color = {
  page: '#FFFFFF',
  sunken: '#F8F9FA',
  /** Behind pictures, so that pale things such as milk stand out. */
  tile: '#E9EDF1',
  text: '#000000',
  secondary: '#495057',
  onPrimary: '#FFFFFF',
  border: '#E1E5E9',
  fieldBorder: '#868E96',
  divider: '#F0F0F0',
  link: '#0B5CC4',
  danger: '#B42318',
  scrim: 'rgba(0, 0, 0, 0.4)',
} as const;

export const font = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

export const typeScale = {
  title: { fontSize: 32, fontFamily: font.light, letterSpacing: -1.2 },
  figure: { fontSize: 26, fontFamily: font.regular, letterSpacing: -0.5 },
  section: { fontSize: 20, fontFamily: font.semibold, letterSpacing: -0.3 },
  body: { fontSize: 17, fontFamily: font.regular },
  strong: { fontSize: 17, fontFamily: font.semibold },
  caption: { fontSize: 14, fontFamily: font.regular },
} as const;

export const LINE_HEIGHT = 1.3;

export const space = { hair: 4, small: 8, medium: 16, gutter: 24, large: 32 } as const;
export const radius = { field: 12, card: 16, dialog: 24, pill: 999 } as const;
export const stroke = { card: 1.5, selected: 2 } as const;
export const CARD_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.08)';
export const opacity = { pressed: 0.6, disabled: 0.35 } as const;

/** The smallest of the clinician's controls. */
export const CONTROL_SIZE = 48;
export const pageWidth = { dialog: 520, column: 760, panes: 1120 } as const;

export type ClientSizes = Record<'target' | 'text' | 'gap', number>;

/** The least that the client taps, and the size that the client's text has at text size 1 where it fits. */
export const clientSizes = {
  tablet: { target: 104, text: 36, gap: 16 },
  phone: { target: 56, text: 24, gap: 8 },
} as const;
