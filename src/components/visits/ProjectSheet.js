import Building from 'lucide-react-native/icons/building'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import AppText from '../common/AppText'
import OptionRow from '../common/OptionRow'
import RowGroup from '../common/RowGroup'
import Sheet from '../common/Sheet'
import TextField from '../forms/TextField'
import Thumbnail from '../photos/Thumbnail'

const MIN_SEARCHABLE_COUNT = 9
const MAX_ROW_COUNT = 30

/** Offers `projects`, and calls `onChoose` with the id of one. */
export default function ProjectSheet({ projects, selectedId, onChoose, onClose }) {
  const { t } = useTranslation()
  const { control } = useForm({ defaultValues: { searchText: '' } })
  const searchText = useWatch({ control, name: 'searchText' }).trim().toLowerCase()
  const matches = projects.filter(({ name, clientName = '' }) =>
    `${name} ${clientName}`.toLowerCase().includes(searchText),
  )

  return (
    <Sheet title={t('visits.chooseProject')} onClose={onClose}>
      {projects.length >= MIN_SEARCHABLE_COUNT && (
        <TextField control={control} name="searchText" label={t('visits.findProject')} autoCorrect={false} />
      )}
      {matches.length === 0 && <AppText color="textMuted">{t('visits.noMatchingProject')}</AppText>}
      <RowGroup>
        {matches.slice(0, MAX_ROW_COUNT).map(({ id, name, clientName, coverThumbnailUrl }) => (
          <OptionRow
            key={id}
            isSelected={id === selectedId}
            leading={<Thumbnail url={coverThumbnailUrl} icon={Building} />}
            title={name}
            subtitle={clientName}
            onPress={() => onChoose(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
