import CircleCheck from 'lucide-react-native/icons/circle-check'
import Flag from 'lucide-react-native/icons/flag'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import Row from '../../components/common/Row'
import RowGroup from '../../components/common/RowGroup'
import ItemHeading from '../../components/lists/ItemHeading'
import { useEditItem } from '../../components/lists/useEditItem'
import DetailLayout from '../../components/records/DetailLayout'
import RecordLoader from '../../components/records/RecordLoader'
import { useDeleteItem } from '../../components/records/useDeleteItem'
import BeforeAfter from '../../components/snags/BeforeAfter'
import SnagActions from '../../components/snags/SnagActions'
import SnagBadge from '../../components/snags/SnagBadge'
import { useAfterPhoto } from '../../components/snags/useAfterPhoto'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { snagResource, useSnag } from '../../queries/snags'

function SnagDetail({ snag, project, onRefresh }) {
  const { t } = useTranslation()
  const { formatTimestamp } = useFormat()
  const afterPhoto = useAfterPhoto(snag)
  const editItem = useEditItem(ROUTES.snagForm, snag)
  const deleteItem = useDeleteItem(snagResource, snag, t('snags.deleteQuestion'))
  const isWritable = !project.readOnlyReason
  const isClosed = snag.status === 'closed'
  // A photo alone would wait behind a refused close, so it repeats that close.
  const isCloseRefused = snag.sync?.failedOperation?.action === 'close'
  const addAfterPhoto = () => afterPhoto.requestPhoto({ closesSnag: isCloseRefused })

  return (
    <DetailLayout
      title={snag.number ? t('snags.numbered', { number: snag.number }) : t('snags.one')}
      record={snag}
      project={project}
      menuItems={isWritable ? [editItem, deleteItem] : []}
      onRefresh={onRefresh}
      footer={isWritable && <SnagActions snag={snag} afterPhoto={afterPhoto} />}
    >
      <ItemHeading text={snag.title} badges={<SnagBadge snag={snag} />} />
      <BeforeAfter snag={snag} onAddAfter={isWritable && !isClosed ? addAfterPhoto : undefined} />
      <RowGroup>
        <Row icon={UserRound} title={snag.assignee || t('snags.unassigned')} subtitle={t('snags.assignee')} />
        <Row
          icon={Flag}
          title={formatTimestamp(snag.createdAt)}
          subtitle={t('lists.raisedBy', { name: snag.createdByName })}
        />
        {snag.closedAt && (
          <Row icon={CircleCheck} title={formatTimestamp(snag.closedAt)} subtitle={t('snags.closedAt')} />
        )}
      </RowGroup>
      {afterPhoto.sheet}
    </DetailLayout>
  )
}

export default function SnagScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  const query = useSnag(projectId, id)
  return (
    <RecordLoader title={t('snags.one')} projectId={projectId} query={query}>
      {(snag, project) => <SnagDetail snag={snag} project={project} onRefresh={query.refetch} />}
    </RecordLoader>
  )
}
