import { listEvidenceFacts, listSnapshotFacts } from '../utils/decisionFacts'
import { joinWithDots } from '../utils/text'
import { markup } from './markup'
import { getStatusTone, renderFacts, renderPhotos, renderStatus } from './parts'

const PHOTO_COLUMN_COUNT = 5

export const sortOldestFirst = (decisions) =>
  [...decisions].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))

export const renderOutcome = (t, { outcome }) =>
  renderStatus(t(`approvals.outcomes.${outcome}`), getStatusTone(outcome))

export const describeChannel = (t, { channel, recordedByName }) =>
  joinWithDots(
    t(`reports.channels.${channel}`),
    recordedByName && t('approvals.enteredBy', { name: recordedByName }),
  )

/** Returns the facts on who gave `decision`, through which channel, and with what comment. */
const listResponseFacts = (t, decision) => [
  {
    label: t(decision.recordedByName ? 'approvals.responder' : 'reports.decisions.declaredName'),
    value: decision.responderName,
  },
  { label: t('approvals.channel'), value: describeChannel(t, decision) },
  { label: t('reports.decisions.comment'), value: decision.comment },
]

/** Renders the whole evidence of `decision`, as entry `number` of a record. */
export function renderDecision(context, decision, number) {
  const { t } = context
  const facts = [
    ...listResponseFacts(t, decision),
    ...listSnapshotFacts(context, decision),
    ...listEvidenceFacts(context, decision),
  ]
  // An entry with many photos exceeds a page, and keeping it whole would leave the previous page empty.
  const isUnbroken = decision.photos.length <= PHOTO_COLUMN_COUNT
  return markup`<article class="decision ${isUnbroken && 'unbroken'}">
    <header>
      <h3>${number}. ${t(`reports.itemTypes.${decision.itemType}`)} · ${decision.itemTitle}</h3>
      ${renderOutcome(t, decision)}
    </header>
    ${renderFacts('details', facts)} ${renderPhotos(context, decision.photos, { columnCount: PHOTO_COLUMN_COUNT })}
  </article>`
}
