import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While the component is mounted and `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress, isEnabled = true) {
  const handlePress = useEffectEvent(onPress)
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
