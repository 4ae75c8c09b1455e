export const audio = {}
