import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While the component is mounted, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress) {
  const handlePress = useEffectEvent(onPress)
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}
