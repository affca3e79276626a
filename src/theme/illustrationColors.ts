/** Colours of drawn objects. They are the same in both themes; only the backdrop is dimmed. */
export const ILLUSTRATION_COLORS = {
  cream: '#FFF9EC',
  sand: '#E4D5B7',
  straw: '#E8C271',
  darkStraw: '#C79A45',
  wood: '#A67C4E',
  darkWood: '#936A40',
  cocoa: '#5A4331',
  charcoal: '#2C2B2A',
  steel: '#93A0A3',
  glass: '#CFDFE0',
  sage: '#8FB394',
  green: '#548360',
  red: '#B5322B',
  darkRed: '#861F1C',
} as const;
