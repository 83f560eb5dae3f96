export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F5F6F8',
  border: '#E6E8EC',
  text: '#14161A',
  textMuted: '#656B76',
  primary: '#303237',
  onPrimary: '#FFFFFF',
  accent: '#D1AA67',
  accentText: '#86641F',
  accentTint: '#FAF3E4',
  buy: '#0A7F52',
  buyTint: '#E8F6EF',
  chartUp: '#22A873',
  sell: '#CF2E38',
  sellTint: '#FDEFEF',
  chartDown: '#ED4E4E',
  onBuySell: '#FFFFFF',
  scrim: '#14161A8C',
  // Identical in both themes: QR codes, the camera and the image viewer.
  white: '#FFFFFF',
  black: '#000000',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: '#171A20',
  surface: '#222730',
  border: '#2B313D',
  text: '#F4F5F7',
  textMuted: '#9BA1AC',
  primary: '#D1AA67',
  onPrimary: '#14161A',
  accentText: '#D1AA67',
  accentTint: '#2F2B26',
  buy: '#38B781',
  buyTint: '#1B2F2D',
  chartUp: '#38B781',
  sell: '#F56C6C',
  sellTint: '#35232A',
  chartDown: '#F56C6C',
  onBuySell: '#14161A',
  scrim: '#000000A6',
};

/** Color token pairs for tinted elements such as badges and callouts. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  buy: { foreground: 'buy', background: 'buyTint' },
  sell: { foreground: 'sell', background: 'sellTint' },
};
