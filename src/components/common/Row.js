import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useIsLargeText } from '../../hooks/useIsLargeText'
import { useLineLimit } from '../../hooks/useLineLimit'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'
import Touchable from './Touchable'

const LINE_LIMIT = 3

/**
 * A list row: `icon` or `leading`, then `title` over `subtitle`, then `badge` or `trailing`.
 * A pressable row without either shows a chevron; pass null to hide it. With large text, `badge` moves under the texts.
 */
export default function Row({
  title,
  subtitle,
  icon: Icon,
  leading,
  badge,
  trailing = badge,
  isDestructive,
  style,
  ...props
}) {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const lineLimit = useLineLimit(LINE_LIMIT)
  const Container = props.onPress ? Touchable : View
  const isBadgeStacked = Boolean(badge) && isLargeText
  const showsChevron = props.onPress && trailing === undefined

  return (
    <Container style={[styles.row, style]} {...props}>
      {Icon ? <Icon size={20} color={isDestructive ? colors.danger : colors.textMuted} /> : leading}
      <View style={styles.texts}>
        <AppText variant="strong" color={isDestructive ? 'danger' : 'text'} numberOfLines={lineLimit}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted" numberOfLines={lineLimit}>
            {subtitle}
          </AppText>
        )}
        {isBadgeStacked && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {showsChevron && <ChevronRight size={18} color={colors.textMuted} />}
      {trailing && !isBadgeStacked && <View style={styles.trailing}>{trailing}</View>}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1 },
  stackedBadge: { alignItems: 'flex-start', marginTop: spacing.tiny },
  trailing: { maxWidth: '42%', alignItems: 'flex-end', gap: spacing.tiny },
})
