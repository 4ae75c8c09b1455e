import BadgeCheck from 'lucide-react-native/icons/badge-check'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { useLineLimit } from '../../hooks/useLineLimit'
import { getVisitSummary, useIsHidingUnsent } from '../../queries/visits'
import { useVoiceNotes } from '../../queries/voiceNotes'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Card from '../common/Card'
import BadgeRow from '../lists/BadgeRow'
import SyncBadge from '../sync/SyncBadge'
import PhotoStrip from './PhotoStrip'

/** A visit in a list. */
export default function VisitCard({ visit, onPress, isSelected }) {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  const lineLimit = useLineLimit(3)
  const summary = getVisitSummary(visit)
  const voiceNoteCount = useVoiceNotes(visit).length
  const hiddenLabel = t(useIsHidingUnsent(visit) ? 'visits.hiding' : 'visits.hidden')

  return (
    <Card onPress={onPress} isSelected={isSelected}>
      <BadgeRow>
        <AppText variant="strong" style={styles.date}>
          {formatDay(visit.date)}
        </AppText>
        <SyncBadge record={visit}>
          {visit.verified && <Badge tone="success" icon={BadgeCheck} label={t('visits.verified')} />}
        </SyncBadge>
      </BadgeRow>
      {Boolean(summary) && <AppText numberOfLines={lineLimit}>{summary}</AppText>}
      <PhotoStrip photos={visit.photos} />
      <BadgeRow>
        <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.author}>
          {visit.createdByName}
        </AppText>
        {voiceNoteCount > 0 && <Badge icon={Mic} label={t('voiceNotes.count', { count: voiceNoteCount })} />}
        {!visit.showToClient && <Badge icon={EyeOff} label={hiddenLabel} />}
      </BadgeRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  date: { flexGrow: 1 },
  author: { flexGrow: 1, flexShrink: 1 },
})
