import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET, spacing } from '../../constants/spacing'
import AppText from './AppText'
import Button from './Button'

/** A titled block. `action` is `{ label, onPress }`, such as "See all". */
export default function Section({ title, action, style, children }) {
  return (
    <View style={style}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Button
            variant="link"
            isCompact
            aria-label={`${action.label}: ${title}`}
            style={styles.action}
            {...action}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { maxWidth: '55%', marginRight: -spacing.medium },
  content: { gap: spacing.small },
})
