import { useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { TOUCH_TARGET } from '../../constants/spacing'
import { useTheme } from '../../hooks/useTheme'
import { useHasStoredPages } from '../../queries/revisions'
import { getPageFileName } from '../../services/drawingDownloads'
import Touchable from '../common/Touchable'
import ImageError from '../zoom/ImageError'
import { useImageFailure } from '../zoom/useImageFailure'
import ZoomImage from '../zoom/ZoomImage'
import ZoomMarker from '../zoom/ZoomMarker'
import ZoomView, { ZoomContext } from '../zoom/ZoomView'
import Pin, { PIN_SIZE } from './Pin'

const PIN_PADDING = (TOUCH_TARGET - PIN_SIZE) / 2
const PIN_ANCHOR = { x: PIN_PADDING, y: PIN_PADDING + PIN_SIZE }

/** The preview, and over it the zoom image while zoomed: that is large, and its lines alias at a small scale. */
function PageImages({ revision, pageIndex, onError }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { isZoomed } = useContext(ZoomContext)
  const isStored = useHasStoredPages(revision)
  const zoomFailure = useImageFailure()
  const [isLoaded, setIsLoaded] = useState(false)
  const { previewUrl, zoomUrl } = revision.pages[pageIndex]
  const getLocalName = (variant) => (isStored ? getPageFileName(revision, pageIndex, variant) : undefined)
  if (isStored === undefined) return null

  return (
    <>
      {!isLoaded && <ActivityIndicator color={colors.textMuted} style={StyleSheet.absoluteFill} />}
      <ZoomImage
        url={previewUrl}
        localName={getLocalName('preview')}
        accessible
        accessibilityLabel={t('drawings.pagePosition', {
          number: pageIndex + 1,
          count: revision.pages.length,
        })}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
      />
      {isZoomed && !zoomFailure.hasFailed && (
        <ZoomImage
          onError={zoomFailure.reportFailure}
          url={zoomUrl}
          localName={getLocalName('zoom')}
          accessibilityLabel=""
        />
      )}
    </>
  )
}

/** One zoomable page of `revision`, with the pins of those `comments` that lie on it. */
export default function DrawingPage({ revision, comments, selection, hasButtons, onPinPress }) {
  const { t } = useTranslation()
  const { hasFailed, reportFailure, clearFailure } = useImageFailure()
  const { pageIndex, commentId, focusPoint } = selection
  if (hasFailed) return <ImageError onRetry={clearFailure} />

  const renderPin = (comment) => (
    <ZoomMarker
      key={comment.id}
      x={comment.x}
      y={comment.y}
      anchor={PIN_ANCHOR}
      isInFront={comment.id === commentId}
    >
      <Touchable
        label={t('drawings.pin', { number: comment.number })}
        aria-selected={comment.id === commentId}
        onPress={() => onPinPress(comment)}
        style={styles.pinTarget}
      >
        <Pin number={comment.number} isSelected={comment.id === commentId} />
      </Touchable>
    </ZoomMarker>
  )

  return (
    <ZoomView
      imageSize={revision.pages[pageIndex]}
      edgeMargin={TOUCH_TARGET}
      focusPoint={focusPoint}
      hasButtons={hasButtons}
      markers={comments.filter((comment) => comment.pageIndex === pageIndex).map(renderPin)}
    >
      <PageImages revision={revision} pageIndex={pageIndex} onError={reportFailure} />
    </ZoomView>
  )
}

const styles = StyleSheet.create({
  pinTarget: { padding: PIN_PADDING },
})
