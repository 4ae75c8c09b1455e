import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import PageStepper from './PageStepper'
import ZoomablePhoto from './ZoomablePhoto'

/** Swipes between `photos`. While one is zoomed, a drag pans it instead. */
export default function PhotoPager({ photos, index, onChange }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const [size, setSize] = useState(null)
  const [isZoomed, setIsZoomed] = useState(false)

  function measurePage({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height })
  }

  function trackIndex({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / size.width)
    if (photos[nearestIndex]) onChange(nearestIndex)
  }

  const renderPhoto = ({ item: photo, index: photoIndex }) => (
    <View style={size} aria-hidden={photoIndex !== index}>
      <ZoomablePhoto
        photo={photo}
        label={t('photos.position', { number: photoIndex + 1, count: photos.length })}
        // A browser scrolls under a gesture detector only along the axis that this names.
        touchAction="pan-x"
        onZoomChange={photoIndex === index ? setIsZoomed : undefined}
      />
    </View>
  )

  return (
    <View style={styles.pager} onLayout={measurePage}>
      {size?.width > 0 && (
        <FlatList
          // A rotation changes every offset, so the list starts again at `index`.
          key={size.width}
          ref={listRef}
          data={photos}
          renderItem={renderPhoto}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: size.width,
            offset: size.width * itemIndex,
          })}
          onScroll={trackIndex}
        />
      )}
      <PageStepper
        index={index}
        count={photos.length}
        previousLabel={t('photoViewer.previous')}
        nextLabel={t('photoViewer.next')}
        onChange={(targetIndex) => listRef.current.scrollToIndex({ index: targetIndex, animated: false })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
})
