import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useErrorText } from '../../hooks/useErrorText'
import { useFormat } from '../../hooks/useFormat'
import { useProject } from '../../queries/projects'
import { useOutboxState } from '../../queries/records'
import { dependsOn } from '../../services/outbox/operation'
import { isVisitHide } from '../../services/outbox/visitChanges'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Button from '../common/Button'
import Card from '../common/Card'
import MenuButton from '../common/MenuButton'
import ProgressBar from '../common/ProgressBar'
import Row from '../common/Row'
import Thumbnail from '../photos/Thumbnail'
import { useOperationActions } from './useOperationActions'

// With less room beside the badge, the reason moves below it.
const MIN_REASON_WIDTH = 160

/** One unsent write: what it is, why it waits, and what the user can do about it. */
export default function OperationCard({ operation }) {
  const { t } = useTranslation()
  const { formatTimestamp } = useFormat()
  const { fontScale } = useWindowDimensions()
  const getErrorText = useErrorText()
  const project = useProject(operation.projectId).data
  const actions = useOperationActions(operation, project)
  const { retryCode, fraction, isBlockedByFailure } = useOutboxState(
    ({ operations, retryById, progress }) => ({
      retryCode: retryById[operation.id]?.code,
      fraction: progress?.operationId === operation.id ? progress.fraction : null,
      isBlockedByFailure: operations.some(
        (each) => each.failure && each.sequence < operation.sequence && dependsOn(operation, each),
      ),
    }),
  )
  const { type, resource, failure, upload } = operation
  const isProject = resource === 'projects'
  const title = (isProject && project?.name) || operation.title
  const projectName = isProject ? null : project?.name
  const typeLabel = t(isVisitHide(operation) ? 'visits.hiding' : `sync.types.${type}`)

  function describeReason() {
    if (failure && project === null) return t('sync.projectDeleted')
    if (failure) return getErrorText(failure)
    if (operation.isHeld) return t('sync.waitingForLocation')
    if (isBlockedByFailure) return t('sync.waitingForEarlier')
    return t([`sync.retryReasons.${retryCode}`, 'sync.queued'])
  }

  return (
    <Card isFlush>
      <Row
        leading={
          <Thumbnail
            photo={type === 'addPhoto' ? upload : null}
            icon={failure ? CircleAlert : CloudUpload}
            tone={failure ? 'danger' : 'warning'}
          />
        }
        title={joinWithDots(t(`sync.resources.${resource}`), title)}
        subtitle={joinWithDots(typeLabel, projectName, formatTimestamp(operation.createdAt))}
        // The key closes an open menu when the list recycles this card for another operation.
        trailing={!failure && <MenuButton key={operation.id} variant="raised" items={actions} />}
      />
      <View style={styles.details}>
        <View style={styles.row}>
          <Badge tone={failure ? 'danger' : 'warning'} label={t(failure ? 'sync.failed' : 'sync.pending')} />
          <AppText
            variant="secondary"
            color={failure ? 'text' : 'textMuted'}
            style={{ flexGrow: 1, flexBasis: MIN_REASON_WIDTH * fontScale }}
          >
            {describeReason()}
          </AppText>
        </View>
        {fraction !== null && <ProgressBar fraction={fraction} label={t('sync.uploading')} />}
        {failure && (
          <View style={styles.row}>
            {actions.map(({ title: label, isDestructive, onPress }) => (
              <Button
                key={label}
                label={label}
                variant={isDestructive ? 'danger' : 'raised'}
                isCompact
                onPress={onPress}
                style={styles.action}
              />
            ))}
          </View>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  details: { gap: spacing.medium, paddingHorizontal: 14, paddingBottom: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  action: { flexGrow: 1 },
})
