/** Returns who sees a visit. `isHidingUnsent` is from `useIsHidingUnsent`. */
export function describeVisibility(t, showToClient, isHidingUnsent) {
  if (showToClient) return t('visits.shownHint')
  return t(isHidingUnsent ? 'visits.hidingHint' : 'visits.hiddenHint')
}
