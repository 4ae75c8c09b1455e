import { createContext, useContext } from 'react'

export const AppServicesContext = createContext(null)
export const MemberServicesContext = createContext(null)

/** Returns `{ adapters, publicApi, connection, session, preferences, i18n }`. */
export const useAppServices = () => useContext(AppServicesContext)

/** Returns `{ api, queryClient, recordCache, outbox, drafts }` of the signed-in membership. */
export const useMemberServices = () => useContext(MemberServicesContext)

export const useAdapters = () => useAppServices().adapters
