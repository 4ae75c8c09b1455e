import { useNavigation } from '@react-navigation/native'
import Camera from 'lucide-react-native/icons/camera'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import { ROUTES } from '../../navigation/routeNames'
import AppText from '../common/AppText'
import Button from '../common/Button'
import Card from '../common/Card'
import Touchable from '../common/Touchable'
import Photo from '../photos/Photo'
import { selectAfterPhotos, selectBeforePhotos } from './snagPhotos'

function EmptySlot({ onAdd }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [Icon, color] = onAdd ? [Camera, 'accentText'] : [ImageOff, 'textMuted']
  return (
    <Card onPress={onAdd} style={[styles.tile, styles.emptySlot]}>
      <Icon size={26} color={colors[color]} />
      <AppText variant="caption" color={color} isCentered>
        {t(onAdd ? 'snags.addAfterPhoto' : 'snags.noPhoto')}
      </AppText>
    </Card>
  )
}

function PhotoColumn({ label, photos, onOpen, onAdd }) {
  const { t } = useTranslation()
  return (
    <View style={styles.column}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={`${label}: ${t('photos.position', { number: index + 1, count: photos.length })}`}
          onPress={() => onOpen(photo)}
        >
          <Photo photo={photo} urlField="mediumUrl" style={styles.tile} />
        </Touchable>
      ))}
      {photos.length === 0 && <EmptySlot onAdd={onAdd} />}
      {photos.length > 0 && onAdd && (
        <Button
          variant="secondary"
          isCompact
          icon={Camera}
          label={t('snags.addAnotherPhoto')}
          onPress={onAdd}
        />
      )}
    </View>
  )
}

/** A snag's photos, "before" beside "after". With `onAddAfter`, the second column offers the camera. */
export default function BeforeAfter({ snag, onAddAfter }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const beforePhotos = selectBeforePhotos(snag)
  const afterPhotos = selectAfterPhotos(snag)

  function openPhoto(photo) {
    const photos = [...beforePhotos, ...afterPhotos]
    navigation.navigate(ROUTES.photoViewer, { photos, index: photos.indexOf(photo) })
  }

  return (
    <View style={styles.row}>
      <PhotoColumn label={t('snags.before')} photos={beforePhotos} onOpen={openPhoto} />
      <PhotoColumn label={t('snags.after')} photos={afterPhotos} onOpen={openPhoto} onAdd={onAddAfter} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  column: { flex: 1, gap: 6 },
  tile: { aspectRatio: 0.9, borderRadius: radius.card },
  emptySlot: { alignItems: 'center', justifyContent: 'center' },
})
