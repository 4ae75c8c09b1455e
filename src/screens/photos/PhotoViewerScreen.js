import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import PhotoPager from '../../components/zoom/PhotoPager'
import { ThemeContext, darkTheme } from '../../hooks/useTheme'
import { joinWithDots } from '../../utils/text'

function describeSource(t, { localName, uploadedBy, uploaderName }) {
  if (localName) return t('photoViewer.unsent')
  return joinWithDots(uploadedBy === 'client' && t('photos.fromClient'), uploaderName)
}

/** Shows the route's `photos`, starting at `index`. It is dark in both themes, so that colours read true. */
export default function PhotoViewerScreen({ route }) {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const { photos } = route.params
  const [index, setIndex] = useState(route.params.index ?? 0)
  const photo = photos[index]
  const side = ['before', 'after'].includes(photo.side) && t(`photoViewer.${photo.side}`)

  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <Screen style={{ paddingBottom: bottom }}>
        <ScreenHeader
          isModal
          title={t('photos.position', { number: index + 1, count: photos.length })}
          subtitle={joinWithDots(side, describeSource(t, photo))}
        />
        <PhotoPager photos={photos} index={index} onChange={setIndex} />
      </Screen>
    </ThemeContext>
  )
}
