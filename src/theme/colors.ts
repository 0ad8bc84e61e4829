export const lightColors = {
  background: '#FFFFFF',
  card: '#F8FAFC',
  inset: '#EEF1F4',
  insetPressed: '#DFE2EA',
  /** Floating cards, sheets, dialogs and menus. */
  floating: '#FFFFFF',
  /** The selected segment of a segmented control. */
  raised: '#FFFFFF',
  border: '#DFE2EA',
  /** The outline of an unselected radio button and the track of a switch that is off. */
  control: '#858DA1',
  /** A translucent fill for pressed controls that have no fill of their own. */
  pressed: 'rgba(85, 94, 116, 0.12)',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.1)',

  text: '#111827',
  textSecondary: '#555E74',
  textTertiary: '#626A80',
  /** Content on `accentButton` and `redButton`. */
  onFill: '#FFFFFF',
  /** Toasts and the Pro badge. */
  inverse: '#111827',
  onInverse: '#FFFFFF',
  onInverseAccent: '#A3B4FF',

  accent: '#3E5DE7',
  accentText: '#304DDF',
  accentButton: '#3E5DE7',
  accentButtonPressed: '#2845C1',
  accentTonal: '#DAE2FF',
  accentTonalPressed: '#C8D3FF',
  accentHighlight: '#EEF2FF',
  accentBorder: '#C8D3FF',

  red: '#CF202D',
  redText: '#BD0F23',
  redButton: '#CF202D',
  redButtonPressed: '#9D2227',
  redTonal: '#FFDAD7',
  redTonalPressed: '#FFC7C2',

  warningText: '#984800',
  warningSurface: '#FFEEDF',
  warningBorder: '#FFCA9C',

  waveformUnplayed: '#C3C9D6',
  waveformEditor: '#8B93A7',
  good: '#1F9D6B',
  star: '#D9930D',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#0E1118',
  card: '#161A24',
  inset: '#202533',
  insetPressed: '#2A3040',
  floating: '#1A1F2B',
  raised: '#363D50',
  border: '#2A3040',
  control: '#6B748C',
  pressed: 'rgba(169, 177, 196, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.35)',

  text: '#F2F4F8',
  textSecondary: '#A9B1C4',
  textTertiary: '#939BB0',
  onFill: '#FFFFFF',
  inverse: '#F2F4F8',
  onInverse: '#0E1118',
  onInverseAccent: '#304DDF',

  accent: '#7F96FF',
  accentText: '#A3B4FF',
  accentButton: '#4A67EE',
  accentButtonPressed: '#3A54D0',
  accentTonal: '#232C55',
  accentTonalPressed: '#2E3A70',
  accentHighlight: '#171D38',
  accentBorder: '#2E3A70',

  red: '#FF5A62',
  redText: '#FFA19C',
  redButton: '#CF202D',
  redButtonPressed: '#9D2227',
  redTonal: '#45191D',
  redTonalPressed: '#5C2227',

  warningText: '#FFC38F',
  warningSurface: '#33230F',
  warningBorder: '#5C3D14',

  waveformUnplayed: '#3D455A',
  waveformEditor: '#6B748C',
  good: '#3CCB8F',
  star: '#D9930D',
}
