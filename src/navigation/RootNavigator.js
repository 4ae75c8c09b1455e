import { QueryClientProvider } from '@tanstack/react-query'
import { useState } from 'react'
import { useStore } from 'zustand'
import Screen from '../components/common/Screen'
import { MeContext } from '../queries/session'
import { authRoutes, onboardingRoutes } from '../screens/auth/routes'
import { useAppServices } from '../services/contexts'
import { createQueryClient } from '../services/memberServices'
import { getCacheOwner } from '../services/session'
import MemberNavigator from './MemberNavigator'
import MemberProvider from './MemberProvider'
import StackContainer from './StackContainer'

function GuestNavigator({ routes }) {
  const [queryClient] = useState(createQueryClient)
  return (
    <QueryClientProvider client={queryClient}>
      <StackContainer routes={routes} />
    </QueryClientProvider>
  )
}

export default function RootNavigator() {
  const { isRestored, token, me } = useStore(useAppServices().session.store)
  if (!isRestored) return <Screen />

  // The keys give each session, membership and role a fresh stack and fresh caches.
  return (
    <MeContext value={me}>
      {me?.studio ? (
        <MemberProvider key={`${token}:${getCacheOwner(me)}`}>
          <MemberNavigator />
        </MemberProvider>
      ) : (
        <GuestNavigator key={token} routes={me ? onboardingRoutes : authRoutes} />
      )}
    </MeContext>
  )
}
