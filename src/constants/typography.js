// Line heights leave room for Devanagari's marks above and below the line.
export const typography = {
  display: { fontSize: 28, lineHeight: 40, fontWeight: '900' },
  title: { fontSize: 22, lineHeight: 32, fontWeight: '900' },
  heading: { fontSize: 17, lineHeight: 25, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 18, fontWeight: '700', textTransform: 'uppercase' },
}
