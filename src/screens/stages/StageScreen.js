import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import ApprovalHistory from '../../components/approvals/ApprovalHistory'
import { describeDeletion } from '../../components/approvals/describeDeletion'
import { useApprovalActions } from '../../components/approvals/useApprovalActions'
import AppText from '../../components/common/AppText'
import Section from '../../components/common/Section'
import { selectClientPhotos, selectStudioPhotos } from '../../components/lists/itemPhotos'
import { UnappliedEditCard, UnappliedEditNotice } from '../../components/lists/UnappliedEdit'
import { useEditItem } from '../../components/lists/useEditItem'
import PhotoGallery from '../../components/photos/PhotoGallery'
import DetailLayout from '../../components/records/DetailLayout'
import RecordLoader from '../../components/records/RecordLoader'
import { useDeleteItem } from '../../components/records/useDeleteItem'
import { describeDates } from '../../components/stages/describeDates'
import StageBadge from '../../components/stages/StageBadge'
import StageFacts from '../../components/stages/StageFacts'
import StageFooter from '../../components/stages/StageFooter'
import StageTodos from '../../components/stages/StageTodos'
import { spacing } from '../../constants/spacing'
import { useFormat } from '../../hooks/useFormat'
import { useIsTablet } from '../../hooks/useIsTablet'
import { ROUTES } from '../../navigation/routeNames'
import { useItemDecisions } from '../../queries/decisions'
import { stageResource, useStage, useStages } from '../../queries/stages'
import { useStageTodos } from '../../queries/todos'
import { joinWithDots } from '../../utils/text'

function StageDetail({ stage, project }) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const isTablet = useIsTablet()
  const stages = useStages(project.id)
  const todos = useStageTodos(stage)
  const decisions = useItemDecisions('stage', stage)
  const approval = useApprovalActions({ resource: stageResource, item: stage, project })
  const editItem = useEditItem(ROUTES.stageForm, stage)
  const deleteMessage = describeDeletion(t, {
    clientPhotos: selectClientPhotos(stage).length,
    studioPhotos: selectStudioPhotos(stage).length,
    todos: todos.data?.length,
  })
  const deleteItem = useDeleteItem(stageResource, stage, t('stages.deleteTitle'), deleteMessage)

  const { unappliedEdit } = stage
  const isReadOnly = Boolean(project.readOnlyReason)
  const canEdit = !isReadOnly && stage.status !== 'signed_off'
  const number = (stages.data ?? []).findIndex(({ id }) => id === stage.id) + 1
  const describeEdit = (edit) => joinWithDots(edit.title, edit.area, describeDates(t, formatDate, edit))

  return (
    <DetailLayout
      title={number > 0 ? t('stages.position', { number, count: stages.data.length }) : t('stages.stage')}
      record={stage}
      project={project}
      menuItems={[
        canEdit && editItem,
        ...(unappliedEdit ? [] : approval.menuItems),
        canEdit && !decisions.data?.length && deleteItem,
      ]}
      onRefresh={() => Promise.all([stages, todos, decisions].map((query) => query.refetch()))}
      footer={!isReadOnly && <StageFooter stage={stage} project={project} />}
    >
      {unappliedEdit && <UnappliedEditNotice />}
      <View style={styles.summary}>
        <StageBadge stage={stage} />
        <AppText variant="title" role="heading">
          {stage.title}
        </AppText>
        <StageFacts stage={stage} variant="body" />
      </View>
      <ApprovalHistory itemType="stage" item={stage} />
      {unappliedEdit && <UnappliedEditCard edit={unappliedEdit} text={describeEdit(unappliedEdit)} />}
      <StageTodos stage={stage} isReadOnly={isReadOnly} />
      {(canEdit || stage.photos.length > 0) && (
        <Section
          title={t('stages.photos')}
          action={canEdit && { label: t('common.add'), onPress: editItem.onPress }}
        >
          {stage.photos.length === 0 && <AppText color="textMuted">{t('stages.noPhotos')}</AppText>}
          <PhotoGallery photos={stage.photos} isCompact={isTablet} />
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
