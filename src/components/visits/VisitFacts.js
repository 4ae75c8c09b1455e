import { useNavigation } from '@react-navigation/native'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import User from 'lucide-react-native/icons/user'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '../../hooks/useFeedback'
import { useFormat } from '../../hooks/useFormat'
import { ROUTES } from '../../navigation/routeNames'
import { useIsOwner } from '../../queries/session'
import { useIsHidingUnsent, useIsVisitEditor, useVisitWrites } from '../../queries/visits'
import IconTile from '../common/IconTile'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import SwitchRow from '../common/SwitchRow'
import { describeVisibility } from './describeVisibility'
import VerificationRow from './VerificationRow'

/** Where `visit` was logged, by whom, and whether the client sees it. */
export default function VisitFacts({ visit, project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatTimestamp } = useFormat()
  const { showError } = useFeedback()
  const { updateRecord } = useVisitWrites()
  const isOwner = useIsOwner()
  // A read-only project still allows hiding.
  const canChangeVisibility = useIsVisitEditor(visit) && (visit.showToClient || !project.readOnlyReason)
  const isHidingUnsent = useIsHidingUnsent(visit)
  const visibility = {
    leading: <IconTile icon={visit.showToClient ? Eye : EyeOff} />,
    subtitle: describeVisibility(t, visit.showToClient, isHidingUnsent),
  }

  return (
    <RowGroup>
      <VerificationRow visit={visit} />
      {isOwner && project.pinLat === null && !project.readOnlyReason && (
        <Row
          leading={<IconTile icon={MapPinPlus} tone="accentText" />}
          title={t('visits.setPin')}
          subtitle={t('visits.setPinHint')}
          onPress={() => navigation.navigate(ROUTES.sitePin, { projectId: project.id })}
        />
      )}
      <Row
        leading={<IconTile icon={User} />}
        title={visit.createdByName}
        subtitle={t('visits.loggedAt', { time: formatTimestamp(visit.savedAt ?? visit.createdAt) })}
      />
      {canChangeVisibility ? (
        <SwitchRow
          {...visibility}
          title={t('visits.showToClient')}
          value={visit.showToClient}
          onChange={(showToClient) => updateRecord(visit, { showToClient }).catch(showError)}
        />
      ) : (
        <Row {...visibility} title={t(visit.showToClient ? 'visits.shown' : 'visits.hidden')} />
      )}
    </RowGroup>
  )
}
