import { useMutation, useQuery } from '@tanstack/react-query'
import { useMemberServices } from '../services/contexts'
import { useIsOwner } from './session'

const MEMBERS_KEY = ['members']

/** Returns the studio's members and open invites. A teammate gets no data. */
export function useMembers() {
  const { api } = useMemberServices()
  return useQuery({ queryKey: MEMBERS_KEY, queryFn: () => api.getAll('/members'), enabled: useIsOwner() })
}

/** Returns the changes to the team. Each needs a connection, and resolves once the list is current. */
export function useTeamActions() {
  const { api, queryClient } = useMemberServices()
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (sendRequest) => sendRequest(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: MEMBERS_KEY }),
  })

  async function transferOwnership({ id }) {
    await mutateAsync(() => api.post(`/members/${id}/transfer-ownership`))
    await queryClient.invalidateQueries({ queryKey: ['studio'] })
  }

  return {
    isPending,
    inviteTeammate: (email) => mutateAsync(() => api.post('/members', { body: { email } })),
    resendInvite: ({ id }) => mutateAsync(() => api.post(`/members/${id}/resend-invite`)),
    removeMember: ({ id }) => mutateAsync(() => api.delete(`/members/${id}`)),
    transferOwnership,
  }
}
