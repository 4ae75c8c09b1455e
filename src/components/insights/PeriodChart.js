import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import BarPlot from './BarPlot'

const SHORT_MONTH = { month: 'short', year: undefined }

/**
 * A bar chart of the `buckets` of a period, whose legend shows `totals` or the tapped bucket's values.
 * `series` holds `{ label, color, getValue(bucket) }`.
 */
export default function PeriodChart({
  buckets,
  totals,
  bucketSize,
  series,
  isStacked,
  formatValue = String,
  formatTick = String,
}) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDate } = useFormat()
  const [selectedIndex, setSelectedIndex] = useState(null)
  const selectedBucket = buckets[selectedIndex]

  function describeRange({ startDate, endDate }) {
    if (bucketSize === 'month') return formatDate(startDate, { day: undefined, year: 'numeric' })
    if (startDate === endDate) return formatDate(startDate, { weekday: 'short' })
    return `${formatDate(startDate, SHORT_MONTH)} – ${formatDate(endDate, SHORT_MONTH)}`
  }

  const bars = buckets.map((bucket) => ({
    values: series.map(({ getValue }) => getValue(bucket)),
    label: [
      describeRange(bucket),
      ...series.map(({ label, getValue }) => `${label} ${formatValue(getValue(bucket))}`),
    ].join(', '),
    axisLabel: formatDate(
      bucket.startDate,
      bucketSize === 'month' ? { month: 'short', day: undefined, year: 'numeric' } : SHORT_MONTH,
    ),
  }))

  return (
    <>
      <BarPlot
        bars={bars}
        colorNames={series.map(({ color }) => color)}
        isStacked={isStacked}
        formatTick={formatTick}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
      />
      <View aria-live="polite" style={[styles.legend, { backgroundColor: colors.cardRaised }]}>
        <AppText variant="caption" color={selectedBucket ? 'text' : 'textMuted'}>
          {selectedBucket ? describeRange(selectedBucket) : t('insights.wholePeriod')}
        </AppText>
        {series.map(({ label, color, getValue }) => (
          <View key={label} accessible style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="secondary" style={styles.entryLabel}>
              {label}
            </AppText>
            <AppText variant="strong">{formatValue(getValue(selectedBucket ?? totals))}</AppText>
          </View>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  legend: { gap: 2, paddingHorizontal: spacing.medium, paddingVertical: 10, borderRadius: radius.thumbnail },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  entryLabel: { flex: 1 },
})
