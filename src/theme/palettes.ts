/** A status or category colour. Each has a tint for backgrounds. */
export type Tone = 'neutral' | 'ok' | 'nok' | 'warning' | 'info' | 'violet';

export const LIGHT_PALETTE = {
  background: '#F0F4F7',
  surface: '#FFFFFF',
  field: '#F3F5F8',
  /** The groove of segmented controls, bars and skeletons. */
  track: '#E2E8F0',
  text: '#1E293B',
  secondaryText: '#56657A',
  border: '#E2E8F0',
  strongBorder: '#B4BDCA',
  accent: '#B20000',
  accentTint: '#FCEBEB',
  primary: '#111827',
  onPrimary: '#FFFFFF',
  neutral: '#56657A',
  neutralTint: '#F3F5F8',
  ok: '#047857',
  okTint: '#DFF7EC',
  nok: '#C81E1E',
  nokTint: '#FDE8E8',
  warning: '#A14A06',
  warningTint: '#FEF3D7',
  /** For large shapes, where the text colour `warning` would look brown. */
  warningFill: '#F59E0B',
  info: '#1D4ED8',
  infoTint: '#E4EDFF',
  violet: '#6D28D9',
  violetTint: '#EFE9FE',
  ripple: '#64748B38',
  scrim: '#0B0F198C',
  shadow: '#0F172A29',
  markerOutline: '#FFFFFF',
  brandStart: '#80011A',
  brandEnd: '#1A0208',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0B0F19',
  surface: '#1A222D',
  field: '#111722',
  track: '#2A3442',
  text: '#F0F4F8',
  secondaryText: '#A0AEC0',
  border: '#2A3442',
  strongBorder: '#56657A',
  accent: '#FF8A8F',
  accentTint: '#3A1820',
  primary: '#F0F4F8',
  onPrimary: '#0B0F19',
  neutral: '#A0AEC0',
  neutralTint: '#111722',
  ok: '#34D399',
  okTint: '#10332B',
  nok: '#FB8585',
  nokTint: '#3D1C22',
  warning: '#FBBF24',
  warningTint: '#3A2D12',
  info: '#7DB3FF',
  infoTint: '#172B4D',
  violet: '#C084FC',
  violetTint: '#2B2045',
  ripple: '#94A3B838',
  scrim: '#000000A6',
  shadow: '#00000080',
};

/** For content on the brand gradient, which is the same in both themes. */
export const BRAND_PALETTE: Palette = {
  ...DARK_PALETTE,
  track: '#FFFFFF38',
  text: '#FFFFFF',
  secondaryText: '#F1D3D8',
  primary: '#FFFFFF',
  neutral: '#FFFFFF',
  neutralTint: '#FFFFFF24',
};
