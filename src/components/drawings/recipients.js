export const getRecipientKey = ({ name, company }) => JSON.stringify([name, company]).toLowerCase()

/** Returns `recipients` without duplicates. The first spelling of each is kept. */
export const removeDuplicateRecipients = (recipients) =>
  recipients.filter(
    (recipient, index) =>
      recipients.findIndex((each) => getRecipientKey(each) === getRecipientKey(recipient)) === index,
  )

/** Returns everyone in the register `entries`, led by the holders of `drawingId` with their `heldLabel`. */
export function listEarlierRecipients(entries, drawingId) {
  const getRecipient = (entry) => ({ name: entry.recipient, company: entry.company })
  const holders = entries
    .filter((entry) => entry.drawingId === drawingId)
    .map((entry) => ({ ...getRecipient(entry), heldLabel: entry.revisionLabel }))
  return removeDuplicateRecipients([...holders, ...entries.map(getRecipient)])
}

/** Returns the checked recipients of the form's values, and the one who is typed but not yet added. */
export function collectRecipients({ recipients, name, company }) {
  const typedRecipients = name.trim() ? [{ name: name.trim(), company: company.trim() }] : []
  return removeDuplicateRecipients([...recipients, ...typedRecipients])
}

export const hasOutdatedHolder = (drawing) => drawing.entries.some((entry) => entry.isOutdated)
