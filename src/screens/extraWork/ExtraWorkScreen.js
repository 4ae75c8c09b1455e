import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import AppText from '../../components/common/AppText'
import ImpactCard from '../../components/extraWork/ImpactCard'
import { useImpactText } from '../../components/extraWork/useImpactText'
import ApprovableBadges from '../../components/lists/ApprovableBadges'
import ApprovableDetail from '../../components/lists/ApprovableDetail'
import ItemHeading from '../../components/lists/ItemHeading'
import { selectStudioPhotos } from '../../components/lists/itemPhotos'
import PhotoGallery from '../../components/photos/PhotoGallery'
import RecordLoader from '../../components/records/RecordLoader'
import { ROUTES } from '../../navigation/routeNames'
import { extraWorkResource, useExtraWorkItem } from '../../queries/extraWork'

function ExtraWorkDetail({ item, project, onRefresh }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { describeImpact } = useImpactText()
  const title = extraWorkResource.getTitle(item)
  const details = item.description.slice(title.length).trim()
  const shareItem = {
    title: t('extraWork.report'),
    icon: FileText,
    onPress: () =>
      navigation.navigate(ROUTES.report, { type: 'extraWork', projectId: project.id, id: item.id }),
  }

  return (
    <ApprovableDetail
      title={t('extraWork.one')}
      resource={extraWorkResource}
      itemType="extra_work"
      item={item}
      project={project}
      formRouteName={ROUTES.extraWorkForm}
      deleteQuestion={t('extraWork.deleteQuestion')}
      describeItem={(edit) => `${edit.description}\n${describeImpact(edit)}`}
      menuItems={[shareItem]}
      onRefresh={onRefresh}
    >
      <ItemHeading text={title} badges={<ApprovableBadges item={item} />} />
      {Boolean(details) && <AppText selectable>{details}</AppText>}
      <ImpactCard label={t('extraWork.costAndTime')} cost={item.cost} days={item.days} />
      <PhotoGallery photos={selectStudioPhotos(item)} />
    </ApprovableDetail>
  )
}

export default function ExtraWorkScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  const query = useExtraWorkItem(projectId, id)
  return (
    <RecordLoader title={t('extraWork.one')} projectId={projectId} query={query}>
      {(item, project) => <ExtraWorkDetail item={item} project={project} onRefresh={query.refetch} />}
    </RecordLoader>
  )
}
