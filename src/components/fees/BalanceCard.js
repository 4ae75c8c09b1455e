import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useTheme } from '../../hooks/useTheme'
import { joinWithDots } from '../../utils/text'
import AppText from '../common/AppText'
import Card from '../common/Card'
import PendingTotalsBadge from '../sync/PendingTotalsBadge'

/**
 * The server's last `summary`. `isPending` marks it as outdated by unsent work; otherwise `badge` is shown.
 * `note` follows the amounts, in place of the overdue one.
 */
export default function BalanceCard({ summary: { total, paid, balance, overdue }, isPending, badge, note }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatMoney } = useFormat()
  const segments = [
    { color: colors.success, amount: Number(paid) },
    { color: colors.danger, amount: Number(overdue) },
    { color: colors.border, amount: Number(balance) - Number(overdue) },
  ].filter(({ amount }) => amount > 0)

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText variant="secondary" color="textMuted">
            {t('fees.balance')}
          </AppText>
          {isPending ? <PendingTotalsBadge /> : badge}
        </View>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.balance}>
          {formatMoney(balance)}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ color, amount }) => (
          <View
            key={color}
            style={[styles.segment, { flex: amount / Number(total), backgroundColor: color }]}
          />
        ))}
      </View>
      <AppText variant="secondary" color="textMuted">
        {joinWithDots(
          t('fees.receivedOf', { paid: formatMoney(paid), total: formatMoney(total) }),
          note ?? (Number(overdue) > 0 && t('fees.overdueAmount', { amount: formatMoney(overdue) })),
        )}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  balance: { fontSize: 32, lineHeight: 44 },
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { minWidth: 4 },
})
