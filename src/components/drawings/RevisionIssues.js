import { useNavigation } from '@react-navigation/native'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { useRegisterEntries } from '../../queries/registerEntries'
import { useHasStoredPages } from '../../queries/revisions'
import Notice from '../common/Notice'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import RegisterRow from './RegisterRow'

/** Who was issued a released `revision` and, if it is on site, who still holds an older one. */
export default function RevisionIssues({ revision }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, projectId, drawingId, isOnSite } = revision
  const isStored = useHasStoredPages(revision)
  const entries = (useRegisterEntries(projectId).data ?? []).filter(
    (entry) => entry.revisionId === id || (isOnSite && entry.drawingId === drawingId && entry.isOutdated),
  )
  const openRegister = () => navigation.navigate(ROUTES.drawingRegister, { projectId })

  return (
    <Section title={t('register.issuedTo')} action={{ label: t('register.open'), onPress: openRegister }}>
      <RowGroup>
        {entries.map((entry) => (
          <RegisterRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      {isOnSite && (
        <Notice
          tone={isStored ? 'success' : 'textMuted'}
          icon={isStored ? CloudCheck : CloudDownload}
          message={t(isStored ? 'drawings.stored' : 'drawings.notStored')}
        />
      )}
    </Section>
  )
}
