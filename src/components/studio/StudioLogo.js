import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { useMe } from '../../queries/session'
import { getInitials } from '../../utils/text'
import AppText from '../common/AppText'
import ServerImage from '../photos/ServerImage'

/** The studio's logo, or its initials. */
export default function StudioLogo({ size }) {
  const { colors } = useTheme()
  const { name, logoUrl } = useMe().studio
  const frame = { width: size, height: size, borderRadius: size * 0.25 }

  if (logoUrl) {
    return (
      <ServerImage
        url={logoUrl}
        label={name}
        contentFit="contain"
        style={[frame, { backgroundColor: colors.paper }]}
      />
    )
  }
  return (
    <View aria-hidden style={[styles.initials, frame, { backgroundColor: colors.accent }]}>
      <AppText variant={size > 56 ? 'display' : 'strong'} color="onAccent" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center' },
})
