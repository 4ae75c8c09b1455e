import ImagePlus from 'lucide-react-native/icons/image-plus'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getTint } from '../../constants/colors'
import { radius, spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useFormat } from '../../hooks/useFormat'
import { useLineLimit } from '../../hooks/useLineLimit'
import { useTheme } from '../../hooks/useTheme'
import { useDetailPane } from '../../navigation/detailPane'
import { useMarkEventRead } from '../../queries/events'
import { joinWithDots } from '../../utils/text'
import { APPEARANCE_BY_STATUS } from '../approvals/approvalStatus'
import AppText from '../common/AppText'
import Card from '../common/Card'
import IconTile from '../common/IconTile'
import { useOpenItem } from '../overview/useOpenItem'

const APPEARANCE_BY_TYPE = {
  approved: APPEARANCE_BY_STATUS.approved,
  change_requested: APPEARANCE_BY_STATUS.change_requested,
  comment_added: { icon: MessageSquareText, tone: 'accentText' },
  photo_added: { icon: ImagePlus, tone: 'info' },
  todo_done: { icon: ListChecks, tone: 'success' },
}

/** Opens the event's item, and marks the event as read. */
export default function EventCard({ event }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate, formatTime } = useFormat()
  const { showError } = useFeedback()
  const markRead = useMarkEventRead()
  const openItem = useOpenItem()
  const { selectedId } = useDetailPane()
  const lineLimit = useLineLimit(3)
  const headline = t(`bell.events.${event.type}`, { name: event.actor, context: event.refType })
  const itemTitle = event.refType === 'visit' ? formatDate(event.refTitle) : event.refTitle
  const itemName = joinWithDots(t(`bell.itemTypes.${event.refType}`), itemTitle)
  const origin = joinWithDots(event.projectName, formatTime(event.createdAt))
  const label = [!event.read && t('bell.unread'), headline, itemName, event.text, origin]
    .filter(Boolean)
    .join('. ')

  function openEvent() {
    const { read, refType, refId, projectId, drawingId } = event
    if (!read) markRead(event).catch(showError)
    openItem({ type: refType, id: refId, projectId, drawingId })
  }

  return (
    <Card
      label={label}
      isSelected={event.refId === selectedId}
      onPress={openEvent}
      style={[styles.card, !event.read && { backgroundColor: getTint(colors.accent) }]}
    >
      <IconTile {...APPEARANCE_BY_TYPE[event.type]} size={44} />
      <View style={styles.texts}>
        <AppText variant="strong">{headline}</AppText>
        <AppText numberOfLines={lineLimit}>{itemName}</AppText>
        {Boolean(event.text) && (
          <AppText
            variant="secondary"
            numberOfLines={lineLimit}
            style={[styles.quote, { borderLeftColor: colors.textMuted }]}
          >
            {event.text}
          </AppText>
        )}
        <AppText variant="secondary" color="textMuted">
          {origin}
        </AppText>
      </View>
      {!event.read && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
  quote: { marginVertical: spacing.tiny, paddingLeft: spacing.small, borderLeftWidth: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill },
})
