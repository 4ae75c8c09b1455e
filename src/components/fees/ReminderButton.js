import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { createFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { useMe } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import { buildFeeReminder } from '../../utils/fees'
import { buildWhatsappUrl } from '../../utils/phoneNumbers'
import Button from '../common/Button'

/** Opens the client's WhatsApp chat with a reminder of `balance` on `fees`, in the studio's language. */
export default function ReminderButton({ project, fees, balance, disabled }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { sharing } = useAdapters()
  const { confirm, showError } = useFeedback()
  const { studio } = useMe()

  async function promptForNumber() {
    const prompt = {
      title: t('fees.noNumberTitle'),
      message: t('fees.noNumber'),
      confirmLabel: t('fees.addNumber'),
    }
    if (await confirm(prompt)) navigation.navigate(ROUTES.projectForm, { projectId: project.id })
  }

  function openChat() {
    const studioT = i18n.getFixedT(studio.language)
    const format = createFormat({ t: studioT, language: studio.language, studio })
    const message = buildFeeReminder({ t: studioT, format, studio, project, fees, balance })
    sharing.openUrl(buildWhatsappUrl(project.clientWhatsapp, message)).catch(showError)
  }

  return (
    <Button
      variant="secondary"
      isCompact
      icon={MessageCircle}
      label={t('fees.remind')}
      disabled={disabled}
      onPress={project.clientWhatsapp ? openChat : promptForNumber}
    />
  )
}
