import { useNavigation } from '@react-navigation/native'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/common/AppText'
import Button from '../../components/common/Button'
import Footer from '../../components/common/Footer'
import IconButton from '../../components/common/IconButton'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import PinStatus from '../../components/projects/PinStatus'
import { useSitePin } from '../../components/projects/useSitePin'
import ReadOnlyNotice from '../../components/records/ReadOnlyNotice'
import RecordLoader from '../../components/records/RecordLoader'
import { spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useTheme } from '../../hooks/useTheme'
import { useCanSetPin, useProjectWrites } from '../../queries/projects'
import { useAdapters } from '../../services/contexts'

// Drawn as a guide only: the server decides which visits are verified.
const VERIFICATION_RADIUS_M = 150

function SitePin({ project }) {
  const { t } = useTranslation()
  const theme = useTheme()
  const navigation = useNavigation()
  const { PinMap } = useAdapters()
  const { showToast, showError } = useFeedback()
  const { updateRecord } = useProjectWrites()
  const canSetPin = useCanSetPin(project)
  const [isSaving, setIsSaving] = useState(false)
  const savedPin = project.pinLat === null ? null : { lat: project.pinLat, lng: project.pinLng }
  const { pin, focus, status, accuracyM, locatePhone, cancelLocating, movePin } = useSitePin(savedPin)
  const isChanged = pin?.lat !== savedPin?.lat || pin?.lng !== savedPin?.lng

  async function savePin() {
    cancelLocating()
    setIsSaving(true)
    try {
      await updateRecord(project, { pinLat: pin.lat, pinLng: pin.lng })
      navigation.goBack()
      showToast(t('sitePin.saved'))
    } catch (error) {
      setIsSaving(false)
      showError(error)
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(canSetPin ? 'sitePin.set' : 'sitePin.title')}
        subtitle={project.address || project.name}
      />
      <View style={[styles.map, { backgroundColor: theme.colors.cardRaised }]}>
        <PinMap
          pin={pin}
          focus={focus}
          radiusM={VERIFICATION_RADIUS_M}
          label={t('sitePin.map')}
          theme={theme}
          onMove={canSetPin ? movePin : undefined}
          onDragStart={cancelLocating}
        />
        {canSetPin && (
          <IconButton
            icon={LocateFixed}
            label={t('sitePin.locate')}
            onPress={locatePhone}
            style={styles.locateButton}
          />
        )}
      </View>
      <Footer>
        <ReadOnlyNotice project={project} />
        {canSetPin && <PinStatus status={status} accuracyM={accuracyM} />}
        <View style={styles.instructions}>
          <AppText variant="strong" maxFontSizeMultiplier={1.5}>
            {canSetPin ? t(pin ? 'sitePin.adjust' : 'sitePin.place') : project.name}
          </AppText>
          <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.5}>
            {t('sitePin.about', { metres: VERIFICATION_RADIUS_M })}
          </AppText>
        </View>
        {canSetPin && (
          <Button
            label={t('sitePin.save')}
            disabled={!pin || !isChanged}
            isLoading={isSaving}
            onPress={savePin}
          />
        )}
      </Footer>
    </Screen>
  )
}

export default function SitePinScreen({ route }) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('sitePin.title')} projectId={route.params.projectId}>
      {(_, project) => <SitePin project={project} />}
    </RecordLoader>
  )
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  instructions: { paddingBottom: spacing.tiny },
  locateButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
})
