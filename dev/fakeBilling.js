const STORE = 'app_store'
const PLAN_KEY = 'fakeBilling.plan'

/** A store account that keeps its plan in `storage`. The development server takes a plan's name as its token. */
export function createFakeBilling(storage) {
  const getPlan = () => storage.getItem(PLAN_KEY)

  async function restore() {
    const plan = await getPlan()
    return plan && { store: STORE, purchaseToken: plan }
  }

  async function purchase(plan) {
    await storage.setItem(PLAN_KEY, plan)
    return restore()
  }

  return { store: STORE, getPlan, purchase, restore }
}
