import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStageTodos } from '../../queries/todos'
import AppText from '../common/AppText'
import ErrorNotice from '../common/ErrorNotice'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import TodoRow from './TodoRow'
import TodoSheet from './TodoSheet'

/** What the client has to do for `stage`. */
export default function StageTodos({ stage, isReadOnly }) {
  const { t } = useTranslation()
  const { data: todos, error, refetch } = useStageTodos(stage)
  const [sheetProps, setSheetProps] = useState(null)

  return (
    <Section
      title={t('todos.title')}
      action={!isReadOnly && { label: t('common.add'), onPress: () => setSheetProps({}) }}
    >
      {!todos && <ErrorNotice error={error} onRetry={() => refetch()} />}
      {todos?.length === 0 && <AppText color="textMuted">{t('todos.empty')}</AppText>}
      {todos?.length > 0 && (
        <RowGroup>
          {todos.map((todo) => (
            <TodoRow
              key={todo.id}
              todo={todo}
              isReadOnly={isReadOnly}
              onEdit={() => setSheetProps({ todo })}
            />
          ))}
        </RowGroup>
      )}
      {sheetProps && <TodoSheet stage={stage} {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Section>
  )
}
