import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ROUTES } from '../../navigation/routeNames'
import Touchable from '../common/Touchable'
import Photo from './Photo'
import TileGrid from './TileGrid'

/** A record's photos on its detail screen. A tap opens the full-screen viewer. */
export default function PhotoGallery({ photos }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (photos.length === 0) return null

  const columnCount = photos.length > 4 ? 3 : Math.min(photos.length, 2)
  return (
    <TileGrid columnCount={columnCount} aspectRatio={columnCount === 1 ? 4 / 3 : 1}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('photos.position', { number: index + 1, count: photos.length })}
          onPress={() => navigation.navigate(ROUTES.photoViewer, { photos, index })}
          style={styles.tile}
        >
          <Photo
            photo={photo}
            urlField={columnCount === 3 ? 'thumbnailUrl' : 'mediumUrl'}
            style={styles.tile}
          />
        </Touchable>
      ))}
    </TileGrid>
  )
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
})
