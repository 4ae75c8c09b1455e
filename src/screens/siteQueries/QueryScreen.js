import Calendar from 'lucide-react-native/icons/calendar'
import Flag from 'lucide-react-native/icons/flag'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Row from '../../components/common/Row'
import RowGroup from '../../components/common/RowGroup'
import ItemHeading from '../../components/lists/ItemHeading'
import { useEditItem } from '../../components/lists/useEditItem'
import PhotoGallery from '../../components/photos/PhotoGallery'
import DetailLayout from '../../components/records/DetailLayout'
import RecordLoader from '../../components/records/RecordLoader'
import { useDeleteItem } from '../../components/records/useDeleteItem'
import AnswerCard from '../../components/siteQueries/AnswerCard'
import AnswerSheet from '../../components/siteQueries/AnswerSheet'
import QueryBadge from '../../components/siteQueries/QueryBadge'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { siteQueryResource, useSiteQuery } from '../../queries/siteQueries'

function QueryDetail({ siteQuery, project, onRefresh }) {
  const { t } = useTranslation()
  const { formatDay, formatTimestamp } = useFormat()
  const [isAnswering, setIsAnswering] = useState(false)
  const editItem = useEditItem(ROUTES.queryForm, siteQuery)
  const deleteItem = useDeleteItem(siteQueryResource, siteQuery, t('queries.deleteQuestion'))
  const isWritable = !project.readOnlyReason

  return (
    <DetailLayout
      title={t('queries.one')}
      record={siteQuery}
      project={project}
      menuItems={isWritable ? [editItem, deleteItem] : []}
      onRefresh={onRefresh}
      footer={
        isWritable && (
          <Button
            variant={siteQuery.answer ? 'secondary' : 'primary'}
            icon={MessageSquareText}
            label={t(siteQuery.answer ? 'queries.editAnswer' : 'queries.addAnswer')}
            onPress={() => setIsAnswering(true)}
          />
        )
      }
    >
      <ItemHeading text={siteQuery.question} badges={<QueryBadge siteQuery={siteQuery} />} />
      <AnswerCard siteQuery={siteQuery} />
      <PhotoGallery photos={siteQuery.photos} />
      <RowGroup>
        <Row icon={Calendar} title={formatDay(siteQuery.neededBy)} subtitle={t('queries.neededBy')} />
        <Row
          icon={Flag}
          title={formatTimestamp(siteQuery.createdAt)}
          subtitle={t('lists.raisedBy', { name: siteQuery.createdByName })}
        />
      </RowGroup>
      {isAnswering && <AnswerSheet siteQuery={siteQuery} onClose={() => setIsAnswering(false)} />}
    </DetailLayout>
  )
}

export default function QueryScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  const query = useSiteQuery(projectId, id)
  return (
    <RecordLoader title={t('queries.one')} projectId={projectId} query={query}>
      {(siteQuery, project) => (
        <QueryDetail siteQuery={siteQuery} project={project} onRefresh={query.refetch} />
      )}
    </RecordLoader>
  )
}
