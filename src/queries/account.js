import { useQuery } from '@tanstack/react-query'
import { useAppServices, useMemberServices } from '../services/contexts'
import { deleteLocalFile } from '../services/localFiles'
import { useProviders } from './auth'

const METHODS_KEY = ['sign-in-methods']
const SESSIONS_KEY = ['sessions']

/** Returns the query of `{ hasPassword, identities, passkeys }`. No live update covers an account. */
export function useSignInMethods() {
  const { api } = useMemberServices()
  return useQuery({ queryKey: METHODS_KEY, queryFn: () => api.get('/account/sign-in-methods'), staleTime: 0 })
}

export function useSessions() {
  const { api } = useMemberServices()
  return useQuery({ queryKey: SESSIONS_KEY, queryFn: () => api.getAll('/account/sessions'), staleTime: 0 })
}

export function useAccountActions() {
  const { device, signIn } = useAppServices().adapters
  const { api, queryClient } = useMemberServices()
  const { getCredential } = useProviders()
  const getPathOptions = (id) => ({ params: { path: { id } } })
  const refreshSessions = () => queryClient.invalidateQueries({ queryKey: SESSIONS_KEY })

  async function storeMethods(request) {
    const methods = await request
    // A fetch that began when the system's dialog closed would bring the old list back.
    await queryClient.cancelQueries({ queryKey: METHODS_KEY })
    queryClient.setQueryData(METHODS_KEY, methods)
  }

  return {
    async changePassword(body) {
      await storeMethods(api.post('/account/password', { body }))
      refreshSessions()
    },
    async linkProvider(method) {
      const fields = await getCredential(method)
      if (fields) await storeMethods(api.post('/account/identities', { body: { method, ...fields } }))
    },
    async addPasskey() {
      const credential = await signIn.createPasskey(await api.post('/account/passkey-options'))
      const body = { credential, name: device.getName() }
      if (credential) await storeMethods(api.post('/account/passkeys', { body }))
    },
    async endSession(id) {
      await api.delete('/account/sessions/{id}', getPathOptions(id))
      await refreshSessions()
    },
    unlinkProvider: (id) => storeMethods(api.delete('/account/identities/{id}', getPathOptions(id))),
    removePasskey: (id) => storeMethods(api.delete('/account/passkeys/{id}', getPathOptions(id))),
  }
}

/** Removes what a sign-out would keep: the member's outbox and drafts, with their files. */
async function removeUnsentWork({ outbox, drafts }, files) {
  const draftFiles = drafts.getState().listFiles()
  await outbox.commit((operations) => ({ removed: operations }))
  await Promise.all(draftFiles.map(({ localName }) => deleteLocalFile(files, localName)))
  drafts.persist.clearStorage()
}

/** Returns the function that deletes the account, with or without a studio. An owner passes `studioName`. */
export function useDeleteAccount() {
  const { adapters, session } = useAppServices()
  const memberServices = useMemberServices()

  return async function deleteAccount(body) {
    await session.store.getState().api.post('/account/delete', { body })
    await session.clearSession()
    if (memberServices) await removeUnsentWork(memberServices, adapters.files)
  }
}
