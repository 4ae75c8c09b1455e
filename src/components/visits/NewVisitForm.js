import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useFormat } from '../../hooks/useFormat'
import { usePreference } from '../../queries/session'
import { useCreateVisit } from '../../queries/visits'
import { useAdapters, useMemberServices } from '../../services/contexts'
import Notice from '../common/Notice'
import LocationHint from './LocationHint'
import ProjectField from './ProjectField'
import VisitForm from './VisitForm'

const DRAFT_KEY_PREFIX = 'new-visit:'
const CONTEXT_FIELDS = ['projectId', 'date', 'showToClient']

/** Returns the key of the latest unsaved visit to `projectId`, or to any project without it, or else a new key. */
function useDraftKey(projectId) {
  const { drafts } = useMemberServices()
  const { device } = useAdapters()
  const [draftKey] = useState(() => {
    const { draftByKey } = drafts.getState()
    const isMatch = (key) =>
      key.startsWith(DRAFT_KEY_PREFIX) && (!projectId || draftByKey[key].projectId === projectId)
    return Object.keys(draftByKey).findLast(isMatch) ?? DRAFT_KEY_PREFIX + device.createId()
  })
  return draftKey
}

/** `projects` are the writable ones, most recently changed first. `openProjectId` is the route's, if any. */
export default function NewVisitForm({ projects, openProjectId }) {
  const { t } = useTranslation()
  const { getToday, formatDate } = useFormat()
  const createVisit = useCreateVisit()
  const [lastProjectId, setLastProjectId] = usePreference('lastVisitProjectId')
  const findProject = (projectId) => projects.find(({ id }) => id === projectId)
  const today = getToday()
  const form = useDraftForm(
    useDraftKey(openProjectId),
    {
      projectId: (findProject(openProjectId) ?? findProject(lastProjectId) ?? projects[0]).id,
      date: today,
      note: '',
      showToClient: true,
      photos: [],
      recordings: [],
    },
    CONTEXT_FIELDS,
  )
  const { projectId, date } = form.values
  const [restoredDate] = useState(date)

  async function saveVisit(values) {
    setLastProjectId(values.projectId)
    await createVisit({ id: await form.reserveRecordId(), ...values })
  }

  return (
    <VisitForm
      form={form}
      title={t('visits.new')}
      dateHint={date !== today && t('visits.earlierDateHint')}
      footerHint={<LocationHint project={findProject(projectId)} />}
      onSave={saveVisit}
    >
      <ProjectField control={form.control} projects={projects} />
      {date !== today && date === restoredDate && (
        <Notice
          icon={CalendarClock}
          message={t('visits.earlierDraft', { date: formatDate(date) })}
          action={{ label: t('visits.useToday'), onPress: () => form.setValue('date', today) }}
        />
      )}
    </VisitForm>
  )
}
