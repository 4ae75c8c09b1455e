import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import ProgressBar from '../common/ProgressBar'

/** How much of a plan's `limit` is used. A null `limit` is unlimited. */
export default function UsageMeter({ label, usedCount, limit }) {
  const { t } = useTranslation()
  const isOverLimit = limit !== null && usedCount > limit

  function describeUsage() {
    if (limit === null) return t('plans.usedUnlimited', { usedCount })
    if (isOverLimit) return t('plans.usedOverLimit', { excessCount: usedCount - limit })
    return t('plans.usedOf', { usedCount, limit })
  }

  return (
    <View style={styles.meter}>
      <View style={styles.texts}>
        <AppText color="textMuted">{label}</AppText>
        <AppText variant="strong" color={isOverLimit ? 'danger' : 'text'}>
          {describeUsage()}
        </AppText>
      </View>
      {limit !== null && <ProgressBar label={label} fraction={Math.min(1, usedCount / Math.max(1, limit))} />}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
})
