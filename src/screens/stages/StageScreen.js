import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import ApprovalHistory from '../../components/approvals/ApprovalHistory'
import { useApprovalActions } from '../../components/approvals/useApprovalActions'
import AppText from '../../components/common/AppText'
import Section from '../../components/common/Section'
import PhotoGallery from '../../components/photos/PhotoGallery'
import DetailLayout from '../../components/records/DetailLayout'
import RecordLoader from '../../components/records/RecordLoader'
import { useDeleteItem } from '../../components/records/useDeleteItem'
import StageBadge from '../../components/stages/StageBadge'
import StageFacts from '../../components/stages/StageFacts'
import StageFooter from '../../components/stages/StageFooter'
import StageTodos from '../../components/stages/StageTodos'
import { spacing } from '../../constants/spacing'
import { ROUTES } from '../../navigation/routeNames'
import { useItemDecisions } from '../../queries/decisions'
import { stageResource, useStage, useStages } from '../../queries/stages'
import { useStageTodos } from '../../queries/todos'

function StageDetail({ stage, project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const stages = useStages(project.id)
  const todos = useStageTodos(stage)
  const decisions = useItemDecisions('stage', stage)
  const approval = useApprovalActions({ resource: stageResource, item: stage, project })
  const deleteItem = useDeleteItem(stageResource, stage, t('stages.deleteTitle'))

  const isReadOnly = Boolean(project.readOnlyReason)
  const canEdit = !isReadOnly && stage.status !== 'signed_off'
  const number = (stages.data ?? []).findIndex(({ id }) => id === stage.id) + 1
  const openForm = () => navigation.navigate(ROUTES.stageForm, { projectId: project.id, id: stage.id })

  return (
    <DetailLayout
      title={number > 0 ? t('stages.position', { number, count: stages.data.length }) : t('stages.stage')}
      record={stage}
      project={project}
      menuItems={[
        canEdit && { title: t('common.edit'), icon: Pencil, onPress: openForm },
        ...approval.menuItems,
        canEdit && !decisions.data?.length && deleteItem,
      ]}
      onRefresh={() => Promise.all([stages, todos, decisions].map((query) => query.refetch()))}
      footer={!isReadOnly && <StageFooter stage={stage} project={project} />}
    >
      <View style={styles.summary}>
        <StageBadge stage={stage} />
        <AppText variant="title" role="heading">
          {stage.title}
        </AppText>
        <StageFacts stage={stage} variant="body" />
      </View>
      <ApprovalHistory itemType="stage" item={stage} />
      <StageTodos stage={stage} isReadOnly={isReadOnly} />
      {(canEdit || stage.photos.length > 0) && (
        <Section title={t('stages.photos')} action={canEdit && { label: t('common.add'), onPress: openForm }}>
          {stage.photos.length === 0 && <AppText color="textMuted">{t('stages.noPhotos')}</AppText>}
          <PhotoGallery photos={stage.photos} />
        </Section>
      )}
      {approval.sheets}
    </DetailLayout>
  )
}

export default function StageScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  return (
    <RecordLoader title={t('stages.stage')} projectId={projectId} query={useStage(projectId, id)}>
      {(stage, project) => <StageDetail stage={stage} project={project} />}
    </RecordLoader>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: spacing.tiny },
})
