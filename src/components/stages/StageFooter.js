import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { stageResource, useStageWrites } from '../../queries/stages'
import ApprovalFooter from '../approvals/ApprovalFooter'
import Button from '../common/Button'
import { UnappliedEditActions } from '../lists/UnappliedEdit'

/** The next step of `stage`: Start, which works offline, and then its sign-off. */
export default function StageFooter({ stage, project }) {
  const { t } = useTranslation()
  const { showError } = useFeedback()
  const { startStage } = useStageWrites()

  if (stage.unappliedEdit) return <UnappliedEditActions resource={stageResource} item={stage} />
  if (stage.status === 'planned') {
    return <Button label={t('stages.start')} icon={Play} onPress={() => startStage(stage).catch(showError)} />
  }
  return <ApprovalFooter resource={stageResource} itemType="stage" item={stage} project={project} />
}
