import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import PlinthMark from '../common/PlinthMark'

/** The mark, the name and the tagline, centred in the available height. */
export default function Brand({ markWidth }) {
  const { t } = useTranslation()
  return (
    <View style={styles.brand}>
      <PlinthMark hasGuides color="text" width={markWidth} />
      <AppText variant="display" role="heading" maxFontSizeMultiplier={1.3} style={styles.name}>
        Plinth
      </AppText>
      <AppText color="textMuted" isCentered>
        {t('auth.tagline')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.small },
  name: { marginTop: spacing.small, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
})
