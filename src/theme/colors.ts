/** `window` colours mean that foaling is near; `danger` colours mean an error or something overdue. */
export const LIGHT_COLORS = {
  background: '#FBF7EF',
  card: '#FFFFFF',
  border: '#EAE1D0',
  outline: '#968672',
  track: '#EBE3D3',
  text: '#3D2E22',
  textMuted: '#6B5D52',
  primary: '#3F6B4A',
  primaryText: '#FFFFFF',
  primarySoft: '#E0EBDD',
  window: '#E0B15A',
  windowSoft: '#F6E9CC',
  windowText: '#77541A',
  danger: '#A82620',
  dangerSoft: '#FBE3DF',
  emergency: '#C42B24',
  emergencyText: '#FFFFFF',
  scrim: 'rgba(23, 19, 15, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#17130F',
  card: '#241E18',
  border: '#352C24',
  outline: '#85776A',
  track: '#3A3129',
  text: '#F3EBDD',
  textMuted: '#B9AB9A',
  primary: '#9CC3A0',
  primaryText: '#14261A',
  primarySoft: '#263327',
  window: '#C8963E',
  windowSoft: '#372B16',
  windowText: '#EBC77F',
  danger: '#FF9C92',
  dangerSoft: '#3B1815',
  emergency: '#C42B24',
  emergencyText: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'primary' | 'window' | 'danger' | 'neutral';

/** A tinted background with the text colour that is readable on it. */
export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'primarySoft', foreground: 'primary' },
  window: { background: 'windowSoft', foreground: 'windowText' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  neutral: { background: 'track', foreground: 'textMuted' },
};
