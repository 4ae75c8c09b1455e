import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useServerAction } from '../../queries/recordWrites'
import { useIsOnline } from '../../queries/session'
import { getBlockingCode } from './approvalStatus'
import { useClientMessage } from './useClientMessage'

/**
 * Returns `sendItems(items)`, which resolves with whether every item was sent, and `remindClient(items)`.
 * Both show their own prompts and errors. `getTitle(item)` names an item in the WhatsApp message.
 */
export function useSendForApproval({ resource, itemType, project, getTitle = resource.getTitle }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { confirm, showError } = useFeedback()
  const { mutateAsync: runAction } = useServerAction(resource)
  const { requestLinkUrl, openWhatsapp, isEnablingLink } = useClientMessage({ itemType, project, getTitle })
  const [isSending, setIsSending] = useState(false)

  async function offerMessage(items, linkUrl) {
    const isConfirmed = await confirm({
      title: t('approvals.sentTitle', { context: itemType }),
      message: t('approvals.sentMessage'),
      confirmLabel: t('approvals.messageOnWhatsapp'),
      cancelLabel: t('approvals.notNow'),
    })
    if (isConfirmed) await openWhatsapp('approvals.requestMessage', items, linkUrl)
  }

  async function sendItems(items) {
    const blockingCode = items.map((item) => getBlockingCode(item, isOnline)).find(Boolean)
    if (blockingCode) {
      showError({ code: blockingCode })
      return false
    }
    try {
      const linkUrl = await requestLinkUrl()
      if (!linkUrl) return false
      setIsSending(true)
      for (const record of items) {
        await runAction({ record, action: 'send', body: { itemVersion: record.itemVersion } })
      }
      offerMessage(items, linkUrl).catch(showError)
      return true
    } catch (error) {
      showError(error, () => sendItems(items))
      return false
    } finally {
      setIsSending(false)
    }
  }

  async function remindClient(items) {
    try {
      const linkUrl = await requestLinkUrl()
      if (linkUrl) await openWhatsapp('approvals.reminderMessage', items, linkUrl)
    } catch (error) {
      showError(error)
    }
  }

  return { sendItems, remindClient, isSending: isSending || isEnablingLink }
}
