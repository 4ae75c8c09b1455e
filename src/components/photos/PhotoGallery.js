import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ROUTES } from '../../navigation/routeNames'
import Touchable from '../common/Touchable'
import Photo from './Photo'
import TileGrid from './TileGrid'

/** A record's photos on its detail screen. A tap opens the full-screen viewer. */
export default function PhotoGallery({ photos }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (photos.length === 0) return null

  const columnCount = photos.length > 5 ? 3 : 2
  // In two columns an odd photo would leave a gap, so the first one takes the full width.
  const leadCount = columnCount === 2 ? photos.length % 2 : 0
  const tiles = photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      label={t('photos.position', { number: index + 1, count: photos.length })}
      onPress={() => navigation.navigate(ROUTES.photoViewer, { photos, index })}
      style={styles.tile}
    >
      <Photo photo={photo} urlField={columnCount === 3 ? 'thumbnailUrl' : 'mediumUrl'} style={styles.tile} />
    </Touchable>
  ))

  return (
    <View style={styles.gallery}>
      {leadCount > 0 && <View style={{ aspectRatio: photos.length === 1 ? 4 / 3 : 16 / 9 }}>{tiles[0]}</View>}
      {photos.length > leadCount && (
        <TileGrid columnCount={columnCount} aspectRatio={leadCount > 0 ? 4 / 3 : 1}>
          {tiles.slice(leadCount)}
        </TileGrid>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  gallery: { gap: 6 },
  tile: { flex: 1 },
})
