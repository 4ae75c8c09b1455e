import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/common/AppText'
import Card from '../../components/common/Card'
import Row from '../../components/common/Row'
import ScrollContent from '../../components/common/ScrollContent'
import SplitView from '../../components/common/SplitView'
import ProjectCover from '../../components/projects/ProjectCover'
import VisitList from '../../components/visits/VisitList'
import { spacing } from '../../constants/spacing'
import { formatPhoneNumber } from '../../utils/phoneNumbers'
import { joinWithDots } from '../../utils/text'
import VisitScreen from './VisitScreen'

/** Fills the detail pane until a visit is chosen. */
function SiteSummary({ project }) {
  const { t } = useTranslation()
  const client = joinWithDots(project.clientName, formatPhoneNumber(project.clientWhatsapp ?? ''))
  return (
    <ScrollContent style={styles.summary}>
      <Card isFlush>
        <ProjectCover project={project} style={styles.cover} />
        <Row title={project.address || project.name} subtitle={client} />
      </Card>
      {project.lastVisitDate && (
        <AppText color="textMuted" isCentered>
          {t('hub.chooseVisit')}
        </AppText>
      )}
    </ScrollContent>
  )
}

/** The Visits tab on a tablet. A phone shows CoverLayout instead. */
export default function VisitsTab({ project }) {
  return (
    <SplitView DetailScreen={VisitScreen} placeholder={<SiteSummary project={project} />}>
      <VisitList project={project} ListHeaderComponent={<View style={styles.listPadding} />} />
    </SplitView>
  )
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.gutter, gap: spacing.large },
  cover: { width: '100%', aspectRatio: 1.6 },
  listPadding: { height: spacing.gutter - spacing.medium / 2 },
})
