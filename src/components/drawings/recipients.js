export const getRecipientKey = ({ name, company }) => JSON.stringify([name, company]).toLowerCase()

/** Returns `recipients` without repeats. The first spelling of each is kept. */
export const removeDuplicateRecipients = (recipients) =>
  recipients.filter(
    (recipient, index) =>
      recipients.findIndex((each) => getRecipientKey(each) === getRecipientKey(recipient)) === index,
  )

/** Returns everyone in the register `entries`, led by the holders of `drawingId` with their `heldLabel`. */
export function listEarlierRecipients(entries, drawingId) {
  const toRecipient = (entry) => ({ name: entry.recipient, company: entry.company })
  const holders = entries
    .filter((entry) => entry.drawingId === drawingId)
    .map((entry) => ({ ...toRecipient(entry), heldLabel: entry.revisionLabel }))
  return removeDuplicateRecipients([...holders, ...entries.map(toRecipient)])
}
