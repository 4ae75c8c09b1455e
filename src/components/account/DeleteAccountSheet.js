import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDeleteAccount } from '../../queries/account'
import { useIsOwner, useMe } from '../../queries/session'
import Button from '../common/Button'
import Notice from '../common/Notice'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

export default function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation()
  const { studio } = useMe()
  const isOwner = useIsOwner()
  const deleteAccount = useDeleteAccount()
  const form = useForm({ defaultValues: isOwner ? { studioName: '' } : {} })
  const message = studio
    ? t(isOwner ? 'account.deleteAsOwner' : 'account.deleteAsTeammate', { studio: studio.name })
    : t('account.deleteMessage')

  return (
    <Sheet title={t('account.deleteTitle')} message={message} onClose={onClose}>
      {isOwner && studio.plan !== 'free' && (
        <Notice tone="warning" message={t('account.deleteSubscription')} />
      )}
      {isOwner && (
        <TextField
          control={form.control}
          name="studioName"
          label={t('account.deleteStudioName')}
          hint={studio.name}
          isRequired
          autoCorrect={false}
        />
      )}
      <SubmitButton
        form={form}
        label={t('account.deleteForever')}
        variant="danger"
        onSubmit={deleteAccount}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  )
}
