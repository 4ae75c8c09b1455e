import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { useTranslation } from 'react-i18next'
import ApprovalBadge from '../approvals/ApprovalBadge'
import Badge from '../common/Badge'
import { isRendered } from './describeRevision'

/** The state of a revision's file until its pages are rendered, and its approval status after that. */
export default function RevisionBadge({ revision }) {
  const { t } = useTranslation()
  if (revision.sync || isRendered(revision)) return <ApprovalBadge item={revision} />
  if (revision.processingStatus === 'failed') {
    return <Badge tone="danger" icon={CircleAlert} label={t('drawings.failed')} />
  }
  return <Badge icon={Hourglass} label={t('drawings.processing')} />
}
