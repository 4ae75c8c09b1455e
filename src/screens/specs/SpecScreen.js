import { useTranslation } from 'react-i18next'
import ApprovableDetail from '../../components/lists/ApprovableDetail'
import RecordLoader from '../../components/records/RecordLoader'
import SpecSummary from '../../components/specs/SpecSummary'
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
          <SpecSummary spec={spec} />
        </ApprovableDetail>
      )}
    </RecordLoader>
  )
}
