import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import EmptyState from '../../components/common/EmptyState'
import Footer from '../../components/common/Footer'
import RecordList from '../../components/common/RecordList'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import { hasOutdatedHolder } from '../../components/drawings/recipients'
import RegisterCard from '../../components/drawings/RegisterCard'
import { useDrawingSummaries } from '../../components/drawings/useDrawingSummaries'
import StatusFilter, { useStatusFilter } from '../../components/lists/StatusFilter'
import RecordLoader from '../../components/records/RecordLoader'
import { useIsTablet } from '../../hooks/useIsTablet'
import { ROUTES } from '../../navigation/routeNames'

function DrawingRegister({ project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useDrawingSummaries(project.id, { isRegisterRequired: true })
  const releasedDrawings = query.data?.filter((drawing) => drawing.onSiteRevision)
  const statuses = ['outdated', 'current'].map((value) => ({ value, label: t(`register.statuses.${value}`) }))
  const filter = useStatusFilter(releasedDrawings, statuses, (drawing) =>
    hasOutdatedHolder(drawing) ? 'outdated' : 'current',
  )
  const openDrawings = () => navigation.popTo(ROUTES.project, { projectId: project.id, tab: 'drawings' })
  const openReport = () =>
    navigation.navigate(ROUTES.report, { type: 'drawingRegister', projectId: project.id })

  return (
    <Screen>
      <ScreenHeader title={t('register.title')} subtitle={project.name} />
      <RecordList
        query={query}
        records={filter.records}
        numColumns={useIsTablet() ? 2 : 1}
        header={<StatusFilter filter={filter} />}
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('register.emptyTitle')}
            message={t('register.empty')}
            action={{ label: t('register.openDrawings'), variant: 'secondary', onPress: openDrawings }}
          />
        }
        renderRecord={(drawing) => <RegisterCard drawing={drawing} project={project} />}
      />
      {releasedDrawings?.length > 0 && (
        <Footer>
          <Button label={t('common.sharePdf')} icon={FileText} onPress={openReport} />
        </Footer>
      )}
    </Screen>
  )
}

export default function DrawingRegisterScreen({ route }) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('register.title')} projectId={route.params.projectId}>
      {(_, project) => <DrawingRegister project={project} />}
    </RecordLoader>
  )
}
