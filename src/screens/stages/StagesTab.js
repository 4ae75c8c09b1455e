import Check from 'lucide-react-native/icons/check'
import Milestone from 'lucide-react-native/icons/milestone'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Footer from '../../components/common/Footer'
import RecordList from '../../components/common/RecordList'
import Section from '../../components/common/Section'
import ListFooter from '../../components/lists/ListFooter'
import TabSplitView from '../../components/lists/TabSplitView'
import NoStages from '../../components/stages/NoStages'
import StageCard from '../../components/stages/StageCard'
import StageReorderCard from '../../components/stages/StageReorderCard'
import TimelineRow from '../../components/stages/TimelineRow'
import { ROUTES } from '../../navigation/routeNames'
import { useStages } from '../../queries/stages'
import StageScreen from './StageScreen'

export default function StagesTab({ project }) {
  const { t } = useTranslation()
  const query = useStages(project.id)
  const stages = query.data ?? []
  const [isReorderChosen, setIsReorderChosen] = useState(false)
  const canReorder = stages.length > 1 && !project.readOnlyReason
  const isReordering = canReorder && isReorderChosen
  const currentStage = stages.find(({ status }) => status !== 'signed_off')
  const signedOffCount = stages.filter(({ status }) => status === 'signed_off').length

  const header = stages.length > 0 && (
    <Section
      title={
        isReordering
          ? t('stages.reorderTitle')
          : t('stages.progress', { signedOffCount, count: stages.length })
      }
      action={
        canReorder && !isReordering && { label: t('stages.reorder'), onPress: () => setIsReorderChosen(true) }
      }
    />
  )

  const renderStage = (stage, index) => (
    <TimelineRow stages={stages} index={index}>
      {isReordering ? <StageReorderCard stages={stages} index={index} /> : <StageCard stage={stage} />}
    </TimelineRow>
  )

  return (
    <TabSplitView
      DetailScreen={StageScreen}
      routeName={ROUTES.stage}
      records={query.data}
      initialRecord={currentStage}
      placeholder={{ icon: Milestone, title: t('stages.chooseTitle'), message: t('stages.choose') }}
    >
      <RecordList
        query={query}
        header={header}
        renderRecord={renderStage}
        empty={<NoStages project={project} />}
      />
      {isReordering ? (
        <Footer>
          <Button label={t('stages.reorderDone')} icon={Check} onPress={() => setIsReorderChosen(false)} />
        </Footer>
      ) : (
        <ListFooter project={project} addLabel={t('stages.add')} formRouteName={ROUTES.stageForm} />
      )}
    </TabSplitView>
  )
}
