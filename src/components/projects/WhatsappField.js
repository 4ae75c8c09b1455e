import BookUser from 'lucide-react-native/icons/book-user'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useSettingsPrompt } from '../../hooks/useSettingsPrompt'
import { useMe } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import { formatPhoneNumber, parseWhatsappNumber } from '../../utils/phoneNumbers'
import IconButton from '../common/IconButton'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'
import TextField from '../forms/TextField'

/** Returns `phones` formatted, each number once: messaging apps add copies of a contact's numbers. */
function listDistinctPhones(phones, countryCode) {
  const entries = phones.map(({ label, number }) => {
    const text = formatPhoneNumber(parseWhatsappNumber(number, countryCode) ?? number)
    return [text, { label, number: text }]
  })
  return [...new Map(entries).values()]
}

/** The `clientWhatsapp` field of `form`. Picking a contact also fills an empty `clientName`. */
export default function WhatsappField({ form }) {
  const { t } = useTranslation()
  const { contacts } = useAdapters()
  const { showError } = useFeedback()
  const offerSettings = useSettingsPrompt()
  const { countryCode } = useMe().studio
  const [contactToChooseFrom, setContactToChooseFrom] = useState(null)

  function fillFields(name, number) {
    setContactToChooseFrom(null)
    form.setValue('clientWhatsapp', number, { shouldValidate: true })
    if (!form.getValues('clientName').trim()) form.setValue('clientName', name)
  }

  async function pickContact() {
    if (!(await contacts.requestPermission())) {
      return offerSettings({ title: t('projects.contactsOffTitle'), message: t('projects.contactsOff') })
    }
    const contact = await contacts.pickContact()
    if (!contact) return
    const phones = listDistinctPhones(contact.phones, countryCode)
    if (phones.length === 0) showError({ code: 'contact_without_number' })
    else if (phones.length === 1) fillFields(contact.name, phones[0].number)
    else setContactToChooseFrom({ name: contact.name, phones })
  }

  function reportPickerError(error) {
    console.warn('Could not read the picked contact.', error)
    showError({ code: 'contact_unreadable' })
  }

  return (
    <>
      <TextField
        control={form.control}
        name="clientWhatsapp"
        label={t('projects.whatsapp')}
        hint={t('projects.whatsappHint')}
        keyboardType="phone-pad"
        autoComplete="off"
        validate={(text) =>
          parseWhatsappNumber(text, countryCode) ? undefined : t('errors.invalid_phone_number')
        }
        accessory={
          <IconButton
            icon={BookUser}
            label={t('projects.pickContact')}
            onPress={() => pickContact().catch(reportPickerError)}
          />
        }
      />
      {contactToChooseFrom && (
        <Sheet
          title={contactToChooseFrom.name}
          message={t('projects.chooseNumber')}
          onClose={() => setContactToChooseFrom(null)}
        >
          <RowGroup>
            {contactToChooseFrom.phones.map(({ label, number }) => (
              <Row
                key={number}
                title={number}
                subtitle={label}
                onPress={() => fillFields(contactToChooseFrom.name, number)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  )
}
