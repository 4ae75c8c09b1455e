import { useNavigation } from '@react-navigation/native'
import FileUp from 'lucide-react-native/icons/file-up'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/common/EmptyState'
import MenuButton from '../../components/common/MenuButton'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import DrawingLoader from '../../components/drawings/DrawingLoader'
import RevisionChips from '../../components/drawings/RevisionChips'
import RevisionMenu from '../../components/drawings/RevisionMenu'
import RevisionView from '../../components/drawings/RevisionView'
import { useDrawingMenu } from '../../components/drawings/useDrawingMenu'
import { ROUTES } from '../../navigation/routeNames'
import { drawingResource } from '../../queries/drawings'

function DrawingDetail({ drawing, revisions, project, revisionId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const revision = revisions.find(({ id }) => id === revisionId) ?? revisions[0]
  const showRevision = (id) => navigation.setParams({ revisionId: id })

  function openUploadForm() {
    // Without a chosen revision the newest is shown, which will be the uploaded one.
    showRevision(undefined)
    navigation.navigate(ROUTES.revisionForm, { projectId: project.id, drawingId: drawing.id })
  }

  const menu = useDrawingMenu({ drawing, revisions, revision, project, onUpload: openUploadForm })

  return (
    <Screen>
      <ScreenHeader title={drawingResource.getTitle(drawing)} subtitle={project.name}>
        {revision ? (
          <RevisionMenu menu={menu} revision={revision} project={project} />
        ) : (
          <MenuButton items={[...menu.editItems, ...menu.deleteItems]} />
        )}
      </ScreenHeader>
      {revision ? (
        <>
          <RevisionChips revisions={revisions} revision={revision} onChange={showRevision} />
          <RevisionView
            key={revision.id}
            drawing={drawing}
            revision={revision}
            project={project}
            onUpload={openUploadForm}
          />
        </>
      ) : (
        <ScrollContent>
          <EmptyState
            icon={FileUp}
            title={t('drawings.noFile')}
            message={t('drawings.fileHint')}
            action={
              !project.readOnlyReason && { label: t('drawings.uploadRevision'), onPress: openUploadForm }
            }
          />
        </ScrollContent>
      )}
    </Screen>
  )
}

/** Shows the route's `revisionId`, or else the drawing's newest revision. */
export default function DrawingScreen({ route }) {
  const { projectId, id, revisionId } = route.params
  return (
    <DrawingLoader projectId={projectId} drawingId={id}>
      {(records) => <DrawingDetail {...records} revisionId={revisionId} />}
    </DrawingLoader>
  )
}
