import { useNavigation } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Link from 'lucide-react-native/icons/link'
import Lock from 'lucide-react-native/icons/lock'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unlink from 'lucide-react-native/icons/unlink'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { ROUTES } from '../../navigation/routeNames'
import { useHasFeature, useIsOnline, useIsOwner } from '../../queries/session'
import Button from '../common/Button'
import Notice from '../common/Notice'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'
import ClientLinkSharing from './ClientLinkSharing'
import { useProjectRequest } from './useProjectRequest'

export default function ClientLinkSheet({ project, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirm } = useFeedback()
  const isOwner = useIsOwner()
  const isOnline = useIsOnline()
  const isInPlan = useHasFeature('client_link')
  const { runAction, isRunning } = useProjectRequest(project)
  const hasLink = Boolean(project.clientLinkUrl)
  const isUnsent = Boolean(project.sync?.isNew)
  const isBlocked = !isOnline || isUnsent || isRunning

  function openPlans() {
    onClose()
    navigation.navigate(ROUTES.plans, { feature: 'client_link' })
  }

  async function regenerateLink() {
    const isConfirmed = await confirm({
      title: t('clientLink.regenerateTitle'),
      message: t('clientLink.regenerateMessage'),
      confirmLabel: t('clientLink.regenerateConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) runAction('regenerate-link', t('clientLink.regenerated'))
  }

  async function disableLink() {
    const isConfirmed = await confirm({
      title: t('clientLink.disableTitle'),
      message: t('clientLink.disableMessage'),
      confirmLabel: t('clientLink.disableConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) runAction('disable-link')
  }

  return (
    <Sheet title={t('clientLink.title')} message={t('clientLink.about')} onClose={onClose}>
      {!isInPlan && (
        <Notice
          tone="textMuted"
          icon={Lock}
          message={t(hasLink ? 'clientLink.readOnly' : 'errors.plan_lacks_client_link')}
        />
      )}
      {!isInPlan && !hasLink && isOwner && <Button label={t('common.seePlans')} onPress={openPlans} />}
      {hasLink && <ClientLinkSharing project={project} />}
      {isInPlan && isUnsent && <Notice tone="warning" icon={CloudOff} message={t('clientLink.unsent')} />}
      {isInPlan && !hasLink && !isUnsent && (
        <>
          <Notice
            tone="textMuted"
            icon={Unlink}
            message={t(isOwner ? 'clientLink.off' : 'clientLink.offForTeammate')}
          />
          {isOwner && (
            <Button
              icon={Link}
              label={t('clientLink.enable')}
              isLoading={isRunning}
              disabled={isBlocked}
              onPress={() => runAction('enable-link')}
            />
          )}
        </>
      )}
      {isOwner && (hasLink || project.clientToken) && (
        <RowGroup>
          {isInPlan && (
            <Row
              icon={RefreshCw}
              title={t('clientLink.regenerate')}
              subtitle={t('clientLink.regenerateHint')}
              trailing={null}
              disabled={isBlocked}
              onPress={regenerateLink}
            />
          )}
          {hasLink && (
            <Row
              icon={Unlink}
              title={t('clientLink.disable')}
              subtitle={t('clientLink.disableHint')}
              trailing={null}
              isDestructive
              disabled={isBlocked}
              onPress={disableLink}
            />
          )}
        </RowGroup>
      )}
      {isOwner && !isOnline && !isUnsent && (isInPlan || hasLink) && (
        <Notice tone="textMuted" icon={CloudOff} message={t('clientLink.offline')} />
      )}
    </Sheet>
  )
}
