import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Card from '../common/Card'
import BadgeRow from '../lists/BadgeRow'
import { useImpactText } from './useImpactText'

/** A `cost` in large type with its extra `days`, under `label`. `note` goes below a line. */
export default function ImpactCard({ label, cost, days, note, badge, style }) {
  const { colors } = useTheme()
  const { describeCost, describeDays } = useImpactText()
  return (
    <Card style={style}>
      <View>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="display" maxFontSizeMultiplier={1.4}>
            {describeCost(cost)}
          </AppText>
          <AppText variant="strong" color="textMuted">
            {describeDays(days)}
          </AppText>
        </View>
      </View>
      {badge && <BadgeRow>{badge}</BadgeRow>}
      {Boolean(note) && (
        <AppText variant="secondary" color="info" style={[styles.note, { borderTopColor: colors.border }]}>
          {note}
        </AppText>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  note: { paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth },
})
