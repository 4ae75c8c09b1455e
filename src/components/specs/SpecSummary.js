import MapPin from 'lucide-react-native/icons/map-pin'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import AppText from '../common/AppText'
import Badge from '../common/Badge'
import ApprovableBadges from '../lists/ApprovableBadges'
import ItemHeading from '../lists/ItemHeading'
import { selectStudioPhotos } from '../lists/itemPhotos'
import PhotoGallery from '../photos/PhotoGallery'

const MIN_COLUMN_WIDTH = 260

/** A spec's photos above its text, or beside it where two columns fit. */
export default function SpecSummary({ spec }) {
  const photos = selectStudioPhotos(spec)
  return (
    <View style={styles.columns}>
      {photos.length > 0 && (
        <View style={styles.column}>
          <PhotoGallery photos={photos} />
        </View>
      )}
      <View style={styles.column}>
        <ItemHeading
          text={spec.title}
          badges={
            <>
              <ApprovableBadges item={spec} />
              {Boolean(spec.location) && <Badge icon={MapPin} label={spec.location} />}
            </>
          }
        />
        {Boolean(spec.description) && <AppText selectable>{spec.description}</AppText>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: spacing.medium },
  column: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH, gap: spacing.tiny },
})
