import { QueryClientProvider } from '@tanstack/react-query'
import { useState } from 'react'
import { useStore } from 'zustand'
import AppLock from '../components/appLock/AppLock'
import Screen from '../components/common/Screen'
import { useHasRoleChanged } from '../components/team/useRoleChange'
import { useRestoration } from '../hooks/useRestoration'
import { MeContext, usePreference } from '../queries/session'
import { authRoutes, onboardingRoutes, tourRoutes } from '../screens/auth/routes'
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
  const services = useAppServices()
  const isRestored = useRestoration(services)
  const { token, me } = useStore(services.session.store)
  const [isTourPending] = usePreference('isTourPending')
  const hasRoleChanged = useHasRoleChanged(me)
  if (!isRestored) return <Screen />

  // The keys give each session, membership and role a fresh stack and fresh caches.
  return (
    <MeContext value={me}>
      <AppLock isSignedIn={Boolean(me)}>
        {me?.studio ? (
          <MemberProvider key={`${token}:${getCacheOwner(me)}`}>
            {isTourPending ? (
              <StackContainer routes={tourRoutes} />
            ) : (
              <MemberNavigator hasRoleChanged={hasRoleChanged} />
            )}
          </MemberProvider>
        ) : (
          <GuestNavigator key={token} routes={me ? onboardingRoutes : authRoutes} />
        )}
      </AppLock>
    </MeContext>
  )
}
