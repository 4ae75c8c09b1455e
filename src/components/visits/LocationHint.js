import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'

/** Says, above Save, what happens to the location of a new visit to `project`. */
export default function LocationHint({ project }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const hasPin = project?.pinLat !== null
  const Icon = hasPin ? MapPin : MapPinOff

  return (
    <View style={styles.hint}>
      <Icon size={14} color={colors.textMuted} />
      <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.text}>
        {t(hasPin ? 'visits.locationHint' : 'visits.noPinHint')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
})
