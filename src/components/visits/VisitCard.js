import BadgeCheck from 'lucide-react-native/icons/badge-check'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { getVisitSummary } from '../../queries/visits'
import { useVoiceNotes } from '../../queries/voiceNotes'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Card from '../common/Card'
import SyncBadge from '../sync/SyncBadge'
import PhotoStrip from './PhotoStrip'

/** A visit in a list. */
export default function VisitCard({ visit, onPress, isSelected }) {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  const summary = getVisitSummary(visit)
  const voiceNoteCount = useVoiceNotes(visit).length

  return (
    <Card onPress={onPress} isSelected={isSelected}>
      <View style={styles.row}>
        <AppText variant="strong" style={styles.date}>
          {formatDay(visit.date)}
        </AppText>
        <SyncBadge record={visit}>
          {visit.verified && <Badge tone="success" icon={BadgeCheck} label={t('visits.verified')} />}
        </SyncBadge>
      </View>
      {Boolean(summary) && <AppText numberOfLines={3}>{summary}</AppText>}
      <PhotoStrip photos={visit.photos} />
      <View style={styles.row}>
        <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.author}>
          {visit.createdByName}
        </AppText>
        {voiceNoteCount > 0 && <Badge icon={Mic} label={t('voiceNotes.count', { count: voiceNoteCount })} />}
        {!visit.showToClient && <Badge icon={EyeOff} label={t('visits.hidden')} />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tiny },
  date: { flexGrow: 1 },
  author: { flexGrow: 1, flexShrink: 1 },
})
