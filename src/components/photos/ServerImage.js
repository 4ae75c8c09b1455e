import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { useIsOnline } from '../../queries/session'
import { useImageSource } from './useImageSource'

/** An image that needs the session, or its stored copy `localName`. `children` are drawn over it. */
export default function ServerImage({ url, localName, label, contentFit = 'cover', style, children }) {
  const { colors } = useTheme()
  const source = useImageSource({ url, localName })
  // A load that failed is tried again when the connection changes.
  const attemptKey = `${source?.uri}:${useIsOnline()}`
  const [failedAttemptKey, setFailedAttemptKey] = useState(null)
  const hasFailed = failedAttemptKey === attemptKey

  return (
    <View style={[styles.frame, { backgroundColor: colors.cardRaised }, style]}>
      {hasFailed && <ImageOff size={20} color={colors.textMuted} />}
      {source && !hasFailed && (
        <Image
          source={source}
          recyclingKey={source.uri}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          accessibilityLabel={label}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
