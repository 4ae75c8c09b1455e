export const createFakeBilling = () => ({})
