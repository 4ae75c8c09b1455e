import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useStageWrites } from '../../queries/stages'
import AppText from '../common/AppText'
import Card from '../common/Card'
import IconButton from '../common/IconButton'

/** `stages[index]` with the buttons that move it, which a screen reader can operate, unlike a drag handle. */
export default function StageReorderCard({ stages, index }) {
  const { t } = useTranslation()
  const { showError } = useFeedback()
  const { moveStage } = useStageWrites()
  const { title } = stages[index]

  function moveToIndex(toIndex) {
    const announcement = t('stages.moved', { title, number: toIndex + 1, count: stages.length })
    moveStage(stages, index, toIndex).then(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      showError,
    )
  }

  return (
    <Card isFlush style={styles.card}>
      <AppText variant="strong" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon={ArrowUp}
        variant="raised"
        label={t('stages.moveUp', { title })}
        disabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        variant="raised"
        label={t('stages.moveDown', { title })}
        disabled={index === stages.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.tiny,
    paddingLeft: 14,
  },
  title: { flex: 1 },
})
