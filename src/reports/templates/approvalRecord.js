import { renderDecision, sortOldestFirst } from '../decisions'
import { renderEmpty, renderNotice, renderTotals } from '../parts'

export function renderApprovalRecord(context, { decisions }) {
  const { t } = context
  const countOutcome = (outcome) => ({
    label: t(`approvals.outcomes.${outcome}`),
    value: decisions.filter((decision) => decision.outcome === outcome).length,
  })
  return {
    subtitle: t('reports.decisions.subtitle'),
    body: [
      renderTotals([
        { label: t('reports.decisions.title'), value: decisions.length },
        ...['approve', 'change'].map(countOutcome),
      ]),
      renderNotice('muted', t('reports.decisions.aboutTitle'), t('reports.decisions.about')),
      decisions.length === 0 && renderEmpty(t('reports.decisions.empty')),
      sortOldestFirst(decisions).map((decision, index) => renderDecision(context, decision, index + 1)),
    ],
  }
}
