import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useTheme } from './useTheme'

/** Returns a scroll view's `refreshControl`. It spins for the user's pull only, not for background refetches. */
export function usePullToRefresh(refresh) {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!refresh) return undefined

  async function handleRefresh() {
    setIsRefreshing(true)
    await refresh()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.cardRaised}
    />
  )
}
