import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'

export default function PageDots({ pageIndex, pageCount }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const getDotStyle = (index) =>
    index === pageIndex ? { width: 28, backgroundColor: colors.accent } : { backgroundColor: colors.border }

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('tour.position', { number: pageIndex + 1, total: pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, getDotStyle(index)]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.medium,
    paddingBottom: spacing.large,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
})
