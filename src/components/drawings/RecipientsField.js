import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'
import { useTheme } from '../../hooks/useTheme'
import { useRegisterEntries } from '../../queries/registerEntries'
import Badge from '../common/Badge'
import Button from '../common/Button'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Field from '../forms/Field'
import TextField from '../forms/TextField'
import {
  collectRecipients,
  getRecipientKey,
  listEarlierRecipients,
  removeDuplicateRecipients,
} from './recipients'

/** The fields `recipients`, `name` and `company`: the project's earlier recipients as checkboxes, and a new one. */
export default function RecipientsField({ form, revision }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { recipients, name, company } = form.values
  const entries = useRegisterEntries(revision.projectId).data ?? []
  const options = removeDuplicateRecipients([
    ...listEarlierRecipients(entries, revision.drawingId),
    ...recipients,
  ])

  function addTypedRecipient() {
    form.setValue('recipients', collectRecipients(form.getValues()))
    form.setValue('name', '')
    form.setValue('company', '')
  }

  function renderOption({ heldLabel, ...recipient }) {
    const key = getRecipientKey(recipient)
    const otherRecipients = recipients.filter((each) => getRecipientKey(each) !== key)
    const isChecked = otherRecipients.length < recipients.length
    const Icon = isChecked ? CircleCheck : Circle

    function toggleRecipient() {
      form.setValue('recipients', isChecked ? otherRecipients : [...recipients, recipient])
      form.clearErrors('name')
    }

    return (
      <Row
        key={key}
        role="checkbox"
        aria-checked={isChecked}
        leading={<Icon size={24} color={isChecked ? colors.accentText : colors.textMuted} />}
        title={recipient.name}
        subtitle={recipient.company}
        badge={
          heldLabel ? (
            <Badge
              tone={heldLabel === revision.label ? 'success' : 'warning'}
              label={t('release.holds', { label: heldLabel })}
            />
          ) : null
        }
        onPress={toggleRecipient}
      />
    )
  }

  return (
    <>
      {options.length > 0 && (
        <Field label={t('release.recipients')}>
          <RowGroup>{options.map(renderOption)}</RowGroup>
        </Field>
      )}
      <TextField
        control={form.control}
        name="name"
        label={t(options.length > 0 ? 'release.newRecipient' : 'release.recipient')}
        isRequired={recipients.length === 0 || Boolean(company.trim())}
        autoCapitalize="words"
      />
      <TextField control={form.control} name="company" label={t('release.company')} autoCapitalize="words" />
      {Boolean(name.trim()) && (
        <Button
          label={t('release.addAnother')}
          icon={UserPlus}
          variant="secondary"
          onPress={addTypedRecipient}
        />
      )}
    </>
  )
}
