import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/spacing'
import { useItemDecisions } from '../../queries/decisions'
import ApprovalFooter from '../approvals/ApprovalFooter'
import ApprovalHistory from '../approvals/ApprovalHistory'
import { useApprovalActions } from '../approvals/useApprovalActions'
import Button from '../common/Button'
import Section from '../common/Section'
import PhotoGallery from '../photos/PhotoGallery'
import DetailLayout from '../records/DetailLayout'
import { useDeleteItem } from '../records/useDeleteItem'
import ButtonRow, { ROW_BUTTON } from './ButtonRow'
import { selectClientPhotos } from './itemPhotos'
import { UnappliedEditActions, UnappliedEditCard, UnappliedEditNotice } from './UnappliedEdit'
import { useEditItem } from './useEditItem'

/**
 * The frame of a spec's or extra work's detail screen: `children`, then the approval and the client's photos.
 * `describeItem(item)` returns the text that shows an unapplied edit.
 */
export default function ApprovableDetail({
  resource,
  itemType,
  item,
  project,
  formRouteName,
  deleteQuestion,
  describeItem,
  menuItems = [],
  children,
  ...layoutProps
}) {
  const { t } = useTranslation()
  const approval = useApprovalActions({ resource, item, project })
  const { data: decisions = [] } = useItemDecisions(itemType, item)
  const editItem = useEditItem(formRouteName, item)
  const deleteItem = useDeleteItem(resource, item, deleteQuestion)
  const { unappliedEdit, approvalStatus } = item
  const isWritable = !project.readOnlyReason
  const isEditable = isWritable && approvalStatus !== 'approved'
  const needsChange = approvalStatus === 'change_requested' && !item.sync
  const isDeletable = isEditable && approvalStatus !== 'change_requested' && decisions.length === 0
  const clientPhotos = selectClientPhotos(item)

  function renderFooter() {
    if (unappliedEdit) return <UnappliedEditActions resource={resource} item={item} />
    const approvalProps = { resource, itemType, item, project }
    if (!needsChange) return <ApprovalFooter {...approvalProps} />
    return (
      <ButtonRow>
        <View style={[ROW_BUTTON, styles.approvalFooter]}>
          <ApprovalFooter {...approvalProps} isSecondary />
        </View>
        <Button
          label={t('lists.makeChange')}
          icon={editItem.icon}
          onPress={editItem.onPress}
          style={[ROW_BUTTON, styles.editButton]}
        />
      </ButtonRow>
    )
  }

  return (
    <DetailLayout
      record={item}
      project={project}
      menuItems={[
        isEditable && editItem,
        ...menuItems,
        ...(unappliedEdit ? [] : approval.menuItems),
        isDeletable && deleteItem,
      ]}
      footer={isWritable && renderFooter()}
      {...layoutProps}
    >
      {unappliedEdit && <UnappliedEditNotice />}
      {children}
      <ApprovalHistory itemType={itemType} item={item} />
      {unappliedEdit && <UnappliedEditCard edit={unappliedEdit} text={describeItem(unappliedEdit)} />}
      {clientPhotos.length > 0 && (
        <Section title={t('lists.clientPhotos')}>
          <PhotoGallery photos={clientPhotos} />
        </Section>
      )}
      {approval.sheets}
    </DetailLayout>
  )
}

const styles = StyleSheet.create({
  approvalFooter: { gap: spacing.small },
  editButton: { alignSelf: 'flex-end' },
})
