import { lightColors as colors } from '../constants/colors'
import { markup } from './markup'

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margins: { top: 38, right: 44, bottom: 50, left: 44 } }

const FONT_FAMILY = markup`-apple-system, Roboto, 'Noto Sans Devanagari', sans-serif`

/** Writes every character as its code point, so that users' text cannot end the string or the style element. */
const escapeCssString = (text) =>
  [...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('')

export function renderPageRule(footerText) {
  const { top, right, bottom, left } = PAGE.margins
  return markup`<style>
    @page {
      size: A4;
      margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
      font: 8pt ${FONT_FAMILY};
      color: ${colors.textMuted};
      @bottom-left { content: '${escapeCssString(footerText)}'; }
      @bottom-right { content: counter(page) ' / ' counter(pages); white-space: nowrap; padding-left: 12pt; }
    }
  </style>`
}

// Widths are relative, because WebKit and Chromium print a CSS pixel at different sizes.
// No rule sets letter-spacing, which breaks the headline that joins Devanagari letters.
export const STYLES = markup`<style>
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 9.5pt/1.5 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; }
  p, dd { white-space: pre-wrap; }
  tr, figure, .unbroken, .photo-row, .notice, .signatures, .closing, .details > div { break-inside: avoid; }

  .letterhead { display: flex; align-items: center; gap: 10pt; padding-bottom: 12pt; border-bottom: 0.75pt solid; }
  .letterhead img { height: 34pt; max-width: 130pt; object-fit: contain; }
  .studio { flex: 1; font-size: 13pt; font-weight: 700; line-height: 1.3; }
  .plinth { width: 54pt; border-top: 5pt solid ${colors.accent}; }
  h1 { margin-top: 16pt; font-size: 27pt; font-weight: 900; line-height: 1.25; }
  .subtitle { font-size: 12.5pt; color: ${colors.textMuted}; }
  h2 { margin: 18pt 0 4pt; font-size: 13pt; font-weight: 800; break-after: avoid; }
  h3 { font-size: 11pt; font-weight: 700; }
  .closing { margin-top: 18pt; font-size: 8pt; color: ${colors.textMuted}; break-before: avoid; }

  .columns { display: flex; border-bottom: 0.5pt solid ${colors.border}; }
  .columns > div { flex: 1; min-width: 0; padding: 6pt 10pt; border-left: 0.5pt solid ${colors.border}; }
  .columns > div:first-child { padding-left: 0; border-left: 0; }
  .title-block { margin-top: 14pt; border-top: 0.5pt solid ${colors.border}; }
  .columns dd { font-weight: 500; }
  .totals { flex-wrap: wrap; }
  .totals > div { min-width: max-content; padding-top: 9pt; padding-bottom: 7pt; border-left: 0; }
  .totals dd { font-size: 14pt; font-weight: 800; }
  dt, th, figcaption, small { font-size: 8pt; font-weight: 400; color: ${colors.textMuted}; }
  small { display: block; white-space: pre-wrap; }
  .details > div { display: flex; align-items: baseline; gap: 10pt; padding: 2pt 0; border-top: 0.5pt solid ${colors.border}; }
  .details dt { flex: 0 0 31%; }
  .details dd { flex: 1; min-width: 0; }
  .hash { font: 7.5pt/1.5 Menlo, 'Roboto Mono', monospace; }

  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  th { font-weight: 700; text-align: left; vertical-align: bottom; padding: 4pt 10pt 4pt 0; border-bottom: 0.75pt solid ${colors.text}; }
  td { vertical-align: top; padding: 5pt 10pt 5pt 0; border-bottom: 0.5pt solid ${colors.border}; }
  th:last-child, td:last-child { padding-right: 0; }
  .numeric { text-align: right; }
  th.numeric, td.numeric { padding-right: 0; }

  .prose { max-width: 88%; font-size: 11pt; line-height: 1.6; }
  .prose + .prose, .prose + small { margin-top: 8pt; }
  .muted, .empty { color: ${colors.textMuted}; }
  .empty { padding: 12pt 0; border-top: 0.5pt solid ${colors.border}; }
  .status { font-size: 8.5pt; font-weight: 700; line-height: 14.25pt; }
  .success { color: ${colors.success}; }
  .warning { color: ${colors.warning}; }
  .danger { color: ${colors.danger}; }
  .notice { margin: 16pt 0; padding: 9pt 12pt; border-left: 3pt solid; background: ${colors.background}; }
  .notice p { color: ${colors.text}; }

  .photo-row { display: flex; gap: 2%; padding-top: 6pt; }
  .photo-row + small { padding-top: 3pt; }
  td > .photo-row:first-child { padding-top: 0; }
  .frame { position: relative; padding-top: 75%; background: ${colors.background}; }
  .frame > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
  .frame > span { display: flex; align-items: center; justify-content: center; padding: 2pt; text-align: center;
    font-size: 7.5pt; line-height: 1.2; color: ${colors.textMuted}; }
  figcaption { padding: 2pt 0; }

  .amount { margin: 28pt 0 22pt; padding: 22pt 24pt; background: ${colors.background}; border-bottom: 5pt solid ${colors.accent}; }
  .amount strong { display: block; font-size: 32pt; font-weight: 900; line-height: 1.3; }
  .amount + .details > div { padding: 8pt 0; font-size: 11pt; }
  .decision { padding-top: 14pt; }
  .decision:first-of-type { padding-top: 0; }
  .decision header { display: flex; align-items: baseline; gap: 10pt; padding: 5pt 0; border-top: 0.75pt solid; break-after: avoid; }
  .decision h3 { flex: 1; }
  .signatures { display: flex; justify-content: flex-end; gap: 10%; padding-top: 44pt; break-before: avoid; }
  .signatures small { flex: 0 0 45%; padding-top: 4pt; border-top: 0.75pt solid ${colors.text}; }
</style>`
