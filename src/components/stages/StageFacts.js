import Calendar from 'lucide-react-native/icons/calendar'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import { describeDates } from './describeDates'

/** The floor or room and the dates of `stage`, and how many of `todos` are done. */
export default function StageFacts({ stage, todos = [], variant = 'secondary' }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate } = useFormat()

  const doneCount = todos.filter(({ done }) => done).length
  const facts = [
    { key: 'area', icon: MapPin, text: stage.area },
    { key: 'dates', icon: Calendar, text: describeDates(t, formatDate, stage) },
    {
      key: 'todos',
      icon: ListChecks,
      text: todos.length > 0 && t('todos.progress', { doneCount, count: todos.length }),
    },
  ].filter(({ text }) => text)
  if (facts.length === 0) return null

  return (
    <View style={styles.facts}>
      {facts.map(({ key, icon: Icon, text }) => (
        <View key={key} style={styles.fact}>
          <Icon size={14} color={colors.textMuted} />
          <AppText variant={variant} color="textMuted" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: spacing.tiny },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
})
