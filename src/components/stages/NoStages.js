import Milestone from 'lucide-react-native/icons/milestone'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useMe } from '../../queries/session'
import { useStageWrites } from '../../queries/stages'
import EmptyState from '../common/EmptyState'

const TYPICAL_STAGE_KEYS = ['concept', 'drawings', 'civil', 'finishes', 'handover']

/** The empty timeline. It offers a typical set of stages, named in the studio's language for the client. */
export default function NoStages({ project }) {
  const { t } = useTranslation()
  const { studio } = useMe()
  const { showError } = useFeedback()
  const { createRecord } = useStageWrites()
  const [isCreating, setIsCreating] = useState(false)

  async function createTypicalStages() {
    setIsCreating(true)
    const createStage = (key, order) =>
      createRecord({
        projectId: project.id,
        order,
        title: t(`stages.typical.${key}`, { lng: studio.language }),
      })
    await Promise.all(TYPICAL_STAGE_KEYS.map(createStage)).catch(showError)
    setIsCreating(false)
  }

  const action = {
    label: t('stages.useTypical'),
    variant: 'secondary',
    isLoading: isCreating,
    onPress: createTypicalStages,
  }
  return (
    <EmptyState
      icon={Milestone}
      title={t('stages.emptyTitle')}
      message={t('stages.empty')}
      action={!project.readOnlyReason && action}
    />
  )
}
