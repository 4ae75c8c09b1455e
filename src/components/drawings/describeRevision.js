import { drawingResource } from '../../queries/drawings'
import { joinWithDots } from '../../utils/text'

/** Returns "Rev B". The server assigns the label, so an unsent revision has none. */
export const getRevisionName = (t, { label }) =>
  label ? t('drawings.revision', { label }) : t('drawings.newRevision')

/** Returns "A-101 Ground floor · Rev B". */
export const getRevisionTitle = (t, drawing, revision) =>
  joinWithDots(drawingResource.getTitle(drawing), getRevisionName(t, revision))

export const isRendered = (revision) => revision.pages.length > 0

/** Returns the text of the unsent edits that the approval of `revision` has locked out, or null without any. */
export function describeUnappliedEdit(drawing, revision) {
  const renamedDrawing = revision.id === drawing.currentRevisionId && drawing.unappliedEdit
  if (!renamedDrawing && !revision.unappliedEdit) return null
  const lines = [renamedDrawing && drawingResource.getTitle(renamedDrawing), revision.unappliedEdit?.note]
  return lines.filter(Boolean).join('\n')
}
