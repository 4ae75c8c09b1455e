import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useMe } from '../../queries/session'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import Card from '../common/Card'
import ProgressBar from '../common/ProgressBar'
import PageIllustration from './PageIllustration'

/** Says what the document holds, and shows its `progress` or, once printed, the file of `result`. */
export default function ReportCard({ type, isCompact, progress, result }) {
  const { t } = useTranslation()
  const { language } = useMe().studio
  const { height } = useWindowDimensions()
  const stepText = progress && t(`reports.screen.steps.${progress.step}`)

  return (
    <Card style={styles.card}>
      <View style={isCompact ? styles.row : styles.column}>
        <PageIllustration width={isCompact ? 64 : Math.min(168, height / 5)} />
        <View style={isCompact ? styles.rowText : styles.columnText}>
          <AppText isCentered={!isCompact}>{t(`reports.screen.about.${type}`)}</AppText>
          <AppText variant="secondary" color="textMuted" isCentered={!isCompact}>
            {t(`reports.screen.formats.${language}`)}
          </AppText>
        </View>
      </View>
      {progress && (
        <View style={styles.state}>
          <ProgressBar fraction={progress.fraction} label={stepText} />
          <AppText variant="secondary" color="textMuted" isCentered aria-live="polite">
            {stepText}
          </AppText>
        </View>
      )}
      {result && (
        <View style={styles.state} aria-live="polite">
          <Badge tone="success" icon={Check} label={t('reports.screen.ready')} style={styles.badge} />
          <AppText variant="secondary" isCentered>
            {result.fileName}
          </AppText>
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  rowText: { flex: 1, gap: spacing.tiny },
  column: { alignItems: 'center', gap: spacing.large, paddingTop: spacing.gutter },
  columnText: { maxWidth: 280, gap: spacing.tiny },
  state: { gap: spacing.small },
  badge: { alignSelf: 'center' },
})
