import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import { useImageSource } from '../photos/useImageSource'

/** Fills a ZoomView with the image at `url`, or its stored copy `localName`. Other props go to expo-image. */
export default function ZoomImage({ url, localName, ...props }) {
  const source = useImageSource({ url, localName })
  if (!source) return null

  return (
    <Image
      source={source}
      // By default the image is decoded at the view's size, which blurs it under a scale transform.
      allowDownscaling={false}
      // A decoded drawing page takes up to 67 MB, which the memory cache must not retain.
      cachePolicy="disk"
      contentFit="fill"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  )
}
