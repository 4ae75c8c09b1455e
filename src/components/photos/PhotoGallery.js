import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsTablet } from '../../hooks/useIsTablet'
import { ROUTES } from '../../navigation/routeNames'
import Touchable from '../common/Touchable'
import Photo from './Photo'
import TileGrid from './TileGrid'

/** Returns the grid's `columnCount` and tile `aspectRatio`, and the `leadCount` of full-width photos above it. */
function getLayout(photoCount, isCompact) {
  if (isCompact) return { columnCount: photoCount > 2 ? 3 : 2, aspectRatio: 4 / 3, leadCount: 0 }
  if (photoCount > 5) return { columnCount: 3, aspectRatio: 1, leadCount: 0 }
  // In two columns an odd photo would leave a gap, so the first one takes the full width.
  const leadCount = photoCount % 2
  return { columnCount: 2, aspectRatio: leadCount > 0 ? 4 / 3 : 1, leadCount }
}

/** A record's photos on its detail screen. A tap opens the full-screen viewer. `isCompact` suits a tablet's pane. */
export default function PhotoGallery({ photos, isCompact }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isTablet = useIsTablet()
  if (photos.length === 0) return null

  const { columnCount, aspectRatio, leadCount } = getLayout(photos.length, isCompact)
  const urlField = columnCount === 3 && !isTablet ? 'thumbnailUrl' : 'mediumUrl'
  const tiles = photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      label={t('photos.position', { number: index + 1, count: photos.length })}
      onPress={() => navigation.navigate(ROUTES.photoViewer, { photos, index })}
      style={styles.tile}
    >
      <Photo photo={photo} urlField={urlField} style={styles.tile} />
    </Touchable>
  ))

  return (
    <View style={styles.gallery}>
      {leadCount > 0 && <View style={{ aspectRatio: photos.length === 1 ? 4 / 3 : 16 / 9 }}>{tiles[0]}</View>}
      {photos.length > leadCount && (
        <TileGrid columnCount={columnCount} aspectRatio={aspectRatio}>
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
