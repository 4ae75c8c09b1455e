import { useNavigation } from '@react-navigation/native'
import Camera from 'lucide-react-native/icons/camera'
import { useTranslation } from 'react-i18next'
import { useDetailPane } from '../../navigation/detailPane'
import { ROUTES } from '../../navigation/routeNames'
import { useVisits } from '../../queries/visits'
import Button from '../common/Button'
import EmptyState from '../common/EmptyState'
import Footer from '../common/Footer'
import RecordList from '../common/RecordList'
import VisitCard from './VisitCard'

/** A project's visits over the "Log visit" button. Other props go to the list. */
export default function VisitList({ project, ...listProps }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { openDetail, selectedId } = useDetailPane()
  const projectId = project.id
  const query = useVisits(projectId)

  return (
    <>
      <RecordList
        query={query}
        hasPhotos
        empty={
          <EmptyState
            icon={Camera}
            title={t('hub.noVisitsTitle')}
            message={!project.readOnlyReason && t('hub.noVisits')}
          />
        }
        renderRecord={(visit) => (
          <VisitCard
            visit={visit}
            isSelected={visit.id === selectedId}
            onPress={() => openDetail(ROUTES.visit, { projectId, id: visit.id })}
          />
        )}
        {...listProps}
      />
      {!project.readOnlyReason && (
        <Footer>
          <Button
            // An open detail pane has the screen's primary action.
            variant={selectedId ? 'secondary' : 'primary'}
            icon={Camera}
            label={t('navigation.logVisit')}
            onPress={() => navigation.navigate(ROUTES.visitForm, { projectId })}
          />
        </Footer>
      )}
    </>
  )
}
