export const lightColors = {
  page: '#F4F5F7',
  surface: '#FFFFFF',
  divider: '#E9ECEF',
  fieldBorder: '#818D9A',
  optionBorder: '#CDD3DA',
  skeleton: '#E2E6EA',
  avatar: '#1A2B4C',
  /** Translucent backing for controls on a photo, and the backdrop of a sheet. */
  overlay: 'rgba(14, 37, 56, 0.62)',

  header: '#0E2538',
  headerControl: '#263B4C',
  headerTrack: '#445664',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C3C9CD',

  text: '#1A2B4C',
  textBody: '#3D444B',
  textSecondary: '#666E76',
  textDisabled: '#A4ACB5',
  error: '#D5133A',
  onError: '#FFFFFF',
  success: '#2A7F4F',

  /** Gold as a fill under `onAccent`, and as text on `header`. It fails contrast on `surface`. */
  accent: '#D4AF37',
  onAccent: '#1A2B4C',
  accentText: '#856C1D',
  accentIcon: '#A78824',
  accentTint: '#FAF4DF',

  selected: '#1A2B4C',
  onSelected: '#FFFFFF',
  onSelectedMuted: '#C6CAD2',
  dateRange: '#F7E7CE',

  successFill: '#E3F3EA',
  successText: '#1F6B40',
  waitingFill: '#FAF4DF',
  waitingText: '#7A5D10',
  infoFill: '#E4EEF7',
  infoText: '#2F6089',
  neutralFill: '#E9ECEF',
  neutralText: '#495057',
  errorFill: '#FDE7EB',
  errorText: '#B80F31',
};

export type ThemeColors = typeof lightColors;
export type ColorRole = keyof ThemeColors;

export const darkColors: ThemeColors = {
  page: '#0E2538',
  surface: '#17334A',
  divider: '#2A465E',
  fieldBorder: '#7F93A6',
  optionBorder: '#46627B',
  skeleton: '#26445D',
  avatar: '#0A1D2E',
  overlay: 'rgba(4, 13, 21, 0.66)',

  header: '#081826',
  headerControl: '#1D3345',
  headerTrack: '#3A4F60',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C3C9CD',

  text: '#F2F5F8',
  textBody: '#D5DDE5',
  textSecondary: '#A9B7C5',
  textDisabled: '#667D92',
  error: '#FF8FA3',
  onError: '#0E2538',
  success: '#6FD39B',

  accent: '#D4AF37',
  onAccent: '#1A2B4C',
  accentText: '#E6C757',
  accentIcon: '#D4AF37',
  accentTint: '#23425B',

  selected: '#33648F',
  onSelected: '#FFFFFF',
  onSelectedMuted: '#DCE7F1',
  dateRange: '#234866',

  successFill: '#184A3A',
  successText: '#9BE5BB',
  waitingFill: '#4B3F1C',
  waitingText: '#F0D983',
  infoFill: '#1F4668',
  infoText: '#B5D8F5',
  neutralFill: '#2F4A61',
  neutralText: '#D5DDE5',
  errorFill: '#532A3F',
  errorText: '#FFB3C1',
};

/** Gradient stops, which are the same in both themes. */
export const gradients = {
  primary: ['#E6C757', '#C9A227'],
  balance: ['#1A2B4C', '#1F4E79'],
  photoScrim: ['rgba(14, 37, 56, 0.45)', 'rgba(14, 37, 56, 0)'],
} as const;

export type StatusTone = 'success' | 'waiting' | 'info' | 'neutral' | 'error' | 'accent';

export const toneColorRoles: Record<StatusTone, { fill: ColorRole; text: ColorRole }> = {
  success: { fill: 'successFill', text: 'successText' },
  waiting: { fill: 'waitingFill', text: 'waitingText' },
  info: { fill: 'infoFill', text: 'infoText' },
  neutral: { fill: 'neutralFill', text: 'neutralText' },
  error: { fill: 'errorFill', text: 'errorText' },
  accent: { fill: 'accent', text: 'onAccent' },
};

export const mapAreaColors = { stroke: '#A78824', fill: 'rgba(212, 175, 55, 0.25)' } as const;
