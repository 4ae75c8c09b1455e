export const createFakeBilling = () => ({
  store: 'app_store',
  getPlan: jest.fn().mockResolvedValue(null),
  purchase: jest.fn(async (plan) => ({ store: 'app_store', purchaseToken: plan })),
  restore: jest.fn().mockResolvedValue(null),
})
