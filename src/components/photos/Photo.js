import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import ServerImage from './ServerImage'

function getTagKey(photo) {
  if (photo.localName) return 'photos.pending'
  if (photo.status === 'processing') return 'photos.processing'
  if (photo.status === 'failed') return 'photos.failed'
  return photo.uploadedBy === 'client' ? 'photos.fromClient' : null
}

/** A record's photo in any state. `urlField` picks the copy; `hasTag` labels its state and its source. */
export default function Photo({ photo, urlField = 'thumbnailUrl', hasTag = true, style, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const tagKey = hasTag && getTagKey(photo)

  return (
    <ServerImage
      url={photo.status === 'ready' ? photo[urlField] : null}
      localName={photo.localName}
      style={[styles.photo, style]}
    >
      {tagKey && (
        <View style={[styles.tag, { backgroundColor: colors.overlay }]}>
          {photo.localName && <CloudUpload size={13} color={colors.onOverlay} />}
          <AppText variant="caption" color="onOverlay" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t(tagKey)}
          </AppText>
        </View>
      )}
      {children}
    </ServerImage>
  )
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.thumbnail },
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
})
