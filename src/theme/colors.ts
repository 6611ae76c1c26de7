const LIGHT_COLORS = {
  screenSurface: '#FFFFFF',
  modalSurface: '#FFFFFF',
  groupedSurface: '#F2F2F7',
  listCellSurface: '#FFFFFF',
  /** Floating controls where glass is unavailable, dialogs and toasts. */
  raisedSurface: '#FFFFFF',
  /** Waveform backgrounds and cards. */
  timelineSurface: '#F2F2F7',
  controlFill: '#E9E9EE',
  selectedSegmentFill: '#FFFFFF',
  selectedTabFill: '#E9E9EE',
  scrimFill: 'rgba(0, 0, 0, 0.3)',
  highlightFill: '#FFE88C',
  primaryLabelColor: '#000000',
  secondaryLabelColor: '#636366',
  /** Text and icons on `tintSolidFill`, `recordingColor` and video. */
  inverseLabelColor: '#FFFFFF',
  dividerColor: '#C6C6C8',
  unplayedBarColor: '#C7C7CC',
  // The system colors are for shapes and icons. Text uses the `LabelColor` variants, which keep a
  // contrast of 4.5 on every surface.
  tintColor: '#007AFF',
  tintLabelColor: '#005FC7',
  tintFill: 'rgba(0, 122, 255, 0.12)',
  tintSolidFill: '#0071E3',
  recordingColor: '#FF3B30',
  destructiveColor: '#FF3B30',
  destructiveLabelColor: '#C9000F',
  destructiveFill: 'rgba(255, 59, 48, 0.1)',
  destructiveSolidFill: '#D70015',
  markerColor: '#FF9500',
  warningColor: '#FF9500',
  warningLabelColor: '#A85200',
  warningFill: 'rgba(255, 149, 0, 0.12)',
  successColor: '#34C759',
  trimHandleColor: '#FFCC00',
  favoriteColor: '#FFB300',
  videoColor: '#AF52DE',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  screenSurface: '#000000',
  modalSurface: '#1C1C1E',
  groupedSurface: '#000000',
  listCellSurface: '#1C1C1E',
  raisedSurface: '#242426',
  timelineSurface: '#1C1C1E',
  controlFill: '#2C2C2E',
  selectedSegmentFill: '#636366',
  selectedTabFill: '#38383A',
  scrimFill: 'rgba(0, 0, 0, 0.6)',
  highlightFill: '#6B5500',
  primaryLabelColor: '#FFFFFF',
  secondaryLabelColor: '#A1A1A8',
  dividerColor: '#38383A',
  unplayedBarColor: '#545458',
  tintColor: '#0A84FF',
  tintLabelColor: '#62B1FF',
  tintFill: 'rgba(10, 132, 255, 0.22)',
  recordingColor: '#FF453A',
  destructiveColor: '#FF453A',
  destructiveLabelColor: '#FF7B72',
  destructiveFill: 'rgba(255, 69, 58, 0.18)',
  markerColor: '#FF9F0A',
  warningColor: '#FF9F0A',
  warningLabelColor: '#FF9F0A',
  warningFill: 'rgba(255, 159, 10, 0.16)',
  successColor: '#30D158',
  videoColor: '#BF5AF2',
};

export const PALETTES = {
  light: { screen: LIGHT_COLORS, sheet: LIGHT_COLORS },
  dark: {
    screen: DARK_COLORS,
    sheet: {
      ...DARK_COLORS,
      listCellSurface: '#262628',
      raisedSurface: '#2C2C2E',
      timelineSurface: '#262628',
      controlFill: '#343437',
    },
  },
};
