async function rejectWithoutStore() {
  throw Object.assign(new Error('This build has no store binding.'), { code: 'store_unavailable' })
}

/** No store is bound, so nothing can be purchased. docs/billing.md describes what a binding returns. */
export const billing = {
  store: null,
  getPlan: async () => null,
  purchase: rejectWithoutStore,
  restore: rejectWithoutStore,
}
