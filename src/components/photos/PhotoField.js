import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import X from 'lucide-react-native/icons/x'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { MAX_PHOTOS_PER_RECORD } from '../../constants/config'
import { TOUCH_TARGET, radius, spacing } from '../../constants/spacing'
import { useFeedback } from '../../hooks/useFeedback'
import { useIsTablet } from '../../hooks/useIsTablet'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import { useTheme } from '../../hooks/useTheme'
import { useAdapters } from '../../services/contexts'
import { deleteLocalFile } from '../../services/localFiles'
import AppText from '../common/AppText'
import Card from '../common/Card'
import Touchable from '../common/Touchable'
import Field from '../forms/Field'
import Photo from './Photo'
import TileGrid from './TileGrid'

function SourceTile({ icon: Icon, label, color, onPress }) {
  const { colors } = useTheme()
  return (
    <Card isFlush onPress={onPress} style={styles.tile}>
      <Icon size={24} color={colors[color]} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Card>
  )
}

/** The field `photos` of a `useDraftForm` form. New photos get `side`. `columnCount` is optional. */
export default function PhotoField({ form, side, columnCount }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isTablet = useIsTablet()
  const { files } = useAdapters()
  const { confirm } = useFeedback()
  const { takePhoto, pickPhotos, importingCount, waitForImports } = usePhotoPicker({
    side,
    draftTarget: form.draftTarget,
    onPhoto: (photo) => form.addAttachment('photos', photo),
  })
  // Submitting awaits validation, so a Save straight after the camera includes the photo.
  const rules = { validate: waitForImports }
  const photos = useController({ control: form.control, name: 'photos', rules }).field.value
  const usedCount = photos.filter(({ uploadedBy }) => uploadedBy !== 'client').length + importingCount
  const remainingCount = MAX_PHOTOS_PER_RECORD - usedCount

  async function removePhoto(photo) {
    const isNew = !form.initialValues.photos.some(({ id }) => id === photo.id)
    const savedMessageKey = photo.uploadedBy === 'client' ? 'photos.removeFromClient' : 'photos.removeSaved'
    const isConfirmed = await confirm({
      title: t('photos.removeTitle'),
      message: t(isNew ? 'photos.removeNew' : savedMessageKey),
      confirmLabel: t('photos.removeConfirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    const keptPhotos = form.getValues('photos').filter(({ id }) => id !== photo.id)
    form.setValue('photos', keptPhotos)
    if (isNew && photo.localName) deleteLocalFile(files, photo.localName)
  }

  return (
    <Field label={t('photos.fieldLabel', { count: usedCount, limit: MAX_PHOTOS_PER_RECORD })}>
      <TileGrid columnCount={columnCount ?? (isTablet ? 5 : 3)} aspectRatio={1.08}>
        {remainingCount > 0 && (
          <SourceTile icon={Camera} label={t('photos.camera')} color="accentText" onPress={takePhoto} />
        )}
        {remainingCount > 0 && (
          <SourceTile
            icon={Images}
            label={t('photos.library')}
            color="text"
            onPress={() => pickPhotos(remainingCount)}
          />
        )}
        {photos.map((photo, index) => (
          <Photo key={photo.id} photo={photo} hasTag={!photo.localName} style={styles.tile}>
            <Touchable
              label={t('photos.remove', { number: index + 1 })}
              onPress={() => removePhoto(photo)}
              style={styles.remove}
            >
              <View style={[styles.removeIcon, { backgroundColor: colors.overlay }]}>
                <X size={14} color={colors.onOverlay} />
              </View>
            </Touchable>
          </Photo>
        ))}
        {Array.from({ length: importingCount }, (_, index) => (
          <Card key={index} isFlush style={styles.tile}>
            <ActivityIndicator color={colors.textMuted} />
          </Card>
        ))}
      </TileGrid>
    </Field>
  )
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radius.button,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: { padding: 5, borderRadius: radius.pill },
})
