import { useNavigation } from '@react-navigation/native'
import DraftingCompass from 'lucide-react-native/icons/drafting-compass'
import HardHat from 'lucide-react-native/icons/hard-hat'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../navigation/routeNames'
import { drawingResource } from '../../queries/drawings'
import Button from '../common/Button'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Thumbnail from '../photos/Thumbnail'
import { hasOutdatedHolder } from './recipients'
import RegisterRow from './RegisterRow'

/** A summarised drawing's issues, led by the recipients who still hold an old revision. */
export default function RegisterCard({ drawing, project }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, projectId, onSiteRevision: revision } = drawing
  const entries = [...drawing.entries].sort((first, second) => second.isOutdated - first.isOutdated)

  return (
    <RowGroup>
      <Row
        leading={<Thumbnail url={revision.thumbnailUrl} icon={DraftingCompass} />}
        title={drawingResource.getTitle(drawing)}
        subtitle={t('drawings.revisionOnSite', { label: revision.label })}
        onPress={() => navigation.push(ROUTES.drawing, { projectId, id, revisionId: revision.id })}
      />
      {entries.map((entry) => (
        <RegisterRow key={entry.id} entry={entry} />
      ))}
      {hasOutdatedHolder(drawing) && !project.readOnlyReason && (
        <Button
          label={t('register.issueRevision', { label: revision.label })}
          icon={HardHat}
          variant="link"
          onPress={() => navigation.navigate(ROUTES.releaseForm, { projectId, id: revision.id })}
        />
      )}
    </RowGroup>
  )
}
