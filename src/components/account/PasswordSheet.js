import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useAccountActions } from '../../queries/account'
import PasswordField from '../auth/PasswordField'
import { getNextFieldProps, useSubmitKey } from '../auth/returnKey'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'

export default function PasswordSheet({ title, hasPassword, onClose }) {
  const { t } = useTranslation()
  const { showToast } = useFeedback()
  const { changePassword } = useAccountActions()
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } })
  const { submitRef, lastFieldProps } = useSubmitKey()

  async function savePassword(values) {
    await changePassword(values)
    onClose()
    showToast(t('account.passwordSaved'))
  }

  return (
    <Sheet title={title} message={t('account.passwordMessage')} onClose={onClose}>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          {...getNextFieldProps(form, 'newPassword')}
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        isNew
        {...lastFieldProps}
      />
      <SubmitButton ref={submitRef} form={form} label={t('account.savePassword')} onSubmit={savePassword} />
    </Sheet>
  )
}
