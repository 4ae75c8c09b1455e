import { useNavigation } from '@react-navigation/native'
import Flag from 'lucide-react-native/icons/flag'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET, spacing } from '../../constants/spacing'
import { ROUTES } from '../../navigation/routeNames'
import AppText from '../common/AppText'
import ProgressBar from '../common/ProgressBar'
import Touchable from '../common/Touchable'
import { formatPercent } from './formatPercent'
import InsightCard from './InsightCard'

export default function ProgressCard({ progress }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <InsightCard
      title={t('insights.progress')}
      figure={formatPercent(progress.signedOffShare)}
      caption={t('insights.progressCaption', progress)}
      isEmpty={progress.stageCount === 0}
      emptyIcon={Flag}
      emptyMessage={t('insights.noProgress')}
    >
      {progress.projects.map((project) => (
        <Touchable
          key={project.id}
          onPress={() => navigation.navigate(ROUTES.project, { projectId: project.id, tab: 'stages' })}
          style={styles.project}
        >
          <View style={styles.projectTexts}>
            <AppText variant="strong" numberOfLines={1} style={styles.projectName}>
              {project.name}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {t('insights.stageShare', project)}
            </AppText>
          </View>
          <ProgressBar fraction={project.signedOffShare} label={project.name} />
        </Touchable>
      ))}
    </InsightCard>
  )
}

const styles = StyleSheet.create({
  project: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 6 },
  projectTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  projectName: { flex: 1 },
})
