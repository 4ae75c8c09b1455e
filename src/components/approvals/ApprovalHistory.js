import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { useItemDecisions } from '../../queries/decisions'
import Card from '../common/Card'
import ErrorNotice from '../common/ErrorNotice'
import IconTile from '../common/IconTile'
import Row from '../common/Row'
import Section from '../common/Section'
import { APPEARANCE_BY_STATUS } from './approvalStatus'
import DecisionCard from './DecisionCard'

function StatusCard({ itemType, item: { approvalStatus, sentAt } }) {
  const { t } = useTranslation()
  const { formatTimestamp } = useFormat()
  const options = { context: itemType, time: sentAt && formatTimestamp(sentAt) }

  return (
    <Card isFlush>
      <Row
        leading={<IconTile {...APPEARANCE_BY_STATUS[approvalStatus]} />}
        title={t(
          [`approvals.statusTitles.${approvalStatus}`, `approvals.statuses.${approvalStatus}`],
          options,
        )}
        subtitle={t(`approvals.statusDetails.${approvalStatus}`, options)}
      />
    </Card>
  )
}

/** The approval status of `item`, then its earlier decisions. A decision opens its record. */
export default function ApprovalHistory({ itemType, item }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data, error, refetch } = useItemDecisions(itemType, item)
  const decisions = data ?? []
  const currentDecision =
    item.approvalStatus !== 'superseded' &&
    decisions.find(({ itemVersion }) => itemVersion === item.itemVersion)
  const earlierDecisions = decisions.filter((decision) => decision !== currentDecision)

  const renderDecision = (decision) => (
    <DecisionCard
      key={decision.id}
      decision={decision}
      onPress={() => navigation.navigate(ROUTES.decision, { projectId: item.projectId, id: decision.id })}
    />
  )

  return (
    <>
      {currentDecision ? renderDecision(currentDecision) : <StatusCard itemType={itemType} item={item} />}
      {!data && !item.sync?.isNew && <ErrorNotice error={error} onRetry={() => refetch()} />}
      {earlierDecisions.length > 0 && (
        <Section title={t('approvals.earlierDecisions')}>{earlierDecisions.map(renderDecision)}</Section>
      )}
    </>
  )
}
