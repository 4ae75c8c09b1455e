export const createFakePrinting = () => ({})
