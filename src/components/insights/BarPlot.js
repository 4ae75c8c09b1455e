import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import { computeTicks } from '../../utils/chartScale'
import AppText from '../common/AppText'
import Touchable from '../common/Touchable'

const PLOT_HEIGHT = 140
// Leaves room for the top and bottom axis labels, which are centred on their lines.
const PLOT_INSET = 9
const AXIS_WIDTH = 40
const BAR_SHARE = 0.66

const sumValues = (values) => values.reduce((total, value) => total + value, 0)

/**
 * Draws `bars` of `{ values, label, axisLabel }`, with one value per colour in `colorNames`. The values
 * are drawn side by side, or stacked if `isStacked`. Each bar is a button that reads out its `label`.
 */
export default function BarPlot({ bars, colorNames, isStacked, formatTick, selectedIndex, onSelect }) {
  const { colors } = useTheme()
  const ticks = computeTicks(
    Math.max(...bars.map(({ values }) => (isStacked ? sumValues(values) : Math.max(...values)))),
  )
  const getHeight = (value) => (value / ticks.at(-1)) * PLOT_HEIGHT
  const getY = (value) => PLOT_INSET + PLOT_HEIGHT - getHeight(value)
  const slotPercent = 100 / bars.length
  const barPercent = (slotPercent * BAR_SHARE) / (isStacked ? 1 : colorNames.length)

  const renderBar = ({ values }, barIndex) =>
    values.map((value, valueIndex) => (
      <Rect
        key={`${barIndex}:${valueIndex}`}
        x={`${slotPercent * (barIndex + (1 - BAR_SHARE) / 2) + (isStacked ? 0 : barPercent * valueIndex)}%`}
        y={getY(isStacked ? sumValues(values.slice(0, valueIndex + 1)) : value)}
        width={`${barPercent}%`}
        height={getHeight(value)}
        rx={2}
        fill={colors[colorNames[valueIndex]]}
        opacity={selectedIndex === null || selectedIndex === barIndex ? 1 : 0.35}
      />
    ))

  const renderAxisLabel = (text, key) => (
    <AppText key={key} variant="caption" color="textMuted" maxFontSizeMultiplier={1} style={styles.axisLabel}>
      {text}
    </AppText>
  )

  return (
    <View>
      <View style={styles.row}>
        <View aria-hidden style={styles.valueAxis}>
          {ticks.map((tick) => renderAxisLabel(formatTick(tick), tick))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height={PLOT_HEIGHT + 2 * PLOT_INSET} aria-hidden>
            {ticks.map((tick) => (
              <Line key={tick} x1="0%" x2="100%" y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            ))}
            {bars.map(renderBar)}
          </Svg>
          <View style={[StyleSheet.absoluteFill, styles.row]}>
            {bars.map(({ label }, index) => (
              <Touchable key={index} label={label} onPress={() => onSelect(index)} style={styles.plot} />
            ))}
          </View>
        </View>
      </View>
      <View aria-hidden style={styles.dateAxis}>
        {[0, Math.floor(bars.length / 2), bars.length - 1].map((index) =>
          renderAxisLabel(bars[index].axisLabel, index),
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  plot: { flex: 1 },
  valueAxis: {
    width: AXIS_WIDTH,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingRight: spacing.small,
  },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
  axisLabel: { fontWeight: '400' },
})
