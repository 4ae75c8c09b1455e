import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import Button from '../common/Button'
import IconTile from '../common/IconTile'

/** Says why a viewer has no image. It fits a short viewer, unlike EmptyState. `action` holds a Button's props. */
export default function ViewerMessage({ icon, tone, title, message, action, children }) {
  return (
    <ScrollView aria-live="polite" contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="heading" isCentered maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="secondary" color="textMuted" isCentered maxFontSizeMultiplier={1.5}>
          {message}
        </AppText>
      )}
      {children}
      {action && <Button variant="link" isCompact {...action} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.gutter,
  },
  title: { marginTop: spacing.tiny },
})
