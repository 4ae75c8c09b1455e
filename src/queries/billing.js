import { useMutation, useQuery } from '@tanstack/react-query'
import { ALL_PROJECTS } from '../services/cache/recordCache'
import { useAdapters, useAppServices, useMemberServices } from '../services/contexts'
import { useMe } from './session'

// The usage counts members and projects, so a change to either must invalidate this key.
const PLAN_TABLE_KEY = ['members', ALL_PROJECTS, 'plan-table']
const STORE_PLAN_KEY = ['store-plan']

/** Returns every plan, the studio's usage and its subscription. For the owner only. */
export function usePlanTable() {
  const { api } = useMemberServices()
  return useQuery({ queryKey: PLAN_TABLE_KEY, queryFn: () => api.get('/billing/plans') })
}

/** Returns the name of the plan that this phone's store account holds, or null. */
export function useStorePlan() {
  const { billing } = useAdapters()
  const query = useQuery({
    queryKey: STORE_PLAN_KEY,
    queryFn: () => billing.getPlan(),
    meta: { isTemporary: true },
  })
  return query.data ?? null
}

/** Each action resolves with the name of the plan in force, or with null if the store returned no purchase. */
export function usePurchases() {
  const { session, adapters } = useAppServices()
  const { api, queryClient } = useMemberServices()
  const studioId = useMe().studio.id
  const { mutateAsync, isPending } = useMutation({
    async mutationFn(requestPurchase) {
      const purchase = await requestPurchase()
      if (!purchase) return null
      const me = await api.post('/billing/purchases', { body: purchase })
      await session.updateMe(me)
      return me.plan.name
    },
    // A plan decides which projects and teammates are read-only.
    onSettled: () => queryClient.invalidateQueries(),
  })

  return {
    isPending,
    purchasePlan: ({ name, productId }) =>
      mutateAsync(() => adapters.billing.purchase(name, { productId, studioId })),
    restorePurchase: () => mutateAsync(() => adapters.billing.restore()),
  }
}
