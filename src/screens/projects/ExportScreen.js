import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Download from 'lucide-react-native/icons/download'
import DraftingCompass from 'lucide-react-native/icons/drafting-compass'
import Images from 'lucide-react-native/icons/images'
import Table from 'lucide-react-native/icons/table'
import { useTranslation } from 'react-i18next'
import AppText from '../../components/common/AppText'
import Button from '../../components/common/Button'
import Footer from '../../components/common/Footer'
import IconTile from '../../components/common/IconTile'
import Notice from '../../components/common/Notice'
import Row from '../../components/common/Row'
import RowGroup from '../../components/common/RowGroup'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import Section from '../../components/common/Section'
import ExportStatus from '../../components/projects/ExportStatus'
import RecordLoader from '../../components/records/RecordLoader'
import { useFeedback } from '../../hooks/useFeedback'
import { useDownloadExport, useExports, useStartExport } from '../../queries/exports'
import { useUnsentCount } from '../../queries/projects'
import { useIsOnline } from '../../queries/session'
import { useAdapters } from '../../services/contexts'

const ICON_BY_CONTENT = { tables: Table, photos: Images, drawings: DraftingCompass }

function ProjectExport({ project, latestExport, onRefresh }) {
  const { t } = useTranslation()
  const { sharing } = useAdapters()
  const { showError } = useFeedback()
  const isOnline = useIsOnline()
  const unsentCount = useUnsentCount(project.id)
  const start = useStartExport(project.id)
  const download = useDownloadExport()
  const isReady = latestExport?.status === 'ready'
  const isPreparing = latestExport?.status === 'processing'

  const startExport = () => start.mutateAsync().catch((error) => showError(error, startExport))

  const shareExport = () =>
    download
      .mutateAsync(latestExport)
      .then((uri) => sharing.shareFile(uri, { mimeType: 'application/zip' }))
      .catch((error) => showError(error, shareExport))

  return (
    <Screen>
      <ScreenHeader title={t('projectExport.title')} subtitle={project.name} />
      <ScrollContent onRefresh={onRefresh}>
        <AppText color="textMuted">{t('projectExport.about')}</AppText>
        {!isOnline && <Notice tone="textMuted" icon={CloudOff} message={t('errors.network')} />}
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon={CloudUpload}
            message={t('projectExport.unsent', { count: unsentCount })}
          />
        )}
        {latestExport && (
          <ExportStatus
            projectExport={latestExport}
            downloadFraction={download.isPending ? download.fraction : null}
          />
        )}
        <Section title={t('projectExport.contentsTitle')}>
          <RowGroup>
            {Object.entries(ICON_BY_CONTENT).map(([name, icon]) => (
              <Row
                key={name}
                leading={<IconTile icon={icon} />}
                title={t(`projectExport.contents.${name}`)}
                subtitle={t(`projectExport.contents.${name}Hint`)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
      <Footer>
        {isReady && (
          <Button
            icon={Download}
            label={
              download.isPending
                ? t('projectExport.downloading', { percent: Math.round(download.fraction * 100) })
                : t('projectExport.download')
            }
            isLoading={download.isPending}
            onPress={shareExport}
          />
        )}
        <Button
          variant={isReady ? 'secondary' : 'primary'}
          isCompact={isReady}
          label={t(isReady ? 'projectExport.startAgain' : 'projectExport.start')}
          isLoading={start.isPending}
          disabled={!isOnline || isPreparing || download.isPending}
          onPress={startExport}
        />
      </Footer>
    </Screen>
  )
}

export default function ExportScreen({ route }) {
  const { t } = useTranslation()
  const { projectId } = route.params
  const query = useExports(projectId)
  return (
    <RecordLoader title={t('projectExport.title')} projectId={projectId} query={query}>
      {([latestExport], project) => (
        <ProjectExport project={project} latestExport={latestExport} onRefresh={query.refetch} />
      )}
    </RecordLoader>
  )
}
