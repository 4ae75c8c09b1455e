// PostgreSQL does not keep the key order of a JSON object.
const SNAPSHOT_FIELD_NAMES = [
  ...['number', 'code', 'title', 'label', 'description', 'note', 'location', 'area'],
  ...['startDate', 'endDate', 'cost', 'days', 'fileName', 'pageCount'],
]

/** Returns what the client was shown, as `{ label, value }`. A field that the snapshot lacks has no value. */
export function listSnapshotFacts({ t, formatDate, formatMoney }, { snapshot }) {
  const formatterByName = {
    startDate: formatDate,
    endDate: formatDate,
    cost: (cost) => `${formatMoney(cost, snapshot.currency)} (${snapshot.currency})`,
    days: (count) => t('common.dayCount', { count }),
  }
  return SNAPSHOT_FIELD_NAMES.map((name) => {
    const value = snapshot[name] ?? null
    const formatValue = formatterByName[name] ?? String
    return { label: t(`approvals.fields.${name}`), value: value === null ? null : formatValue(value) }
  })
}

/** Returns a decision's version, server times and file hashes, as `{ label, value, isHash }`. */
export const listEvidenceFacts = (
  { t, formatTimestamp },
  { itemVersion, sentAt, createdAt, recordedByName, snapshot },
) => [
  { label: t('approvals.version'), value: String(itemVersion) },
  { label: t('approvals.sentAt'), value: formatTimestamp(sentAt) },
  {
    label: t(recordedByName ? 'approvals.enteredAt' : 'approvals.decidedAt'),
    value: formatTimestamp(createdAt),
  },
  { label: t('approvals.fileHash'), value: snapshot.fileSha256, isHash: true },
  ...(snapshot.photos ?? []).map(({ sha256 }, index) => ({
    label: t('approvals.photoHash', { number: index + 1 }),
    value: sha256,
    isHash: true,
  })),
]
