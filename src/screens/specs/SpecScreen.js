import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import AppText from '../../components/common/AppText'
import Badge from '../../components/common/Badge'
import ApprovableBadges from '../../components/lists/ApprovableBadges'
import ApprovableDetail from '../../components/lists/ApprovableDetail'
import ItemHeading from '../../components/lists/ItemHeading'
import { selectStudioPhotos } from '../../components/lists/itemPhotos'
import PhotoGallery from '../../components/photos/PhotoGallery'
import RecordLoader from '../../components/records/RecordLoader'
import { ROUTES } from '../../navigation/routeNames'
import { specResource, useSpec } from '../../queries/specs'
import { joinWithDots } from '../../utils/text'

const describeSpec = ({ code, title, location, description }) =>
  `${joinWithDots(code, title, location)}\n${description}`.trim()

export default function SpecScreen({ route }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  const query = useSpec(projectId, id)

  return (
    <RecordLoader title={t('specs.one')} projectId={projectId} query={query}>
      {(spec, project) => (
        <ApprovableDetail
          title={spec.code || t('specs.one')}
          resource={specResource}
          itemType="spec"
          item={spec}
          project={project}
          formRouteName={ROUTES.specForm}
          deleteQuestion={t('specs.deleteQuestion')}
          describeItem={describeSpec}
          onRefresh={query.refetch}
        >
          <PhotoGallery photos={selectStudioPhotos(spec)} />
          <ItemHeading
            text={spec.title}
            badges={
              <>
                <ApprovableBadges item={spec} />
                {Boolean(spec.location) && <Badge icon={MapPin} label={spec.location} />}
              </>
            }
          />
          {Boolean(spec.description) && <AppText selectable>{spec.description}</AppText>}
        </ApprovableDetail>
      )}
    </RecordLoader>
  )
}
