import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { ROUTES } from '../../navigation/routeNames'
import { useAdapters, useMemberServices } from '../../services/contexts'
import { collectDiscardedOperations } from '../../services/outbox/operation'
import { joinWithDots } from '../../utils/text'

const FORM_BY_RESOURCE = {
  projects: ROUTES.projectForm,
  visits: ROUTES.visitForm,
  stages: ROUTES.stageForm,
  drawings: ROUTES.drawingForm,
  specs: ROUTES.specForm,
  snags: ROUTES.snagForm,
  queries: ROUTES.queryForm,
  'extra-work': ROUTES.extraWorkForm,
  fees: ROUTES.feeForm,
  payments: ROUTES.paymentForm,
}

/** Returns what the user typed or chose for the record of `operation`, without ids and timestamps. */
function listTypedValues(operations, operation) {
  const bodies = operations.filter(({ recordId }) => recordId === operation.recordId).map(({ body }) => body)
  const isTyped = ([name, value]) => typeof value === 'string' && value && !/^id$|Id$|At$/.test(name)
  const entries = Object.entries(Object.assign({}, ...bodies)).filter(isTyped)
  return entries.length > 0 ? entries.map(([, value]) => value) : [operation.title]
}

/**
 * Returns Retry, Edit, Share and Discard, as far as they apply to `operation`, as menu items.
 * `project` is null once it is deleted.
 */
export function useOperationActions(operation, project) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { outbox } = useMemberServices()
  const { files, sharing } = useAdapters()
  const { confirm, showError } = useFeedback()
  const { resource, projectId, recordId, upload, failure } = operation
  const isEditable =
    !['delete', 'action'].includes(operation.type) && project !== null && failure?.code !== 'not_found'
  const formRoute = isEditable && FORM_BY_RESOURCE[resource]
  const getOperations = () => outbox.store.getState().operations

  async function shareContent() {
    if (upload && failure?.code !== 'file_missing') {
      return sharing.shareFile(await files.getUri(upload.localName))
    }
    const heading = joinWithDots(t(`sync.resources.${resource}`), project?.name)
    return sharing.shareText([heading, ...listTypedValues(getOperations(), operation)].join('\n'))
  }

  async function confirmDiscard() {
    const dependantCount = collectDiscardedOperations(getOperations(), operation).length - 1
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message:
        dependantCount > 0
          ? t('sync.discardWithDependants', { count: dependantCount })
          : t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    })
    if (isConfirmed) await outbox.discard(operation)
  }

  return [
    { title: t('common.retry'), icon: RefreshCw, onPress: () => outbox.retry([operation]).catch(showError) },
    formRoute && {
      title: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate(formRoute, { projectId, id: recordId }),
    },
    { title: t('common.share'), icon: Share, onPress: () => shareContent().catch(showError) },
    {
      title: t('common.discard'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmDiscard().catch(showError),
    },
  ].filter(Boolean)
}
