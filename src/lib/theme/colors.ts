export const LIGHT_COLORS = {
  headerStart: '#2563EB',
  headerEnd: '#1E40AF',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  /** Text and icons on the header, on filled buttons and on category colors. */
  onFill: '#FFFFFF',
  primary: '#2563EB',
  primaryFill: '#2563EB',
  primaryContainer: '#E8F0FE',
  onPrimaryContainer: '#1D4ED8',
  primaryBorder: '#C7D9FC',
  primaryHalo: '#EFF3FB',
  background: '#F5F6F7',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEFF2',
  border: '#E1E4E8',
  inputBorder: '#8793A0',
  text: '#2C3E50',
  textSecondary: '#5B6876',
  danger: '#B91C1C',
  dangerFill: '#DC2626',
  dangerContainer: '#FEF2F2',
  dangerBorder: '#FECACA',
  warning: '#78350F',
  warningContainer: '#FEF3C7',
  success: '#166534',
  successContainer: '#DCFCE7',
  noteContainer: '#FFFBEB',
  noteBorder: '#FDE68A',
  snackbar: '#1E2329',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#A8C7FF',
  ripple: 'rgba(15, 23, 42, 0.14)',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  headerStart: '#1E3A8A',
  headerEnd: '#172554',
  primary: '#8AB4FF',
  primaryContainer: '#22324F',
  onPrimaryContainer: '#8AB4FF',
  primaryBorder: '#2F4673',
  primaryHalo: '#1A2434',
  background: '#15191E',
  surface: '#1E2329',
  surfaceMuted: '#2A3038',
  border: '#2A3038',
  inputBorder: '#6B7683',
  text: '#E8EAED',
  textSecondary: '#A8B2BD',
  danger: '#FCA5A5',
  dangerContainer: '#35191B',
  dangerBorder: '#5F2326',
  warning: '#FDE68A',
  warningContainer: '#3A2E12',
  success: '#86EFAC',
  successContainer: '#16351F',
  noteContainer: '#2A2515',
  noteBorder: '#54451A',
  snackbar: '#39424D',
  ripple: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** Cameras read dark modules on a light background, in either theme. */
export const QR_CODE_COLORS = { module: '#000000', background: '#FFFFFF' };

export const SHADOWS = {
  card: '0 1px 4px rgba(15, 23, 42, 0.05)',
  floating: '0 2px 8px rgba(15, 23, 42, 0.2)',
};
