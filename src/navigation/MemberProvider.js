import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import Screen from '../components/common/Screen'
import { useRestoration } from '../hooks/useRestoration'
import { MemberServicesContext, useAppServices } from '../services/contexts'
import { createMemberServices } from '../services/memberServices'

/** Restores the member's cache, outbox and drafts, then runs their services for as long as it is mounted. */
export default function MemberProvider({ children }) {
  const appServices = useAppServices()
  const [services] = useState(() => createMemberServices(appServices))
  const isRestored = useRestoration(services)

  useEffect(() => (isRestored ? services.start() : undefined), [services, isRestored])

  return (
    <MemberServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {isRestored ? children : <Screen />}
      </QueryClientProvider>
    </MemberServicesContext>
  )
}
