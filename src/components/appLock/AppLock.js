import { createContext, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePreference } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import PlinthMark from '../common/PlinthMark'
import Screen from '../common/Screen'
import LockScreen from './LockScreen'
import { useLockState } from './useLockState'

export const IsLockedContext = createContext(false)

/** Covers `children`, sheets included, while locked or in the app switcher. They stay mounted throughout. */
export default function AppLock({ isSignedIn, children }) {
  const { biometrics } = useAdapters()
  const [isAppLockOn] = usePreference('isAppLockOn')
  const isEnabled = isAppLockOn && isSignedIn
  const { isLocked, isActive, unlock } = useLockState(isEnabled)
  const isCovered = isLocked || (isEnabled && !isActive)

  useEffect(() => {
    biometrics.setWindowSecure(isEnabled).catch((error) => console.warn('Could not set FLAG_SECURE.', error))
  }, [biometrics, isEnabled])

  return (
    <IsLockedContext value={isLocked}>
      <View collapsable={false} aria-hidden={isLocked} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? (
            <LockScreen isActive={isActive} onUnlock={unlock} />
          ) : (
            <Screen style={styles.cover}>
              <PlinthMark hasGuides />
            </Screen>
          )}
        </View>
      )}
    </IsLockedContext>
  )
}

const styles = StyleSheet.create({
  // A stacking context of its own keeps a sheet's or toast's zIndex beneath the cover.
  content: { flex: 1, zIndex: 0 },
  cover: { alignItems: 'center', justifyContent: 'center' },
})
