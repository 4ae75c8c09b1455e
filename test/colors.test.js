import { darkColors, getTint, lightColors } from '../src/constants/colors'

const MIN_CONTRAST = 4.5
const SURFACES = ['background', 'card', 'cardRaised']
const TONES = ['textMuted', 'accentText', 'success', 'warning', 'danger', 'info']

const parseChannels = (color) => color.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255)

/** Returns the channels of the eight-digit hex `tint` drawn over the opaque `surface`. */
function blendTint(tint, surface) {
  const [red, green, blue, alpha] = parseChannels(tint)
  return parseChannels(surface).map((value, index) => value * (1 - alpha) + [red, green, blue][index] * alpha)
}

function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** Returns the WCAG contrast ratio of the hex `textColor` on `backgroundChannels`. */
function computeContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(computeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(Object.entries({ dark: darkColors, light: lightColors }))('the %s theme', (_, colors) => {
  const computeTintContrast = (textName, tone, surface) =>
    computeContrast(colors[textName], blendTint(getTint(colors[tone]), colors[surface]))

  it('has legible text on the accent', () => {
    expect(computeContrast(colors.onAccent, parseChannels(colors.accent))).toBeGreaterThan(MIN_CONTRAST)
  })

  it.each(SURFACES)('has legible text on %s', (surface) => {
    const isIllegible = (name) => computeContrast(colors[name], parseChannels(colors[surface])) < MIN_CONTRAST
    expect(['text', ...TONES].filter(isIllegible)).toEqual([])
  })

  it.each(SURFACES)('has legible badges on %s', (surface) => {
    expect(TONES.filter((tone) => computeTintContrast(tone, tone, surface) < MIN_CONTRAST)).toEqual([])
  })

  it.each(['background', 'card'])('has a legible action in each notice on %s', (surface) => {
    expect(TONES.filter((tone) => computeTintContrast('accentText', tone, surface) < MIN_CONTRAST)).toEqual(
      [],
    )
  })
})
