import Building from 'lucide-react-native/icons/building'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Row from '../common/Row'
import Sheet from '../common/Sheet'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

function NameSheet({ value, onChange, onClose }) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { name: value } })
  return (
    <Sheet title={t('settings.renameTitle')} message={t('settings.nameUse')} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('settings.name')}
        isRequired
        autoCapitalize="words"
      />
      <SubmitButton
        form={form}
        label={t('common.save')}
        onSubmit={({ name }) => onChange(name).then(onClose)}
      />
    </Sheet>
  )
}

export default function NameRow({ value, onChange, isReadOnly }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Row
        icon={Building}
        title={t('settings.name')}
        subtitle={value}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && <NameSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  )
}
