import Hourglass from 'lucide-react-native/icons/hourglass'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import ImageError from './ImageError'
import { useImageFailure } from './useImageFailure'
import ViewerMessage from './ViewerMessage'
import ZoomImage from './ZoomImage'
import ZoomView from './ZoomView'

// A photo's size is known only once it has loaded.
const ASSUMED_SIZE = { width: 2048, height: 1536 }
// Offline, a smaller copy that a list has shown may be in the image cache.
const URL_FIELDS = ['url', 'mediumUrl', 'thumbnailUrl']

function LoadedPhoto({ photo, label, onError, ...zoomProps }) {
  const { colors } = useTheme()
  const [imageSize, setImageSize] = useState(null)
  const [urlIndex, setUrlIndex] = useState(0)
  const hasSmallerCopy = !photo.localName && urlIndex < URL_FIELDS.length - 1

  return (
    <ZoomView imageSize={imageSize ?? ASSUMED_SIZE} {...zoomProps}>
      {!imageSize && <ActivityIndicator color={colors.textMuted} style={StyleSheet.absoluteFill} />}
      <ZoomImage
        url={photo[URL_FIELDS[urlIndex]]}
        localName={photo.localName}
        contentFit="contain"
        accessible
        accessibilityLabel={label}
        onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
        onError={() => (hasSmallerCopy ? setUrlIndex(urlIndex + 1) : onError())}
      />
    </ZoomView>
  )
}

/** One photo of the viewer, in any state. Other props go to ZoomView. */
export default function ZoomablePhoto({ photo, ...props }) {
  const { t } = useTranslation()
  const { hasFailed, reportFailure, clearFailure } = useImageFailure()

  if (photo.status === 'processing') return <ViewerMessage icon={Hourglass} title={t('photos.processing')} />
  if (photo.status === 'failed') {
    return <ViewerMessage icon={ImageOff} title={t('photos.failed')} message={t('errors.photo_damaged')} />
  }
  if (hasFailed) return <ImageError onRetry={clearFailure} />
  return <LoadedPhoto photo={photo} onError={reportFailure} {...props} />
}
