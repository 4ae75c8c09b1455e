import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET, radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Touchable from '../common/Touchable'

/** Steps through `count` pages or photos, over the bottom left corner of a viewer. */
export default function PageStepper({ index, count, previousLabel, nextLabel, onChange }) {
  const { colors } = useTheme()
  if (count < 2) return null

  const renderButton = (Icon, label, targetIndex) => (
    <Touchable
      label={label}
      disabled={targetIndex < 0 || targetIndex >= count}
      onPress={() => onChange(targetIndex)}
      style={styles.button}
    >
      <Icon size={20} color={colors.onOverlay} />
    </Touchable>
  )

  return (
    <View style={[styles.stepper, { backgroundColor: colors.overlay }]}>
      {renderButton(ChevronLeft, previousLabel, index - 1)}
      <AppText variant="caption" color="onOverlay" aria-live="polite" maxFontSizeMultiplier={1.5}>
        {`${index + 1} / ${count}`}
      </AppText>
      {renderButton(ChevronRight, nextLabel, index + 1)}
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    position: 'absolute',
    left: spacing.small,
    bottom: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
})
