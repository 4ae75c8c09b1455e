import { selectStudioPhotos } from '../../components/lists/itemPhotos'
import { joinWithDots } from '../../utils/text'
import { describeChannel, renderOutcome, sortOldestFirst } from '../decisions'
import {
  renderCaption,
  renderPhotoSection,
  renderProse,
  renderSection,
  renderSignatures,
  renderTable,
  renderText,
  renderTotals,
} from '../parts'

const describeDays = (t, count) =>
  count > 0 ? t('extraWork.addsDays', { count }) : t('extraWork.noExtraTime')

const renderDecisions = ({ t, formatTimestamp, formatMoney }, decisions) =>
  renderTable(sortOldestFirst(decisions), t('reports.decisions.empty'), [
    {
      label: t('approvals.decision'),
      renderCell: (decision) => [renderOutcome(t, decision), renderText(decision.comment)],
    },
    {
      label: t('approvals.responder'),
      widthPercent: 38,
      renderCell: (decision) => [
        renderText(decision.responderName),
        renderCaption(describeChannel(t, decision)),
        renderCaption(formatTimestamp(decision.createdAt)),
      ],
    },
    {
      label: t('approvals.snapshotTitle'),
      widthPercent: 26,
      isNumeric: true,
      renderCell: ({ itemVersion, snapshot }) => [
        renderText(formatMoney(snapshot.cost, snapshot.currency)),
        renderCaption(
          joinWithDots(`${t('approvals.version')} ${itemVersion}`, describeDays(t, snapshot.days)),
        ),
      ],
    },
  ])

export function renderExtraWorkNote(context, { item, decisions }) {
  const { t, studio, formatMoney } = context
  const itemDecisions = decisions.filter(({ itemId }) => itemId === item.id)
  const isApproved = item.approvalStatus === 'approved'
  const costLabel = t(Number(item.cost) < 0 ? 'reports.extraWork.credit' : 'extraWork.cost')

  return {
    reference: item.description.split('\n')[0],
    subtitle: joinWithDots(
      t(isApproved ? 'reports.extraWork.approved' : 'reports.extraWork.notApproved'),
      `${t('approvals.version')} ${item.itemVersion}`,
    ),
    body: [
      renderTotals([
        { label: costLabel, value: formatMoney(item.cost) },
        { label: t('reports.extraWork.time'), value: describeDays(t, item.days) },
        { label: t('reports.status'), value: t(`approvals.statuses.${item.approvalStatus}`) },
      ]),
      renderSection(t('reports.extraWork.work'), renderProse(item.description)),
      renderPhotoSection(context, selectStudioPhotos(item)),
      itemDecisions.length > 0 &&
        renderSection(t('reports.decisions.title'), renderDecisions(context, itemDecisions)),
      !isApproved &&
        renderSignatures([
          t('reports.extraWork.clientSignature'),
          t('reports.signedFor', { studio: studio.name }),
        ]),
    ],
    closingNote: itemDecisions.length > 0 && t('reports.decisions.selfDeclared'),
  }
}
