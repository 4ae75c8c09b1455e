import { useRecord, useRecords } from './records'
import { useRecordWrites } from './recordWrites'

const naturalOrder = new Intl.Collator('en', { numeric: true })

/** @type {import('./records').Resource} */
export const drawingResource = {
  name: 'drawings',
  getTitle: ({ number, title }) => `${number} ${title}`.trim(),
  defaults: { number: '', currentRevisionId: null },
  compare: (first, second) =>
    naturalOrder.compare(first.number, second.number) || naturalOrder.compare(first.title, second.title),
}

/** Returns a project's drawings by number, with A-2 before A-10. */
export const useDrawings = (projectId) => useRecords(drawingResource, projectId)

export const useDrawing = (projectId, id) => useRecord(drawingResource, projectId, id)

export const useDrawingWrites = () => useRecordWrites(drawingResource)
