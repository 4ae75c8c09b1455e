import { useIsFocused } from '@react-navigation/native'
import Send from 'lucide-react-native/icons/send'
import { useTranslation } from 'react-i18next'
import { useBackButton } from '../../hooks/useBackButton'
import { specResource } from '../../queries/specs'
import { useSendForApproval } from '../approvals/useSendForApproval'
import Button from '../common/Button'
import Footer from '../common/Footer'
import ButtonRow, { ROW_BUTTON } from '../lists/ButtonRow'

/** Sends the specs of a `useSpecSelection` selection. After a failure, those not yet sent stay selected. */
export default function SendSelectionFooter({ project, selection: { selectedSpecs, stopSelecting } }) {
  const { t } = useTranslation()
  const { sendItems, isSending } = useSendForApproval({ resource: specResource, itemType: 'spec', project })
  useBackButton(stopSelecting, useIsFocused())

  async function sendSelection() {
    if (await sendItems(selectedSpecs)) stopSelecting()
  }

  return (
    <Footer>
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={stopSelecting} style={ROW_BUTTON} />
        <Button
          icon={Send}
          label={t('specs.sendSelected', { count: selectedSpecs.length })}
          disabled={selectedSpecs.length === 0}
          isLoading={isSending}
          onPress={sendSelection}
          style={ROW_BUTTON}
        />
      </ButtonRow>
    </Footer>
  )
}
