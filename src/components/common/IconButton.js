import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET, radius } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'
import Touchable from './Touchable'

const COLOR_NAMES = {
  card: ['card', 'text'],
  raised: ['cardRaised', 'text'],
  accent: ['accent', 'onAccent'],
  overlay: ['overlay', 'onOverlay'],
}

/** A round button. `label` is required, because a screen reader has nothing else to read. */
export default function IconButton({ label, icon: Icon, variant = 'card', badgeCount = 0, style, ...props }) {
  const { colors } = useTheme()
  const [backgroundName, iconName] = COLOR_NAMES[variant]

  return (
    <Touchable
      label={label}
      style={[styles.button, { backgroundColor: colors[backgroundName] }, style]}
      {...props}
    >
      <Icon size={20} color={colors[iconName]} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <AppText variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
})
