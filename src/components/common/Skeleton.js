import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import Card from './Card'

const OPACITIES = [1, 0.8, 0.55, 0.3]

/** The outline of a list that is loading. `hasPhotos` draws photo-led cards instead of rows. */
export default function Skeleton({ hasPhotos }) {
  const { t } = useTranslation()
  const fill = { backgroundColor: useTheme().colors.cardRaised }

  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible style={styles.list}>
      {OPACITIES.map((opacity) => (
        <Card key={opacity} style={[!hasPhotos && styles.row, { opacity }]}>
          <View style={[hasPhotos ? styles.photo : styles.thumbnail, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: '70%' }]} />
            <View style={[styles.line, fill, { width: '45%' }]} />
          </View>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  photo: { height: 120, borderRadius: radius.thumbnail },
  thumbnail: { width: 48, height: 48, borderRadius: radius.thumbnail },
  lines: { flexGrow: 1, gap: spacing.small },
  line: { height: 12, borderRadius: radius.pill },
})
