/** `share` runs from 0 to 1. */
export const formatPercent = (share) => `${Math.round(share * 100)}%`
