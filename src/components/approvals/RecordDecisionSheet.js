import { useTranslation } from 'react-i18next'
import { useDraftForm } from '../../hooks/useDraftForm'
import { useFeedback } from '../../hooks/useFeedback'
import { useServerAction } from '../../queries/recordWrites'
import { useMe } from '../../queries/session'
import Sheet from '../common/Sheet'
import ChoiceField from '../forms/ChoiceField'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

const OUTCOMES = ['approve', 'change']
const CHANNELS = ['in_person', 'whatsapp']

/** Records a decision that the client gave outside their link. */
export default function RecordDecisionSheet({ resource, item, project, onClose }) {
  const { t } = useTranslation()
  const { user } = useMe()
  const { showToast } = useFeedback()
  const { mutateAsync: runAction } = useServerAction(resource)
  const form = useDraftForm(`decision:${item.id}`, {
    decision: 'approve',
    channel: 'in_person',
    responderName: project.clientName ?? '',
    comment: '',
  })
  const isChange = form.values.decision === 'change'

  async function saveDecision(values) {
    await runAction({
      record: item,
      action: 'record-decision',
      body: { ...values, itemVersion: item.itemVersion },
    })
    form.clearDraft()
    onClose()
    showToast(t('approvals.recorded'))
  }

  return (
    <Sheet
      title={t('approvals.recordDecision')}
      message={t('approvals.recordMessage', { name: user.name })}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="decision"
        label={t('approvals.decision')}
        options={OUTCOMES.map((value) => ({ value, label: t(`approvals.outcomes.${value}`) }))}
      />
      <ChoiceField
        control={form.control}
        name="channel"
        label={t('approvals.channel')}
        options={CHANNELS.map((value) => ({ value, label: t(`approvals.channels.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="responderName"
        label={t('approvals.responder')}
        isRequired
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="comment"
        label={t(isChange ? 'approvals.changeComment' : 'approvals.optionalComment')}
        isRequired={isChange}
        multiline
      />
      <SubmitButton form={form} label={t('approvals.saveDecision')} onSubmit={saveDecision} />
    </Sheet>
  )
}
