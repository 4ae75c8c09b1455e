import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Photo from '../photos/Photo'

const MAX_TILE_COUNT = 3
const STRIP_ASPECT_RATIOS = { 1: 2.2, 2: 2.8, 3: 3.9 }

/** One row with the thumbnails of the first `photos`. The last tile counts those that do not fit. */
export default function PhotoStrip({ photos }) {
  const { colors } = useTheme()
  const shownPhotos = photos.slice(0, MAX_TILE_COUNT)
  const overflowCount = photos.length - shownPhotos.length
  if (photos.length === 0) return null

  return (
    <View aria-hidden style={[styles.strip, { aspectRatio: STRIP_ASPECT_RATIOS[shownPhotos.length] }]}>
      {shownPhotos.map((photo, index) => (
        // An index key lets the list reuse the image view when it recycles the row.
        <Photo key={index} photo={photo} hasTag={false} style={styles.tile}>
          {overflowCount > 0 && index === MAX_TILE_COUNT - 1 && (
            <View style={[StyleSheet.absoluteFill, styles.overflow, { backgroundColor: colors.overlay }]}>
              <AppText variant="heading" color="onOverlay">{`+${overflowCount}`}</AppText>
            </View>
          )}
        </Photo>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { width: '100%', flexDirection: 'row', gap: spacing.tiny },
  tile: { flex: 1 },
  overflow: { alignItems: 'center', justifyContent: 'center' },
})
