/** Returns a deletion's warning. `counts` maps keys of `deletion.parts` to how many of each go with the item. */
export function describeDeletion(t, counts) {
  const lines = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([part, count]) => `• ${t(`deletion.parts.${part}`, { count })}`)
  return lines.length > 0 ? t('deletion.message', { parts: lines.join('\n') }) : t('common.deleteMessage')
}
