import { useRecords } from './records'
import { useRecordWrites } from './recordWrites'

/** @type {import('./records').Resource} */
const todoResource = {
  name: 'todos',
  getTitle: (todo) => todo.text,
  defaults: { done: false },
  compare: (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
}

export function useStageTodos(stage) {
  const query = useRecords(todoResource, stage.projectId)
  return { ...query, data: query.data?.filter((todo) => todo.stageId === stage.id) }
}

export function useTodoWrites() {
  const writes = useRecordWrites(todoResource)
  return {
    ...writes,
    createTodo: (stage, values) =>
      writes.createRecord(
        { stageId: stage.id, ...values },
        { localValues: { projectId: stage.projectId }, parentIds: [stage.id] },
      ),
  }
}
