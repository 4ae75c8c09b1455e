import ApprovalEditNotice from '../approvals/ApprovalEditNotice'
import DraftHeader from '../forms/DraftHeader'
import FormScreen from '../forms/FormScreen'
import SubmitButton from '../forms/SubmitButton'
import ReadOnlyNotice from '../records/ReadOnlyNotice'
import ButtonRow, { ROW_BUTTON } from './ButtonRow'

/**
 * The frame of a record's form: `children` below the reason why it cannot be saved, if there is one.
 * `action` and the optional `secondaryAction` are `{ label, onSubmit }`. `approvableItem` is optional.
 */
export default function ItemForm({
  title,
  project,
  approvableItem,
  form,
  action,
  secondaryAction,
  children,
}) {
  const isLocked = Boolean(project.readOnlyReason) || approvableItem?.approvalStatus === 'approved'
  const buttonProps = { form, disabled: isLocked, style: ROW_BUTTON }

  return (
    <FormScreen
      header={<DraftHeader title={title} subtitle={project.name} form={form} />}
      footer={
        <ButtonRow>
          {secondaryAction && <SubmitButton variant="secondary" {...buttonProps} {...secondaryAction} />}
          <SubmitButton {...buttonProps} {...action} />
        </ButtonRow>
      }
    >
      <ReadOnlyNotice project={project} />
      <ApprovalEditNotice item={approvableItem} />
      {children}
    </FormScreen>
  )
}
