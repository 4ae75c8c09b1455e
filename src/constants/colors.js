const sharedColors = {
  accent: '#FF6600',
  onAccent: '#111111',
  overlay: 'rgba(17, 17, 17, 0.66)',
  onOverlay: '#FFFFFF',
  paper: '#FFFFFF',
}

export const darkColors = {
  ...sharedColors,
  background: '#111111',
  card: '#1C1C1C',
  cardRaised: '#272727',
  border: '#363636',
  text: '#FFFFFF',
  textMuted: '#A3A3A3',
  accentText: '#FF8533',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  info: '#7DB4FF',
}

export const lightColors = {
  ...sharedColors,
  background: '#F2F2F2',
  card: '#FFFFFF',
  cardRaised: '#E9E9E9',
  border: '#DCDCDC',
  text: '#111111',
  textMuted: '#5C5C5C',
  accentText: '#A03D00',
  success: '#146C36',
  warning: '#8A5200',
  danger: '#B91C1C',
  info: '#1D4ED8',
}

/** Returns the translucent background of a badge or notice whose text has the six-digit hex `color`. */
export const getTint = (color) => `${color}1A`
