import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt'
import { projectResource } from '../../queries/projects'
import { useServerAction } from '../../queries/recordWrites'
import { useIsOwner, useMe } from '../../queries/session'
import { useAdapters } from '../../services/contexts'
import { buildWhatsappUrl } from '../../utils/phoneNumbers'

/** Returns the steps that point the client of `project` to items on their link. */
export function useClientMessage({ itemType, project, getTitle }) {
  const { t } = useTranslation()
  const { studio } = useMe()
  const isOwner = useIsOwner()
  const { sharing } = useAdapters()
  const { confirm, showError } = useFeedback()
  const { checkFeature } = useUpgradePrompt()
  const projectAction = useServerAction(projectResource)

  /** Resolves with the client link's URL, which the owner may turn on first, or with null after saying why not. */
  async function requestLinkUrl() {
    if (!checkFeature('client_link')) return null
    if (project.clientLinkUrl) return project.clientLinkUrl
    if (!isOwner) {
      showError({ code: 'approval_needs_link' })
      return null
    }
    const isConfirmed = await confirm({
      title: t('approvals.linkOffTitle'),
      message: t(project.clientToken ? 'approvals.linkOffAgain' : 'approvals.linkOff'),
      confirmLabel: t('approvals.turnOnLink'),
    })
    if (!isConfirmed) return null
    return (await projectAction.mutateAsync({ record: project, action: 'enable-link' })).clientLinkUrl
  }

  /** Opens WhatsApp with the text `messageKey` in the studio's language. One item gets a link of its own. */
  function openWhatsapp(messageKey, items, linkUrl) {
    const message = t(messageKey, {
      lng: studio.language,
      greeting: t(project.clientName ? 'approvals.greetingWithName' : 'approvals.greeting', {
        lng: studio.language,
        name: project.clientName,
      }),
      project: project.name,
      studio: studio.name,
      titles: items.map((item) => `• ${getTitle(item)}`).join('\n'),
      url: items.length === 1 ? `${linkUrl}?item=${itemType}:${items[0].id}` : linkUrl,
    })
    return sharing.openUrl(buildWhatsappUrl(project.clientWhatsapp, message))
  }

  return { requestLinkUrl, openWhatsapp, isEnablingLink: projectAction.isPending }
}
