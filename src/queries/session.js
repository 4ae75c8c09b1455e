import { useQuery } from '@tanstack/react-query'
import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import { useAppServices, useMemberServices } from '../services/contexts'

// A context rather than a store subscription, so that a member's screen never renders with a null `me`.
export const MeContext = createContext(null)

/** @returns {import('../services/api/schema').components['schemas']['Me']} */
export const useMe = () => useContext(MeContext)

export const useIsOwner = () => useMe().role === 'owner'

export const useHasFeature = (feature) => useMe().plan.features.includes(feature)

export const useIsOnline = () => useStore(useAppServices().connection.store, (state) => state.isOnline)

/** Returns `[value, setValue]` of one of this phone's preferences. */
export function usePreference(name) {
  const { preferences } = useAppServices()
  return [useStore(preferences, (state) => state[name]), (value) => preferences.setState({ [name]: value })]
}

/** Keeps the session's `me` current: live updates invalidate this query when the plan, role or studio changes. */
export function useMeRefresh() {
  const { session } = useAppServices()
  const { api } = useMemberServices()
  useQuery({
    queryKey: ['studio'],
    meta: { isTemporary: true },
    async queryFn() {
      const me = await api.get('/me')
      await session.updateMe(me)
      return me
    },
  })
}
