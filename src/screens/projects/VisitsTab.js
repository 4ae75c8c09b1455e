import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import EmptyState from '../../components/common/EmptyState'
import SplitView from '../../components/common/SplitView'
import ProjectCover from '../../components/projects/ProjectCover'
import VisitList from '../../components/projects/VisitList'
import { radius, spacing } from '../../constants/spacing'
import VisitScreen from '../visits/VisitScreen'

/** The Visits tab on a tablet. A phone shows CoverLayout instead. */
export default function VisitsTab({ project }) {
  const { t } = useTranslation()
  const placeholder = <EmptyState title={t('hub.diaryTitle')} message={t('hub.chooseVisit')} />

  return (
    <SplitView DetailScreen={VisitScreen} placeholder={placeholder}>
      <VisitList project={project} header={<ProjectCover project={project} style={styles.cover} />} />
    </SplitView>
  )
}

const styles = StyleSheet.create({
  cover: { height: 150, marginVertical: spacing.medium / 2, borderRadius: radius.card },
})
