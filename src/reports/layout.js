import { joinWithDots } from '../utils/text'
import { markup } from './markup'
import { renderCaption, renderFacts, renderText } from './parts'
import { STYLES, renderPageRule } from './styles'

/** Puts a template's result on the studio's letterhead, and returns the HTML document as a string. */
export function renderLayout(context, { title, subtitle, body, closingNote }) {
  const { t, studio, project, hasBranding, logoUri, issueDate, supportsPageRule } = context
  const issueText = context.formatDate(issueDate)
  const closingLines = [closingNote, !hasBranding && t('reports.madeWith')].filter(Boolean)
  const titleBlock = renderFacts('columns title-block', [
    { label: t('reports.project'), value: project.name },
    { label: t('reports.client'), value: project.clientName },
    { label: t('reports.site'), value: project.address },
  ])

  return markup`<!doctype html>
    <html lang="${studio.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${joinWithDots(title, project.name)}</title>
        ${supportsPageRule && renderPageRule(joinWithDots(title, project.name, issueText))} ${STYLES}
      </head>
      <body>
        <header class="letterhead">
          ${logoUri && markup`<img src="${logoUri}" alt="" />`}
          <p class="studio">${studio.name}</p>
          ${renderCaption(t('reports.issuedOn', { date: issueText }))}
        </header>
        <div class="plinth"></div>
        <h1>${title}</h1>
        <p class="subtitle">${subtitle}</p>
        ${titleBlock} ${body}
        ${closingLines.length > 0 && markup`<footer class="closing">${closingLines.map(renderText)}</footer>`}
      </body>
    </html>`.source
}
