import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import DecisionCard from '../../components/approvals/DecisionCard'
import DecisionEvidence from '../../components/approvals/DecisionEvidence'
import DecisionSnapshot from '../../components/approvals/DecisionSnapshot'
import Button from '../../components/common/Button'
import Columns from '../../components/common/Columns'
import Footer from '../../components/common/Footer'
import Screen from '../../components/common/Screen'
import ScreenHeader from '../../components/common/ScreenHeader'
import ScrollContent from '../../components/common/ScrollContent'
import RecordLoader from '../../components/records/RecordLoader'
import { useIsTablet } from '../../hooks/useIsTablet'
import { ROUTES } from '../../navigation/routeNames'
import { useDecision } from '../../queries/decisions'

export default function DecisionScreen({ route, navigation }) {
  const { t } = useTranslation()
  const { projectId, id } = route.params
  const isTablet = useIsTablet()
  const query = useDecision(projectId, id)

  return (
    <RecordLoader title={t('approvals.recordTitle')} projectId={projectId} query={query}>
      {(decision, project) => (
        <Screen>
          <ScreenHeader title={t('approvals.recordTitle')} subtitle={project.name} />
          <ScrollContent isFullWidth={isTablet} onRefresh={query.refetch}>
            <DecisionCard decision={decision} />
            <Columns>
              <DecisionSnapshot decision={decision} />
              <DecisionEvidence decision={decision} />
            </Columns>
          </ScrollContent>
          <Footer>
            <Button
              label={t('approvals.shareRecord')}
              icon={FileText}
              onPress={() => navigation.navigate(ROUTES.report, { type: 'approvalRecord', projectId })}
            />
          </Footer>
        </Screen>
      )}
    </RecordLoader>
  )
}
