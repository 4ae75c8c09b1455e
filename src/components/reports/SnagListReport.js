import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { groupByAssignee } from '../../reports/templates/snagList'
import Chips from '../common/Chips'
import RowGroup from '../common/RowGroup'
import SwitchRow from '../common/SwitchRow'
import Field from '../forms/Field'
import Report from './Report'

/** The snag list, with the choice of its assignee. */
export default function SnagListReport({ project, snags }) {
  const { t } = useTranslation()
  const [assigneeKey, setAssigneeKey] = useState(null)
  const [includesClosed, setIncludesClosed] = useState(true)
  const assigneeOptions = [
    { value: null, label: t('reports.snags.allAssignees') },
    ...groupByAssignee(snags).map(({ key, name }) => ({
      value: key,
      label: name || t('reports.snags.unassigned'),
    })),
  ]

  return (
    <Report
      type="snagList"
      project={project}
      input={{ snags, assigneeKey, includesClosed }}
      optionsKey={JSON.stringify([assigneeKey, includesClosed])}
      includesUnsent
    >
      <Field label={t('reports.screen.assignee')}>
        <Chips isWrapped options={assigneeOptions} value={assigneeKey} onChange={setAssigneeKey} />
      </Field>
      <RowGroup>
        <SwitchRow
          title={t('reports.screen.includeClosed')}
          value={includesClosed}
          onChange={setIncludesClosed}
        />
      </RowGroup>
    </Report>
  )
}
