import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from './AppText'
import Button from './Button'
import IconTile from './IconTile'
import PlinthMark from './PlinthMark'

/** Says what to do next. Without `icon` it shows the house. `action` holds a Button's props. */
export default function EmptyState({ icon, tone = 'accentText', title, message, action }) {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={64} /> : <PlinthMark hasGuides />}
      <AppText variant={icon ? 'heading' : 'title'} role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 48,
  },
  title: { marginTop: spacing.gutter },
  action: { alignSelf: 'stretch', marginTop: spacing.large },
})
